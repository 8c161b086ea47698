import {
  getGiftCardStatus,
  giftCardSchema,
  HOUR_MS,
  type CallableInput,
  type CallableOutput,
  type GiftCard,
} from '@permea/domain';
import type {UserContext} from '../context';
import {createCallableError} from '../errors';
import {parseDocument} from '../firestore/documents';
import {getProviderToday} from '../firestore/provider';
import {consumeRateLimits, releaseRateLimits} from '../rateLimits';

const FAILED_CLAIM_LIMIT = {name: 'failedClaims', maxCount: 10, windowMs: HOUR_MS};

function assertGiftCardClaimable(giftCard: GiftCard, today: string): void {
  if (giftCard.userId) {
    throw createCallableError('gift_card_claimed', 'The gift card belongs to another user');
  }
  const status = getGiftCardStatus(giftCard, today);
  if (status !== 'active') {
    throw createCallableError(`gift_card_${status}`, `The gift card has status ${status}`);
  }
}

export async function claimGiftCard(
  context: UserContext,
  {code}: CallableInput<'claimGiftCard'>,
): Promise<CallableOutput<'claimGiftCard'>> {
  const {firestore, userId} = context;
  // Count the claim as failed until it succeeds, so that concurrent calls cannot exceed the limit.
  const limits = [{...FAILED_CLAIM_LIMIT, subject: userId}];
  await consumeRateLimits(context, limits);

  const [today, matches] = await Promise.all([
    getProviderToday(context),
    firestore.collection('giftCards').where('code', '==', code).limit(1).get(),
  ]);
  const giftCardRef = matches.docs[0]?.ref;

  const giftCardId = await firestore.runTransaction(async transaction => {
    const giftCard =
      giftCardRef && parseDocument(context, giftCardSchema, await transaction.get(giftCardRef));
    if (!giftCard) {
      throw createCallableError('gift_card_not_found', 'No gift card matches code');
    }
    if (giftCard.userId !== userId) {
      assertGiftCardClaimable(giftCard, today);
      transaction.update(giftCardRef, {userId});
    }
    return giftCard.id;
  });

  await releaseRateLimits(context, limits);
  return {giftCardId};
}
