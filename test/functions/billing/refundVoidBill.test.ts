import {applyGiftCard} from '../../../functions/src/billing/applyGiftCard';
import {refundVoidBill} from '../../../functions/src/billing/refundVoidBill';
import {adminFirestore} from '../../helpers/admin';
import {
  generateDocumentId,
  getGiftCard,
  seedBill,
  seedGiftCard,
  seedProvider,
  updateDocument,
} from '../../helpers/seed';
import {createFixedClockContext, createTestContext} from '../support/context';

const context = createTestContext();
const {userId} = context;

let input;

/** Applies a new card of 20.00 to `billId`, and returns the input of `applyGiftCard`. */
async function applyNewGiftCard(billId) {
  const giftCard = await seedGiftCard({userId, balance: 20});
  const redemptionInput = {redemptionId: generateDocumentId(), billId, giftCardId: giftCard.id};
  await applyGiftCard(context, redemptionInput);
  return redemptionInput;
}

beforeAll(() => seedProvider());
beforeEach(async () => {
  const bill = await seedBill({userId});
  input = await applyNewGiftCard(bill.id);
});

it('sets refundedAt on every redemption of a void bill', async () => {
  await applyNewGiftCard(input.billId);
  await updateDocument(`bills/${input.billId}`, {status: 'void'});

  await refundVoidBill(createFixedClockContext(context, 1_799_000_000_000), input);

  const {docs} = await adminFirestore.collection(`bills/${input.billId}/redemptions`).get();
  expect(docs.map(snapshot => snapshot.get('refundedAt')?.toMillis())).toEqual([
    1_799_000_000_000, 1_799_000_000_000,
  ]);
});

it('restores and reactivates the card once when delivered twice', async () => {
  await updateDocument(`bills/${input.billId}`, {status: 'void'});

  await Promise.all([refundVoidBill(context, input), refundVoidBill(context, input)]);

  expect(await getGiftCard(input.giftCardId)).toMatchObject({balance: 20, status: 'active'});
});

it('does not reactivate an expired card', async () => {
  await updateDocument(`giftCards/${input.giftCardId}`, {status: 'expired'});
  await updateDocument(`bills/${input.billId}`, {status: 'void'});

  await refundVoidBill(context, input);

  expect(await getGiftCard(input.giftCardId)).toMatchObject({balance: 20, status: 'expired'});
});

it('refunds nothing for a bill that is not void', async () => {
  await refundVoidBill(context, input);

  expect(await getGiftCard(input.giftCardId)).toMatchObject({balance: 0});
});
