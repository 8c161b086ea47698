import {
  billSchema,
  calculateBillTotals,
  calculateLineAmount,
  formatPostalAddress,
  formatTaxRate,
  getCalendarDate,
  getInvoiceNumber,
  getZonedTime,
  sumAmounts,
  type CallableInput,
  type GeneratedFile,
} from '@permea/domain';
import {Timestamp} from 'firebase-admin/firestore';
import Papa from 'papaparse';
import type {UserContext} from '../context';
import {parseDocuments} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {getAssetNickname} from '../firestore/requestAssets';
import {BILL_STATUS_LABELS, getBillDetails, getServiceLabel, type BillDetails} from './billDetails';
import {logTotalMismatch} from './logTotalMismatch';

const COLUMNS = [
  'Invoice number',
  'Date',
  'Reference',
  'Asset',
  'Service',
  'Service address',
  'Currency',
  'Items',
  'Service charge',
  'Distance fee',
  'Discounts',
  'Subtotal',
  'Tax rate',
  'Tax',
  'Gift card applied',
  'Total',
  'Status',
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string>>;

// Papa Parse's default pattern misses multi-line cells and escapes negative amounts.
const FORMULA_PATTERN = /^(?!-\d+\.\d{2}$)[=+\-@\t\r]/;

function createRow({bill, request, asset}: BillDetails, timeZone: string): Row {
  const {subtotal, tax, total} = calculateBillTotals(bill);
  const formatSum = (amounts: number[]) => sumAmounts(amounts).toFixed(2);
  return {
    'Invoice number': getInvoiceNumber(bill, request?.reference),
    Date: getCalendarDate(bill.issuedAt, timeZone),
    ...(request && {
      Reference: request.reference,
      Asset: getAssetNickname(request, asset),
      Service: getServiceLabel(request),
      'Service address': formatPostalAddress(request.address),
    }),
    Currency: bill.currency,
    Items: formatSum(bill.items.map(calculateLineAmount)),
    'Service charge': formatSum([bill.serviceCharge]),
    'Distance fee': formatSum([bill.distanceFee]),
    Discounts: formatSum(bill.discounts.map(discount => discount.amount)),
    Subtotal: subtotal.toFixed(2),
    'Tax rate': formatTaxRate(bill.taxRate),
    Tax: tax.toFixed(2),
    'Gift card applied': formatSum([bill.giftCardApplied]),
    Total: total.toFixed(2),
    Status: BILL_STATUS_LABELS[bill.status],
  };
}

/** Exports the caller's bills of `year` in the provider's time zone, oldest first. */
export async function getBillsCsv(
  context: UserContext,
  {year}: CallableInput<'getBillsCsv'>,
): Promise<GeneratedFile> {
  const {timeZone} = await getProvider(context);
  const getYearStart = (calendarYear: number) =>
    Timestamp.fromMillis(getZonedTime(`${calendarYear}-01-01`, '00:00', timeZone));
  // Descending order shares the index of the app's bill list.
  const {docs} = await context.firestore
    .collection('bills')
    .where('userId', '==', context.userId)
    .where('issuedAt', '>=', getYearStart(year))
    .where('issuedAt', '<', getYearStart(year + 1))
    .orderBy('issuedAt', 'desc')
    .get();

  const bills = parseDocuments(context, billSchema, docs);
  bills.forEach(bill => logTotalMismatch(context, bill));
  const billDetails = await getBillDetails(context, bills.toReversed());
  const billRows = billDetails.map(details => createRow(details, timeZone));

  // A malformed bill keeps a row, so that an incomplete export does not look complete.
  const parsedIds = new Set(bills.map(bill => bill.id));
  const errorRows = docs
    .filter(snapshot => !parsedIds.has(snapshot.id))
    .map((snapshot): Row => ({'Invoice number': snapshot.id, Status: 'Could not be shown'}));

  const csv = Papa.unparse(
    {fields: [...COLUMNS], data: [...billRows, ...errorRows]},
    {escapeFormulae: FORMULA_PATTERN},
  );
  return {
    fileName: `Bills-${year}.csv`,
    // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    contentBase64: Buffer.from(Papa.BYTE_ORDER_MARK + csv).toString('base64'),
  };
}
