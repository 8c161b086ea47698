import {
  billSchema,
  getInvoiceFileName,
  type CallableInput,
  type GeneratedFile,
} from '@permea/domain';
import {findCurrentUser} from '../account/users';
import type {UserContext} from '../context';
import {getOwnedDocument} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {getBillDetails} from './billDetails';
import {createInvoiceContent} from './invoice/createInvoiceContent';
import {renderInvoice} from './invoice/renderInvoice';
import {logTotalMismatch} from './logTotalMismatch';

export async function getInvoicePdf(
  context: UserContext,
  {billId}: CallableInput<'getInvoicePdf'>,
): Promise<GeneratedFile> {
  const bill = await getOwnedDocument(context, billSchema, `bills/${billId}`);
  logTotalMismatch(context, bill);
  const [provider, user, [details]] = await Promise.all([
    getProvider(context),
    findCurrentUser(context),
    getBillDetails(context, [bill]),
  ]);

  const pdf = await renderInvoice(createInvoiceContent({...details, bill, provider, user}));
  return {
    fileName: getInvoiceFileName(bill, details?.request?.reference),
    contentBase64: pdf.toString('base64'),
  };
}
