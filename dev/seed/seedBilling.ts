import {
  addToCalendarDate,
  MINUTE_MS,
  type BillStatus,
  type GiftCard,
  type ServiceRequest,
} from '@permea/domain';
import type {Firestore} from 'firebase-admin/firestore';
import {createBillAmounts, type BillInput} from './billAmounts';
import {CURRENCY} from './provider';
import {GIFT_CARD_CODES, TEST_ACCOUNTS} from './testAccounts';
import {writeDocuments} from './writeDocuments';

/** `giftCardId` is the card that paid `giftCardApplied`. */
type SeedBill = Partial<BillInput> & {id: string; status: BillStatus; giftCardId?: string};

const SKID_CHARGES = {
  items: [
    {description: 'Sediment cartridge, 5 micron', qty: 4, unitPrice: 18.5},
    {description: 'Antiscalant, 5 L', qty: 1, unitPrice: 64},
  ],
  serviceCharge: 85,
};

const BILLS_BY_REFERENCE: Record<string, SeedBill[]> = {
  'SR-19846': [{id: 'inv-4821', status: 'issued'}],
  'SR-35728': [
    {id: 'inv-4306', status: 'void', ...SKID_CHARGES, discounts: []},
    {
      id: 'inv-4307',
      status: 'paid',
      ...SKID_CHARGES,
      discounts: [{label: 'Service contract discount', amount: 22.8}],
    },
  ],
  'SR-82093': [
    {
      id: 'inv-4112',
      status: 'paid',
      items: [{description: 'Installation kit', qty: 1, unitPrice: 32}],
      serviceCharge: 60,
      distanceKm: 21,
      distanceFee: 8.4,
      giftCardApplied: 50,
      giftCardId: 'used-up',
    },
  ],
  'SR-46581': [
    {
      id: 'inv-3689',
      status: 'paid',
      items: [],
      serviceCharge: 15,
      discounts: [],
      giftCardApplied: 22,
      giftCardId: 'expired',
    },
  ],
  'SR-11204': [
    {
      id: 'inv-2470',
      status: 'paid',
      items: [{description: 'Softener salt, 40 lb', qty: 3, unitPrice: 9.75}],
      serviceCharge: 45,
    },
  ],
};

function createGiftCards(today: string): GiftCard[] {
  const {userId} = TEST_ACCOUNTS.populated;
  const codes = GIFT_CARD_CODES;
  const active = {
    initialValue: 50,
    balance: 50,
    currency: CURRENCY,
    expiresAt: addToCalendarDate(today, 11, 'months'),
    status: 'active',
  } as const;
  const expired = {
    ...active,
    expiresAt: addToCalendarDate(today, -40, 'days'),
    status: 'expired',
  } as const;

  return [
    {...active, id: 'active', code: codes.active, userId, initialValue: 20, balance: 20},
    {...active, id: 'used-up', code: codes.usedUp, userId, balance: 0, status: 'used_up'},
    {...expired, id: 'expired', code: codes.expired, userId, initialValue: 25, balance: 3},
    {...active, id: 'unclaimed', code: codes.unclaimed},
    {...active, id: 'unclaimed-eur', code: codes.unclaimedOtherCurrency, currency: 'EUR'},
    {...expired, id: 'unclaimed-expired', code: codes.unclaimedExpired},
    {...active, id: 'other-user', code: codes.claimedByOtherUser, userId: 'other-user'},
  ];
}

async function seedRequestBills(firestore: Firestore, request: ServiceRequest): Promise<void> {
  const seedBills = BILLS_BY_REFERENCE[request.reference] ?? [];
  for (const [index, {id, status, giftCardId, ...input}] of seedBills.entries()) {
    const amounts = createBillAmounts({...input, invoiceNumber: id.toUpperCase()});
    const issuedAt = request.updatedAt + (index + 1) * 15 * MINUTE_MS;
    await writeDocuments(firestore, 'bills', [
      {...amounts, id, requestId: request.id, userId: request.userId, status, issuedAt},
    ]);
    if (giftCardId) {
      await writeDocuments(firestore, `bills/${id}/redemptions`, [
        {id: giftCardId, giftCardId, amount: amounts.giftCardApplied, createdAt: issuedAt},
      ]);
    }
  }
}

/** Each card's `initialValue` equals its balance plus its redemptions. */
export async function seedBilling(
  firestore: Firestore,
  requests: ServiceRequest[],
  today: string,
): Promise<void> {
  await writeDocuments(firestore, 'giftCards', createGiftCards(today));
  await Promise.all(requests.map(request => seedRequestBills(firestore, request)));
}
