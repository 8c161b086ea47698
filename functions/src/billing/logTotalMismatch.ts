import {calculateBillTotals, type Bill} from '@permea/domain';
import type {Context} from '../context';

/** The calculated total is the one used everywhere; a different stored one is a back-office fault. */
export function logTotalMismatch({logger}: Context, bill: Bill): void {
  const {total} = calculateBillTotals(bill);
  if (total !== bill.total) {
    logger.warn(`billId ${bill.id} has stored total ${bill.total} and calculated total ${total}`);
  }
}
