import {
  calculateBillTotals,
  calculateLineAmount,
  createDateFormatter,
  formatLocality,
  formatMoney,
  formatTaxRate,
  formatUnitPrice,
  getInvoiceNumber,
  type Address,
  type Bill,
  type BillStatus,
  type Provider,
  type User,
} from '@permea/domain';
import {getAssetNickname} from '../../firestore/requestAssets';
import {getServiceLabel, type BillDetails} from '../billDetails';

type InvoiceSource = BillDetails & {provider: Provider; user: User | undefined};

export type TextSection = {heading: string; text: string};
export type AmountRow = {label: string; amount: string};

/** Every string that an invoice shows. */
export type InvoiceContent = {
  invoiceNumber: string;
  issueDate: string;
  status: BillStatus;
  providerName: string;
  providerDetails: string;
  sections: TextSection[];
  /** Description, quantity, unit price and amount. */
  tableRows: string[][];
  summaryRows: AmountRow[];
  total: AmountRow;
  note: TextSection | undefined;
};

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatAddress(address: Address): string {
  return joinLines([address.line, formatLocality(address)]);
}

function formatAmount(bill: Bill, amount: number): string {
  return formatMoney(amount, bill.currency, 'en');
}

function formatDate({timeZone}: Provider, timeMs: number): string {
  return createDateFormatter(timeZone, 'en').formatDate(timeMs, 'longDate');
}

function createSections({provider, user, request, asset}: InvoiceSource): TextSection[] {
  const sections: TextSection[] = [];
  if (user) {
    const lines = [user.fullName, formatAddress(user.address), user.email, user.phone];
    sections.push({heading: 'Billed to', text: joinLines(lines)});
  }
  if (request) {
    const lines = [
      getServiceLabel(request),
      `${request.reference}, ${formatDate(provider, request.slotStart)}`,
      getAssetNickname(request, asset),
      [asset?.brand, asset?.model].filter(Boolean).join(' '),
      asset?.serialNumber && `Serial number ${asset.serialNumber}`,
    ];
    sections.push(
      {heading: 'Service address', text: formatAddress(request.address)},
      {heading: 'Service', text: joinLines(lines)},
    );
  }
  return sections;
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
  const {bill, provider, request} = source;
  const {subtotal, tax, total} = calculateBillTotals(bill);
  const createRow = (label: string, amount: number) => ({
    label,
    amount: formatAmount(bill, amount),
  });

  return {
    invoiceNumber: getInvoiceNumber(bill, request?.reference),
    issueDate: formatDate(provider, bill.issuedAt),
    status: bill.status,
    providerName: provider.name,
    providerDetails: joinLines([
      provider.address,
      [provider.supportPhone, provider.supportEmail].filter(Boolean).join(' · '),
      provider.taxId && `Tax ID ${provider.taxId}`,
    ]),
    sections: createSections(source),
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
