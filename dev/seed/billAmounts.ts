import {calculateBillTotals, calculateLineAmount, type Bill, type LineItem} from '@permea/domain';
import {CURRENCY} from './provider';

type BillAmounts = Omit<Bill, 'id' | 'requestId' | 'userId' | 'status' | 'issuedAt'>;

/** The fields of a bill that are entered, not calculated. */
export type BillInput = Omit<BillAmounts, 'items' | 'tax' | 'total'> & {
  items: Omit<LineItem, 'amount'>[];
};

/** Totals 68.20. */
const DEFAULT_BILL_INPUT: BillInput = {
  items: [
    {description: 'Carbon block filter', qty: 2, unitPrice: 20},
    {description: 'Tap assembly', qty: 1, unitPrice: 15},
  ],
  serviceCharge: 10,
  distanceKm: 12.5,
  distanceFee: 5,
  discounts: [{label: 'Loyalty discount', amount: 8}],
  giftCardApplied: 0,
  taxRate: 0.1,
  currency: CURRENCY,
};

/** Merges `overrides` into the default bill, then calculates its line amounts, tax and total. */
export function createBillAmounts(overrides: Partial<BillInput>): BillAmounts {
  const input = {...DEFAULT_BILL_INPUT, ...overrides};
  const {tax, total} = calculateBillTotals(input);
  const items = input.items.map(item => ({...item, amount: calculateLineAmount(item)}));
  return {...input, items, tax, total};
}
