import {calculateBillTotals, calculateRedemptionAmount, sumAmounts} from '@permea/domain';
import fc from 'fast-check';
import {convertToCents} from '../helpers/convertToCents';
import {GIFT_CARD} from './fixtures';

fc.configureGlobal({seed: 24117, numRuns: 1000});

const BASIS_POINTS = 10_000;

const amountArbitrary = fc.nat(500_000).map(cents => cents / 100);
const billArbitrary = fc.record({
  items: fc.array(fc.record({qty: fc.integer({min: -3, max: 50}), unitPrice: amountArbitrary})),
  serviceCharge: amountArbitrary,
  distanceFee: amountArbitrary,
  discounts: fc.array(fc.record({amount: amountArbitrary}), {maxLength: 3}),
  taxRate: fc
    .oneof(fc.constantFrom(500, 1000, 2500), fc.nat(3000))
    .map(rate => rate / BASIS_POINTS),
  giftCardApplied: amountArbitrary,
});

/** An independent implementation of the bill formula, in integer cents. */
function calculateExpectedTotals(bill) {
  const subtotal = [
    ...bill.items.map(item => item.qty * convertToCents(item.unitPrice)),
    ...bill.discounts.map(discount => -convertToCents(discount.amount)),
    convertToCents(bill.serviceCharge),
    convertToCents(bill.distanceFee),
  ].reduce((sum, cents) => sum + cents, 0);
  const scaledTax = Math.abs(subtotal) * Math.round(bill.taxRate * BASIS_POINTS);
  const tax = Math.sign(subtotal) * Math.round(scaledTax / BASIS_POINTS) || 0;
  const total = Math.max(0, subtotal + tax - convertToCents(bill.giftCardApplied));
  return {subtotal: subtotal / 100, tax: tax / 100, total: total / 100};
}

it('calculates the same totals as integer arithmetic', () => {
  fc.assert(
    fc.property(billArbitrary, bill => {
      expect(calculateBillTotals(bill)).toEqual(calculateExpectedTotals(bill));
    }),
  );
});

it('calculates the same totals for items in reverse order', () => {
  fc.assert(
    fc.property(billArbitrary, bill => {
      const items = bill.items.toReversed();

      expect(calculateBillTotals({...bill, items})).toEqual(calculateBillTotals(bill));
    }),
  );
});

it('never redeems more than the balance', () => {
  fc.assert(
    fc.property(billArbitrary, amountArbitrary, (bill, balance) => {
      expect(calculateRedemptionAmount({...GIFT_CARD, balance}, bill)).toBeLessThanOrEqual(balance);
    }),
  );
});

it('reduces the total by exactly the redeemed amount', () => {
  fc.assert(
    fc.property(billArbitrary, amountArbitrary, (bill, balance) => {
      const redeemedAmount = calculateRedemptionAmount({...GIFT_CARD, balance}, bill);
      const giftCardApplied = sumAmounts([bill.giftCardApplied, redeemedAmount]);

      const {total} = calculateBillTotals({...bill, giftCardApplied});

      expect(convertToCents(total) + convertToCents(redeemedAmount)).toBe(
        convertToCents(calculateBillTotals(bill).total),
      );
    }),
  );
});
