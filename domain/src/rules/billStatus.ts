import type {Bill} from '../documents/bill';
import {calculateBillTotals} from './billTotals';

export function isBillPayable(bill: Bill): boolean {
  return bill.status === 'issued' && calculateBillTotals(bill).total > 0;
}

/** Returns the first unpaid bill, else the first paid one, else the first void one. */
export function findCurrentBill(bills: Bill[]): Bill | undefined {
  return (
    bills.find(bill => bill.status === 'issued') ??
    bills.find(bill => bill.status === 'paid') ??
    bills[0]
  );
}
