import {handleNewBill, prepareInvoice} from '../../../functions/src/billing/prepareInvoice';
import {
  createTestUser,
  seedBill,
  seedProvider,
  seedRequest,
  updateDocument,
} from '../../helpers/seed';
import {createTestContext} from '../support/context';

const context = createTestContext();

let userId;

beforeEach(async () => {
  await seedProvider({taxId: '12-345'});
  ({id: userId} = await createTestUser({fullName: 'Asha Rao'}));
});

async function issueBill(fields = {}) {
  const bill = await seedBill({userId, ...fields});
  await handleNewBill(context, {billId: bill.id});
  return bill;
}

async function getPartiesText(bill) {
  return JSON.stringify((await prepareInvoice(context, bill)).parties);
}

describe('after a bill is issued', () => {
  let request;
  let bill;

  beforeEach(async () => {
    request = await seedRequest({userId});
    bill = await issueBill({requestId: request.id});
  });

  it("keeps the customer's name when the profile changes", async () => {
    await updateDocument(`users/${userId}`, {fullName: 'Sam Carter'});

    expect(await getPartiesText(bill)).toContain('Asha Rao');
  });

  it("keeps the asset's nickname when the asset changes", async () => {
    await updateDocument(`assets/${request.assetId}`, {nickname: 'Garage RO'});

    expect(await getPartiesText(bill)).toContain('Kitchen RO');
  });

  it('keeps the tax id when the provider settings change', async () => {
    await seedProvider({taxId: '98-765'});

    expect(await getPartiesText(bill)).toContain('Tax ID 12-345');
  });

  it("omits the previous customer when the bill's userId changes", async () => {
    const otherUser = await createTestUser({fullName: 'Sam Carter'});

    expect(await getPartiesText({...bill, userId: otherUser.id})).not.toMatch(/Asha|Kitchen RO/);
  });
});

it('includes a request that is written after its bill', async () => {
  const bill = await issueBill();

  await seedRequest({id: bill.requestId, userId, reference: 'SR-24117'});

  expect(await getPartiesText(bill)).toContain('SR-24117');
});
