import {
  calculateBillTotals,
  calculateLineAmount,
  formatMoney,
  formatTaxRate,
  formatUnitPrice,
  getInvoiceNumber,
  type Bill,
  type BillStatus,
  type Provider,
} from '@permea/domain';
import type {BillDetails} from '../billDetails';
import {formatInvoiceDate} from './formatInvoiceDate';
import type {InvoiceParties, TextSection} from './invoiceParties';

export type InvoiceSource = BillDetails & {provider: Provider; parties: InvoiceParties};

export type AmountRow = {label: string; amount: string};

/** Every string that an invoice shows. */
export type InvoiceContent = InvoiceParties & {
  invoiceNumber: string;
  issueDate: string;
  status: BillStatus;
  /** Description, quantity, unit price and amount. */
  tableRows: string[][];
  summaryRows: AmountRow[];
  total: AmountRow;
  note: TextSection | undefined;
};

function formatAmount(bill: Bill, amount: number): string {
  return formatMoney(amount, bill.currency, 'en');
}

function createTableRows(bill: Bill): string[][] {
  const createChargeRow = (label: string, amount: number) => [
    label,
    '',
    '',
    formatAmount(bill, amount),
  ];
  return [
    ...bill.items.map(item => [
      item.description,
      String(item.qty),
      formatUnitPrice(item.unitPrice, bill.currency, 'en'),
      formatAmount(bill, calculateLineAmount(item)),
    ]),
    createChargeRow('Service charge', bill.serviceCharge),
    createChargeRow(`Distance fee (${bill.distanceKm} km)`, bill.distanceFee),
    ...bill.discounts.map(({label, amount}) => createChargeRow(label, -amount)),
  ];
}

function createNote({bill, provider}: InvoiceSource): TextSection | undefined {
  if (bill.status === 'void') {
    return {heading: 'Void', text: 'This invoice has been cancelled. Nothing is due.'};
  }
  if (bill.status === 'issued' && provider.paymentInstructions) {
    return {heading: 'How to pay', text: provider.paymentInstructions};
  }
  return undefined;
}

export function createInvoiceContent(source: InvoiceSource): InvoiceContent {
  const {bill, provider, request, parties} = source;
  const {subtotal, tax, total} = calculateBillTotals(bill);
  const createRow = (label: string, amount: number) => ({
    label,
    amount: formatAmount(bill, amount),
  });

  return {
    ...parties,
    invoiceNumber: getInvoiceNumber(bill, request?.reference),
    issueDate: formatInvoiceDate(provider, bill.issuedAt),
    status: bill.status,
    tableRows: createTableRows(bill),
    summaryRows: [
      createRow('Subtotal', subtotal),
      createRow(`Tax (${formatTaxRate(bill.taxRate)})`, tax),
      ...(bill.giftCardApplied > 0 ? [createRow('Gift card applied', -bill.giftCardApplied)] : []),
    ],
    total: createRow(`Total (${bill.currency})`, total),
    note: createNote(source),
  };
}
