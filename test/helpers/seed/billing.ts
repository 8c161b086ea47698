import {calculateBillTotals, type Bill, type GiftCard} from '@permea/domain';
import {generateDocumentId, writeDocument, type OwnedFields} from './documents';

/** By default, an unpaid bill of 68.20 USD. `tax` and `total` follow from the other fields. */
export function seedBill(fields: OwnedFields<Bill>): Promise<Bill> {
  const bill: Omit<Bill, 'tax' | 'total'> = {
    id: generateDocumentId(),
    requestId: generateDocumentId(),
    items: [
      {description: 'RO membrane', qty: 1, unitPrice: 40, amount: 40},
      {description: 'Sediment filter', qty: 2, unitPrice: 7.5, amount: 15},
    ],
    serviceCharge: 10,
    distanceKm: 12,
    distanceFee: 5,
    discounts: [{label: 'Loyalty discount', amount: 8}],
    giftCardApplied: 0,
    taxRate: 0.1,
    currency: 'USD',
    status: 'issued',
    issuedAt: Date.now(),
    ...fields,
  };
  const {tax, total} = calculateBillTotals(bill);
  return writeDocument('bills', {tax, total, ...bill});
}

/** By default, an unclaimed card of 20.00 USD. */
export function seedGiftCard(fields: Partial<GiftCard> = {}): Promise<GiftCard> {
  const {balance = 20} = fields;
  return writeDocument<GiftCard>('giftCards', {
    id: generateDocumentId(),
    code: generateDocumentId().slice(0, 16).toUpperCase(),
    initialValue: balance,
    balance,
    currency: 'USD',
    expiresAt: '2099-12-31',
    status: 'active',
    ...fields,
  });
}
