import {
  billSchema,
  calculateBillTotals,
  calculateRedemptionAmount,
  getGiftCardErrorCode,
  giftCardSchema,
  isBillPayable,
  sumAmounts,
  type Bill,
  type CallableInput,
  type CallableOutput,
  type GiftCard,
} from '@permea/domain';
import {Timestamp} from 'firebase-admin/firestore';
import type {UserContext} from '../context';
import {createCallableError} from '../errors';
import {parseDocument, parseOwnedDocument} from '../firestore/documents';
import {getProviderToday} from '../firestore/provider';
import {runExclusive} from '../firestore/runExclusive';
import {logTotalMismatch} from './logTotalMismatch';
import {redemptionSchema} from './redemptionSchema';

function assertGiftCardApplicable(giftCard: GiftCard, bill: Bill, today: string): void {
  if (!isBillPayable(bill)) {
    throw createCallableError('bill_not_payable', `billId ${bill.id} has no amount due`);
  }
  const errorCode = getGiftCardErrorCode(giftCard, bill, today);
  if (errorCode) {
    throw createCallableError(errorCode, `giftCardId ${giftCard.id} cannot pay billId ${bill.id}`);
  }
}

function getBillUpdate(bill: Bill, appliedAmount: number): Partial<Bill> {
  const giftCardApplied = sumAmounts([bill.giftCardApplied, appliedAmount]);
  const {tax, total} = calculateBillTotals({...bill, giftCardApplied});
  return {giftCardApplied, tax, total, status: total > 0 ? 'issued' : 'paid'};
}

function getGiftCardUpdate(giftCard: GiftCard, appliedAmount: number): Partial<GiftCard> {
  const balance = sumAmounts([giftCard.balance, -appliedAmount]);
  return {balance, status: balance > 0 ? 'active' : 'used_up'};
}

export async function applyGiftCard(
  context: UserContext,
  {redemptionId, billId, giftCardId}: CallableInput<'applyGiftCard'>,
): Promise<CallableOutput<'applyGiftCard'>> {
  const billRef = context.firestore.doc(`bills/${billId}`);
  const giftCardRef = context.firestore.doc(`giftCards/${giftCardId}`);
  const redemptionRef = billRef.collection('redemptions').doc(redemptionId);
  const today = await getProviderToday(context);

  return runExclusive(context, [billRef, giftCardRef], () =>
    context.firestore.runTransaction(async transaction => {
      const [billSnapshot, giftCardSnapshot, redemptionSnapshot] = await transaction.getAll(
        billRef,
        giftCardRef,
        redemptionRef,
      );
      const bill = parseOwnedDocument(context, billSchema, billSnapshot);
      const redemption = parseDocument(context, redemptionSchema, redemptionSnapshot);
      // A retry after a lost response must not debit the card twice.
      if (redemption) {
        return {appliedAmount: redemption.amount};
      }
      const giftCard = parseOwnedDocument(context, giftCardSchema, giftCardSnapshot);
      assertGiftCardApplicable(giftCard, bill, today);
      logTotalMismatch(context, bill);

      const appliedAmount = calculateRedemptionAmount(giftCard, bill);
      transaction.update(billRef, getBillUpdate(bill, appliedAmount));
      transaction.update(giftCardRef, getGiftCardUpdate(giftCard, appliedAmount));
      transaction.create(redemptionRef, {
        giftCardId,
        amount: appliedAmount,
        createdAt: Timestamp.fromMillis(context.getNowMs()),
      });
      return {appliedAmount};
    }),
  );
}
