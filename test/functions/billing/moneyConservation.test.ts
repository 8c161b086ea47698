import fc from 'fast-check';
import {applyGiftCard} from '../../../functions/src/billing/applyGiftCard';
import {refundVoidBill} from '../../../functions/src/billing/refundVoidBill';
import {adminFirestore} from '../../helpers/admin';
import {convertToCents} from '../../helpers/convertToCents';
import {
  generateDocumentId,
  getGiftCard,
  seedBill,
  seedGiftCard,
  seedProvider,
  updateDocument,
} from '../../helpers/seed';
import {createTestContext} from '../support/context';
import {ignoreCallableError} from '../support/results';

beforeAll(() => seedProvider());

async function getRedemptions() {
  const {docs} = await adminFirestore.collectionGroup('redemptions').get();
  return docs.map(snapshot => snapshot.data());
}

async function expectValueConserved({id, initialValue}) {
  const {balance} = await getGiftCard(id);
  const redeemedCents = (await getRedemptions())
    .filter(redemption => redemption.giftCardId === id && !redemption.refundedAt)
    .reduce((sum, redemption) => sum + convertToCents(redemption.amount), 0);

  expect(balance).toBeGreaterThanOrEqual(0);
  expect(convertToCents(balance) + redeemedCents).toBe(convertToCents(initialValue));
}

const OPERATIONS = {
  apply: applyGiftCard,
  async applyAndRetry(context, input) {
    await applyGiftCard(context, input);
    await applyGiftCard(context, input);
  },
  async voidBill(context, {billId}) {
    await updateDocument(`bills/${billId}`, {status: 'void'});
    await refundVoidBill(context, {billId});
  },
};

const amountsArbitrary = fc.array(
  fc.integer({min: 1, max: 15_000}).map(cents => cents / 100),
  {minLength: 3, maxLength: 3},
);
const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom('apply', 'apply', 'applyAndRetry', 'applyAndRetry', 'voidBill'),
    billIndex: fc.nat(2),
    giftCardIndex: fc.nat(2),
  }),
  {minLength: 8, maxLength: 14},
);

async function checkConservation(balances, serviceCharges, steps) {
  const context = createTestContext();
  const {userId} = context;
  const giftCards = await Promise.all(balances.map(balance => seedGiftCard({userId, balance})));
  const bills = await Promise.all(
    serviceCharges.map(serviceCharge => seedBill({userId, serviceCharge})),
  );

  for (const {operation, billIndex, giftCardIndex} of steps) {
    const input = {
      redemptionId: generateDocumentId(),
      billId: bills[billIndex].id,
      giftCardId: giftCards[giftCardIndex].id,
    };
    await OPERATIONS[operation](context, input).catch(ignoreCallableError);
  }

  await Promise.all(giftCards.map(expectValueConserved));
}

it("conserves each card's value over any sequence of apply, retry and void", async () => {
  const property = fc.asyncProperty(
    amountsArbitrary,
    amountsArbitrary,
    stepsArbitrary,
    checkConservation,
  );

  await fc.assert(property, {seed: 1, numRuns: 8, endOnFailure: true});

  // The property also holds if nothing is redeemed or nothing is refunded.
  const states = (await getRedemptions()).map(({refundedAt}) =>
    refundedAt ? 'refunded' : 'redeemed',
  );
  expect(new Set(states)).toEqual(new Set(['redeemed', 'refunded']));
});

it("conserves a card's value over 20 concurrent applications to two bills", async () => {
  const userId = generateDocumentId();
  const contexts = [createTestContext({userId}), createTestContext({userId})];
  const bills = [await seedBill({userId}), await seedBill({userId})];
  const giftCard = await seedGiftCard({userId, balance: 100});

  const calls = Array.from({length: 20}, (_, index) =>
    applyGiftCard(contexts[index % 2], {
      redemptionId: generateDocumentId(),
      billId: bills[index % 2].id,
      giftCardId: giftCard.id,
    }),
  );
  await Promise.all(calls.map(call => call.catch(ignoreCallableError)));

  expect(await getGiftCard(giftCard.id)).toMatchObject({balance: 0});
  await expectValueConserved(giftCard);
});
