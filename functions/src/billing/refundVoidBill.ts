import {giftCardSchema, sumAmounts} from '@permea/domain';
import {Timestamp, type DocumentReference} from 'firebase-admin/firestore';
import type {Context} from '../context';
import {parseDocument} from '../firestore/documents';
import {redemptionSchema} from './redemptionSchema';

function refundRedemption(context: Context, redemptionRef: DocumentReference): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const redemptionSnapshot = await transaction.get(redemptionRef);
    const redemption = parseDocument(context, redemptionSchema, redemptionSnapshot);
    if (!redemption || redemption.refundedAt !== undefined) {
      return;
    }
    const giftCardRef = context.firestore.doc(`giftCards/${redemption.giftCardId}`);
    const giftCard = parseDocument(context, giftCardSchema, await transaction.get(giftCardRef));
    if (!giftCard) {
      context.logger.error(`Cannot refund ${redemptionRef.path}: ${giftCardRef.path} not found`);
      return;
    }

    transaction.update(giftCardRef, {
      balance: sumAmounts([giftCard.balance, redemption.amount]),
      status: giftCard.status === 'used_up' ? 'active' : giftCard.status,
    });
    transaction.update(redemptionRef, {refundedAt: Timestamp.fromMillis(context.getNowMs())});
  });
}

/** If the bill is void, returns each of its redemptions to its gift card, exactly once. */
export async function refundVoidBill(context: Context, {billId}: {billId: string}): Promise<void> {
  const bill = await context.firestore.doc(`bills/${billId}`).get();
  if (bill.get('status') !== 'void') {
    return;
  }
  // applyGiftCard rejects a void bill, so no redemption is added after this query.
  const redemptions = await bill.ref.collection('redemptions').get();
  for (const redemption of redemptions.docs) {
    await refundRedemption(context, redemption.ref);
  }
}
