import type {Bill} from '@permea/domain';

/** Returns the first unpaid bill, else the first paid one, else the first void one. */
export function findCurrentBill(bills: Bill[]): Bill | undefined {
  return (
    bills.find(bill => bill.status === 'issued') ??
    bills.find(bill => bill.status === 'paid') ??
    bills[0]
  );
}
