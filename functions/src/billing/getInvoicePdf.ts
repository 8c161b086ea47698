import {
  billSchema,
  getInvoiceFileName,
  type CallableInput,
  type GeneratedFile,
} from '@permea/domain';
import type {UserContext} from '../context';
import {getOwnedDocument} from '../firestore/documents';
import {createInvoiceContent} from './invoice/createInvoiceContent';
import {renderInvoice} from './invoice/renderInvoice';
import {logTotalMismatch} from './logTotalMismatch';
import {prepareInvoice} from './prepareInvoice';

export async function getInvoicePdf(
  context: UserContext,
  {billId}: CallableInput<'getInvoicePdf'>,
): Promise<GeneratedFile> {
  const bill = await getOwnedDocument(context, billSchema, `bills/${billId}`);
  logTotalMismatch(context, bill);
  const source = await prepareInvoice(context, bill);

  const pdf = await renderInvoice(createInvoiceContent(source));
  return {
    fileName: getInvoiceFileName(bill, source.request?.reference),
    contentBase64: pdf.toString('base64'),
  };
}
