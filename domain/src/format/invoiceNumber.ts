import type {Bill} from '../documents/bill';

/** Returns the back office's number, else one derived from the request's `reference` and the bill id. */
export function getInvoiceNumber(bill: Bill, reference: string | undefined): string {
  return bill.invoiceNumber || `${reference ?? 'INV'}-${bill.id.slice(-6).toUpperCase()}`;
}

/** The name is ASCII, which every PDF viewer and share target accepts. */
export function getInvoiceFileName(bill: Bill, reference: string | undefined): string {
  return `Invoice-${getInvoiceNumber(bill, reference).replace(/[^\w-]+/g, '-')}.pdf`;
}
