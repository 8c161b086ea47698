import {getGiftCardStatus, type GiftCard} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Card, ListCard} from '../../components/display/Card';
import {SectionHeader} from '../../components/display/SectionHeader';
import {EmptyView} from '../../components/feedback/EmptyView';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton} from '../../components/feedback/Skeleton';
import {GiftCardCodeForm} from '../../components/forms/GiftCardCodeForm';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useToday} from '../../hooks/useClock';
import {useGiftCards} from '../../hooks/useGiftCards';
import {showToast} from '../../utils/showToast';
import {ActiveGiftCard} from './ActiveGiftCard';
import {InactiveGiftCardRow} from './InactiveGiftCardRow';

export function GiftCardListScreen() {
  const {t} = useTranslation();
  const giftCardsQuery = useGiftCards();

  function showClaimResult(giftCardId: string): void {
    // `giftCardsQuery` is from the render in which the code was submitted.
    if (giftCardsQuery.data?.some(giftCard => giftCard.id === giftCardId)) {
      showToast({variant: 'info', message: t('giftCards.alreadyAdded')});
    } else {
      showToast({variant: 'success', message: t('giftCards.added')});
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('giftCards.title')} />} savedAt={giftCardsQuery.savedAt}>
      <ScreenScrollView>
        <Card>
          <GiftCardCodeForm onClaimed={showClaimResult} />
        </Card>
        <SectionHeader title={t('giftCards.yourCards')} />
        <QueryView query={giftCardsQuery} isInline skeleton={<BlockSkeleton height={190} />}>
          {giftCards => <GiftCardList giftCards={giftCards} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function GiftCardList({giftCards}: {giftCards: GiftCard[]}) {
  const {t} = useTranslation();
  const today = useToday();

  if (giftCards.length === 0) {
    return (
      <EmptyView
        artwork="giftCard"
        title={t('giftCards.emptyTitle')}
        message={t('giftCards.emptyMessage')}
      />
    );
  }

  const activeCards = giftCards.filter(giftCard => getGiftCardStatus(giftCard, today) === 'active');
  const inactiveRows = giftCards.flatMap(giftCard => {
    const status = getGiftCardStatus(giftCard, today);
    return status === 'active'
      ? []
      : [<InactiveGiftCardRow key={giftCard.id} giftCard={giftCard} status={status} />];
  });
  return (
    <>
      {activeCards.map(giftCard => (
        <ActiveGiftCard key={giftCard.id} giftCard={giftCard} />
      ))}
      {inactiveRows.length > 0 && <ListCard>{inactiveRows}</ListCard>}
    </>
  );
}
