import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/feedback/Banner';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBooking} from './useBooking';

/** States why the selected asset cannot be booked. */
export function AssetNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {draft, asset, conflictingRequest} = useBooking();

  if (conflictingRequest) {
    const openRequest = () =>
      navigation.navigate('RequestDetail', {requestId: conflictingRequest.id});
    return (
      <Banner
        variant="warning"
        icon="calendar-alert-outline"
        message={t('errors.asset_has_open_request')}
        actions={[{label: t('common.viewRequest'), onPress: openRequest}]}
      />
    );
  }
  if (asset === null && draft.assetId !== undefined) {
    return <Banner variant="warning" icon="alert-outline" message={t('booking.asset.deleted')} />;
  }
  if (asset?.isSynced === false) {
    return (
      <Banner variant="neutral" icon="cloud-sync-outline" message={t('assets.bookAfterSync')} />
    );
  }
  return null;
}
