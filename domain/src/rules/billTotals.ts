import Big from 'big.js';
import type {Bill, LineItem} from '../documents/bill';

type PricedItem = Pick<LineItem, 'qty' | 'unitPrice'>;

type BillAmounts = Pick<Bill, 'serviceCharge' | 'distanceFee' | 'taxRate' | 'giftCardApplied'> & {
  items: PricedItem[];
  discounts: {amount: number}[];
};

export type BillTotals = {subtotal: number; tax: number; total: number};

function roundToCents(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

// Adding 0 converts -0, which formats with a minus sign, to 0.
function toNumber(amount: Big): number {
  return amount.toNumber() + 0;
}

/** Adds in decimal arithmetic and rounds the result to 2 decimals. */
export function sumAmounts(amounts: number[]): number {
  return toNumber(roundToCents(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0))));
}

function multiplyAmount(amount: number, factor: number): number {
  return toNumber(roundToCents(new Big(amount).times(factor)));
}

export function calculateLineAmount(item: PricedItem): number {
  return multiplyAmount(item.unitPrice, item.qty);
}

/** The only implementation of the bill formula. `total` is net of gift cards. */
export function calculateBillTotals(bill: BillAmounts): BillTotals {
  const subtotal = sumAmounts([
    ...bill.items.map(calculateLineAmount),
    bill.serviceCharge,
    bill.distanceFee,
    ...bill.discounts.map(discount => -discount.amount),
  ]);
  const tax = multiplyAmount(subtotal, bill.taxRate);
  const total = Math.max(0, sumAmounts([subtotal, tax, -bill.giftCardApplied]));
  return {subtotal, tax, total};
}
