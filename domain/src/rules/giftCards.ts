import type {Bill} from '../documents/bill';
import type {GiftCard, GiftCardStatus} from '../documents/giftCard';
import type {ErrorCode} from '../errorCodes';
import {calculateBillTotals} from './billTotals';

export type GiftCardErrorCode = Extract<
  ErrorCode,
  'gift_card_expired' | 'gift_card_used_up' | 'currency_mismatch'
>;

/**
 * Returns the status on `today`, a date in the provider's time zone. The stored
 * `status` can be stale, since nothing updates it when `expiresAt` passes.
 */
export function getGiftCardStatus(giftCard: GiftCard, today: string): GiftCardStatus {
  if (giftCard.balance <= 0) {
    return 'used_up';
  }
  return today > giftCard.expiresAt ? 'expired' : giftCard.status;
}

/** Returns why `giftCard` cannot be applied to `bill`, or `undefined` if it can. */
export function getGiftCardErrorCode(
  giftCard: GiftCard,
  bill: Bill,
  today: string,
): GiftCardErrorCode | undefined {
  const status = getGiftCardStatus(giftCard, today);
  if (status !== 'active') {
    return `gift_card_${status}`;
  }
  return giftCard.currency === bill.currency ? undefined : 'currency_mismatch';
}

export function calculateRedemptionAmount(giftCard: GiftCard, bill: Bill): number {
  return Math.min(giftCard.balance, calculateBillTotals(bill).total);
}
