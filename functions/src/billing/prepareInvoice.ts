import {billSchema, userSchema, type Bill} from '@permea/domain';
import * as z from 'zod';
import type {Context} from '../context';
import {findDocument, findDocumentById} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {getBillDetails} from './billDetails';
import type {InvoiceSource} from './invoice/createInvoiceContent';
import {createInvoiceParties, invoicePartiesSchema} from './invoice/invoiceParties';

/** `invoices/{billId}`: keeps later edits of the profile, asset or provider off an invoice. */
const storedInvoiceSchema = z.object({
  userId: z.string(),
  requestId: z.string(),
  parties: invoicePartiesSchema,
});

/** Reads everything that the invoice of `bill` shows. The first call stores its parties. */
export async function prepareInvoice(context: Context, bill: Bill): Promise<InvoiceSource> {
  const {userId, requestId} = bill;
  const invoiceRef = context.firestore.doc(`invoices/${bill.id}`);
  const [storedInvoice, provider, user, [details]] = await Promise.all([
    findDocument(context, storedInvoiceSchema, invoiceRef.path),
    getProvider(context),
    findDocumentById(context, userSchema, 'users', userId),
    getBillDetails(context, [bill]),
  ]);
  const source = {...details, bill, provider};

  // A bill that the back office has reassigned must not show its previous customer.
  if (storedInvoice?.userId === userId && storedInvoice.requestId === requestId) {
    return {...source, parties: storedInvoice.parties};
  }
  const parties = createInvoiceParties({...source, user});
  // An import may write the bill first, and incomplete parties must not become permanent.
  if (user && source.request) {
    await invoiceRef.set({userId, requestId, parties});
  }
  return {...source, parties};
}

/** Stores a new bill's parties as they are when it is issued. */
export async function handleNewBill(context: Context, {billId}: {billId: string}): Promise<void> {
  const bill = await findDocument(context, billSchema, `bills/${billId}`);
  if (bill) {
    await prepareInvoice(context, bill);
  }
}
