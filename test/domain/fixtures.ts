import type {Asset, Bill, GiftCard} from '@permea/domain';

export const ASSET: Asset = {
  id: 'asset-1',
  userId: 'user-1',
  type: 'ro_system',
  nickname: 'Kitchen RO',
  createdAt: 0,
  updatedAt: 0,
};

export const BILL: Bill = {
  id: 'bill-a1b2c3',
  requestId: 'request-1',
  userId: 'user-1',
  items: [
    {description: 'Carbon block filter', qty: 2, unitPrice: 20, amount: 40},
    {description: 'Tap assembly', qty: 1, unitPrice: 15, amount: 15},
  ],
  serviceCharge: 10,
  distanceKm: 12.5,
  distanceFee: 5,
  discounts: [{label: 'Loyalty discount', amount: 8}],
  giftCardApplied: 0,
  taxRate: 0.1,
  tax: 6.2,
  total: 68.2,
  currency: 'USD',
  status: 'issued',
  issuedAt: 0,
};

export const GIFT_CARD: GiftCard = {
  id: 'card-1',
  code: 'ABCDEFGH2345JKMN',
  initialValue: 50,
  balance: 50,
  currency: 'USD',
  expiresAt: '2027-03-31',
  status: 'active',
};
