import {calculateBillTotals, type Bill} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAsset} from '../../hooks/useAssets';
import {useBillSubject} from '../../hooks/useBills';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';
import type {DueAsset} from '../../hooks/useServiceSchedule';
import {useStartBooking} from '../../hooks/useStartBooking';
import type {BookingDraft} from '../../store/bookingDraft';
import {joinDetails} from '../../utils/text';

export function BookingDraftRow({draft}: {draft: BookingDraft}) {
  const {t} = useTranslation();
  const {resumeBooking} = useStartBooking();
  const asset = useAsset(draft.assetId).data;
  return (
    <ListRow
      leading={<IconTile icon="calendar-edit" />}
      title={t('home.attention.finishBooking')}
      subtitle={joinDetails(
        asset?.nickname,
        draft.serviceType && t(`common.serviceTypes.${draft.serviceType}`),
      )}
      onPress={resumeBooking}
    />
  );
}

export function UnpaidBillRow({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {nickname, reference} = useBillSubject(bill);
  const formatAmount = useMoneyFormatter(bill.currency);
  const amount = formatAmount(calculateBillTotals(bill).total);
  return (
    <ListRow
      leading={<IconTile icon="receipt-text-outline" variant="warning" />}
      title={t('home.attention.amountToPay', {amount})}
      subtitle={joinDetails(nickname, reference)}
      onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
    />
  );
}

export function DueAssetRow({asset, schedule: {status, daysUntilDue}}: DueAsset) {
  const {t} = useTranslation();
  const {startQuickBooking} = useStartBooking();
  const isOnline = useIsOnline();
  const isOverdue = status === 'overdue';
  const dueText = daysUntilDue === 0 ? t('home.today') : t('home.inDays', {count: daysUntilDue});
  return (
    <ListRow
      leading={<IconTile icon="wrench-clock-outline" variant={isOverdue ? 'danger' : 'warning'} />}
      title={t(isOverdue ? 'home.attention.serviceOverdue' : 'home.attention.serviceDue')}
      subtitle={joinDetails(
        asset.nickname,
        isOverdue ? t('home.attention.overdueDays', {count: -daysUntilDue}) : dueText,
      )}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={t('home.attention.book')}
          accessibilityLabel={t('home.attention.bookAsset', {nickname: asset.nickname})}
          isDisabled={!isOnline || !asset.isSynced}
          onPress={() => startQuickBooking(asset.id, 'maintenance')}
        />
      }
    />
  );
}
