import {applyGiftCard} from '../../../functions/src/billing/applyGiftCard';
import {
  generateDocumentId,
  getBill,
  getGiftCard,
  seedBill,
  seedGiftCard,
  seedProvider,
} from '../../helpers/seed';
import {createFixedClockContext, createTestContext} from '../support/context';
import {countOutcomes, expectErrorCode} from '../support/results';

const context = createTestContext();
const {userId} = context;

beforeAll(() => seedProvider({timeZone: 'America/Chicago'}));

/** By default, a card of 20.00 and a bill of 68.20. */
async function createRedemptionInput({bill, giftCard} = {}) {
  return {
    redemptionId: generateDocumentId(),
    billId: (await seedBill({userId, ...bill})).id,
    giftCardId: (await seedGiftCard({userId, ...giftCard})).id,
  };
}

async function getRecords({billId, giftCardId}) {
  return {bill: await getBill(billId), giftCard: await getGiftCard(giftCardId)};
}

it('applies the whole balance when it is less than the amount due', async () => {
  const input = await createRedemptionInput();

  expect(await applyGiftCard(context, input)).toEqual({appliedAmount: 20});
  expect(await getRecords(input)).toMatchObject({
    bill: {giftCardApplied: 20, total: 48.2, status: 'issued'},
    giftCard: {balance: 0, status: 'used_up'},
  });
});

it('debits only the remaining amount from a second card', async () => {
  const firstInput = await createRedemptionInput({giftCard: {balance: 50}});
  const {id: giftCardId} = await seedGiftCard({userId, balance: 50});
  const secondInput = {...firstInput, redemptionId: generateDocumentId(), giftCardId};
  await applyGiftCard(context, firstInput);

  await applyGiftCard(context, secondInput);

  expect(await getGiftCard(firstInput.giftCardId)).toMatchObject({balance: 0});
  expect(await getRecords(secondInput)).toMatchObject({
    bill: {giftCardApplied: 68.2, total: 0, status: 'paid'},
    giftCard: {balance: 31.8, status: 'active'},
  });
});

it('returns the first result on a retry with the same redemptionId', async () => {
  const input = await createRedemptionInput({giftCard: {balance: 100}});
  await applyGiftCard(context, input);

  expect(await applyGiftCard(context, input)).toEqual({appliedAmount: 68.2});
  expect(await getGiftCard(input.giftCardId)).toMatchObject({balance: 31.8});
});

it('uses the calculated total when the stored total differs', async () => {
  const input = await createRedemptionInput({bill: {total: 99}, giftCard: {balance: 100}});

  expect(await applyGiftCard(context, input)).toEqual({appliedAmount: 68.2});
});

it('logs a stored total that differs from the calculated total', async () => {
  const input = await createRedemptionInput({bill: {total: 99}});

  await applyGiftCard(context, input);

  expect(context.logger.warn).toHaveBeenCalledWith(expect.stringContaining(input.billId));
});

it.each([
  ['2027-03-31T23:30-05:00', {success: 1}],
  ['2027-04-01T00:00-05:00', {gift_card_expired: 1}],
])('responds to a card that expires on 31 March at %s with %j', async (time, expectedOutcomes) => {
  const input = await createRedemptionInput({giftCard: {expiresAt: '2027-03-31'}});

  const call = applyGiftCard(createFixedClockContext(context, time), input);

  expect(await countOutcomes([call])).toEqual(expectedOutcomes);
});

it.each([
  [{bill: {currency: 'INR'}}, 'currency_mismatch'],
  [{bill: {status: 'paid'}}, 'bill_not_payable'],
  [{bill: {status: 'void'}}, 'bill_not_payable'],
  [{bill: {giftCardApplied: 68.2}}, 'bill_not_payable'],
  [{bill: {userId: 'other-user'}}, 'not_found'],
  [{giftCard: {userId: 'other-user'}}, 'not_found'],
  [{giftCard: {userId: null}}, 'not_found'],
  [{giftCard: {balance: 0}}, 'gift_card_used_up'],
  [{giftCard: {status: 'expired'}}, 'gift_card_expired'],
])('rejects %j with %s and changes neither record', async (fields, errorCode) => {
  const input = await createRedemptionInput(fields);
  const expectedRecords = await getRecords(input);

  await expectErrorCode(applyGiftCard(context, input), errorCode);

  expect(await getRecords(input)).toEqual(expectedRecords);
});
