import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/display/Icon';
import {ListRow} from '../../components/display/ListRow';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton} from '../../components/feedback/Skeleton';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {useGiftCardBalanceText, useGiftCards} from '../../hooks/useGiftCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenRequests} from '../../hooks/useRequests';
import {sizes} from '../../theme/metrics';
import {useAccountDeletion} from './useAccountDeletion';

const skeleton = <BlockSkeleton height={sizes.touchTarget} />;

export function DeleteAccountRow() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useAccountDeletion();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        leading={<Icon name="account-remove-outline" color="danger" />}
        title={t('profile.deletion.action')}
        titleColor="danger"
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible || deletion.isPending}
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.keep')}
        isBusy={deletion.isPending}
        disabledReason={isOnline ? undefined : t('profile.deletion.offline')}
        onConfirm={deletion.run}
        onClose={() => setIsSheetVisible(false)}
      >
        <OpenRequestWarning />
        <GiftCardWarning />
      </ConfirmSheet>
    </>
  );
}

function OpenRequestWarning() {
  const {t} = useTranslation();
  const requestsQuery = useOpenRequests();
  return (
    <QueryView query={requestsQuery} skeleton={skeleton} isInline>
      {requests =>
        requests.length > 0 && (
          <Banner
            variant="warning"
            icon="clipboard-text-outline"
            message={t('profile.deletion.openRequests', {
              count: requests.length,
              references: requests.map(request => request.reference).join(', '),
            })}
          />
        )
      }
    </QueryView>
  );
}

function GiftCardWarning() {
  const {t} = useTranslation();
  const giftCardsQuery = useGiftCards();
  const balance = useGiftCardBalanceText();
  return (
    <QueryView query={giftCardsQuery} skeleton={skeleton} isInline>
      {() =>
        balance !== '' && (
          <Banner
            variant="warning"
            icon="gift-outline"
            message={t('profile.deletion.giftCardBalance', {balance})}
          />
        )
      }
    </QueryView>
  );
}
