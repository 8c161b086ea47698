import {formatMoney, getGiftCardStatus, sumAmounts, type GiftCard} from '@permea/domain';
import {useMemo} from 'react';
import {getGiftCardsQuery} from '../services/queries/definitions';
import {useLanguage} from '../store/settingsStore';
import {useCachedQuery, type QueryResult} from './useCachedQuery';
import {useToday} from './useClock';
import {useSession} from './useSession';

function sortByExpiry(giftCards: GiftCard[]): GiftCard[] {
  return [...giftCards].sort((first, second) => first.expiresAt.localeCompare(second.expiresAt));
}

/** Earliest expiry first. */
export function useGiftCards(): QueryResult<GiftCard[]> {
  const {userId} = useSession();
  const result = useCachedQuery(useMemo(() => getGiftCardsQuery(userId), [userId]));
  return {...result, data: result.data && sortByExpiry(result.data)};
}

/** Returns the active cards' balance per currency, such as `$35.00 + €10.00`, or `''` with no active card. */
export function useGiftCardBalanceText(): string {
  const language = useLanguage();
  const today = useToday();
  const activeCards = (useGiftCards().data ?? []).filter(
    card => getGiftCardStatus(card, today) === 'active',
  );

  return [...new Set(activeCards.map(card => card.currency))]
    .map(currency => {
      const balances = activeCards
        .filter(card => card.currency === currency)
        .map(card => card.balance);
      return formatMoney(sumAmounts(balances), currency, language);
    })
    .join(' + ');
}
