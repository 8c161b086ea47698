import type {Bill} from '../documents/bill';
import {sanitizeFileName} from './fileName';

/** Returns the back office's number, else one derived from the request's `reference` and the bill id. */
export function getInvoiceNumber(bill: Bill, reference: string | undefined): string {
  return bill.invoiceNumber || `${reference ?? 'INV'}-${bill.id.slice(-6).toUpperCase()}`;
}

export function getInvoiceFileName(bill: Bill, reference: string | undefined): string {
  return `Invoice-${sanitizeFileName(getInvoiceNumber(bill, reference))}.pdf`;
}
