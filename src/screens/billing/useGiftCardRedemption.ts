import {getGiftCardErrorCode, type Bill, type GiftCard} from '@permea/domain';
import {useState} from 'react';
import {useAction} from '../../hooks/useAction';
import {useToday} from '../../hooks/useClock';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {getErrorCode, isRetryableErrorCode} from '../../services/errors';
import {generateDocumentId} from '../../services/firebase';
import {hideToast} from '../../utils/showToast';

/** An `applyGiftCard` call that may have committed, with the data that was on screen when it began. */
type Attempt = {redemptionId: string; giftCardId: string; bill: Bill; giftCards: GiftCard[]};

type GiftCardRedemption = {
  bill: Bill;
  usableCards: GiftCard[];
  unusableCards: GiftCard[];
  selectedCard: GiftCard | undefined;
  isPending: boolean;
  selectCard: (giftCardId: string) => void;
  applyCard: (giftCardId: string) => void;
};

/**
 * From an attempt until the server refuses it, returns that attempt's bill and cards. The live ones
 * may already show its effect, which would prevent the user from repeating it after a lost response.
 */
export function useGiftCardRedemption(
  liveData: {bill: Bill; giftCards: GiftCard[]},
  onApplied: (appliedAmount: number) => void,
): GiftCardRedemption {
  const {firebase} = useDependencies();
  const today = useToday();
  const [selectedId, setSelectedId] = useState<string>();
  const [attempt, setAttempt] = useState<Attempt>();

  const applyAction = useAction(async (nextAttempt: Attempt) => {
    const {redemptionId, giftCardId} = nextAttempt;
    setAttempt(nextAttempt);
    setSelectedId(giftCardId);
    try {
      const input = {redemptionId, giftCardId, billId: nextAttempt.bill.id};
      const {appliedAmount} = await callFunction(firebase, 'applyGiftCard', input);
      onApplied(appliedAmount);
    } catch (error) {
      if (!isRetryableErrorCode(getErrorCode(error))) {
        setAttempt(undefined);
      }
      throw error;
    }
  });

  const {bill, giftCards} = attempt ?? liveData;
  const isUsable = (card: GiftCard) => getGiftCardErrorCode(card, bill, today) === undefined;
  const usableCards = giftCards.filter(isUsable);

  return {
    bill,
    usableCards,
    unusableCards: giftCards.filter(card => !isUsable(card)),
    selectedCard: selectedId ? usableCards.find(card => card.id === selectedId) : usableCards[0],
    isPending: applyAction.isPending,
    selectCard(giftCardId) {
      if (!applyAction.isPending && giftCardId !== attempt?.giftCardId) {
        // A failed attempt's Retry would apply the previous card.
        hideToast();
        setAttempt(undefined);
        setSelectedId(giftCardId);
      }
    },
    applyCard(giftCardId) {
      applyAction.run(
        attempt ?? {...liveData, giftCardId, redemptionId: generateDocumentId(firebase)},
      );
    },
  };
}
