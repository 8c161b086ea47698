import {calculateBillTotals, calculateLineAmount, sumAmounts} from '@permea/domain';
import {BILL} from './fixtures';

const EMPTY_BILL = {...BILL, items: [], discounts: [], serviceCharge: 0, distanceFee: 0};

describe('calculateBillTotals', () => {
  it('taxes the sum of items and fees less discounts', () => {
    expect(calculateBillTotals(BILL)).toEqual({subtotal: 62, tax: 6.2, total: 68.2});
  });

  it('subtracts giftCardApplied after tax', () => {
    expect(calculateBillTotals({...BILL, giftCardApplied: 20})).toEqual({
      subtotal: 62,
      tax: 6.2,
      total: 48.2,
    });
  });

  it.each([
    [13.25, 0.18, 2.39],
    [140, 0.09975, 13.97],
    [10.05, 0.1, 1.01],
    [10.04, 0.1, 1],
    [10, 0, 0],
  ])('rounds the tax on %d at rate %d half up to %d', (serviceCharge, taxRate, expectedTax) => {
    expect(calculateBillTotals({...EMPTY_BILL, serviceCharge, taxRate}).tax).toBe(expectedTax);
  });

  it('rounds each line before summing', () => {
    const item = {qty: 1, unitPrice: 0.335};

    expect(calculateBillTotals({...EMPTY_BILL, items: [item, item]}).subtotal).toBe(0.68);
  });

  it('ignores a stored line amount', () => {
    const items = [{qty: 2, unitPrice: 20, amount: 999}];

    expect(calculateBillTotals({...EMPTY_BILL, items}).subtotal).toBe(40);
  });

  it.each([{giftCardApplied: 100}, {discounts: [{amount: 100}]}])(
    'clamps the total to 0 with %j',
    overrides => {
      expect(calculateBillTotals({...BILL, ...overrides}).total).toBe(0);
    },
  );

  it('returns 0 instead of -0', () => {
    expect(calculateBillTotals({...EMPTY_BILL, discounts: [{amount: 0.01}]}).tax).toBe(0);
  });
});

describe('calculateLineAmount', () => {
  it.each([
    [3, 0.1, 0.3],
    [1, 1.005, 1.01],
    [1000, 0.0125, 12.5],
    [-1, 1.005, -1.01],
    [0, 20, 0],
  ])('calculates %d × %d as %d', (qty, unitPrice, expectedAmount) => {
    expect(calculateLineAmount({qty, unitPrice})).toBe(expectedAmount);
  });
});

describe('sumAmounts', () => {
  it.each([
    [[], 0],
    [[0.1, 0.2], 0.3],
    [[68.2, -50], 18.2],
  ])('sums %j to %d', (amounts, expectedSum) => {
    expect(sumAmounts(amounts)).toBe(expectedSum);
  });
});
