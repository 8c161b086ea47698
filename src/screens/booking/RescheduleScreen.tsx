import {isModifiableStatus, type ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {AssetTile} from '../../components/display/AssetTile';
import {ListCard} from '../../components/display/Card';
import {ListRow} from '../../components/display/ListRow';
import {ActionHint} from '../../components/feedback/ActionHint';
import {EmptyView} from '../../components/feedback/EmptyView';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useRequest, useRequestAsset} from '../../hooks/useRequests';
import type {ScreenProps} from '../../navigation/routes';
import {SlotIssueBanner} from './SlotIssueBanner';
import {SlotPicker} from './SlotPicker';
import {StepFooter} from './StepFooter';
import {useReschedule} from './useReschedule';

export function RescheduleScreen({route}: ScreenProps<'Reschedule'>) {
  const {t} = useTranslation();
  const requestQuery = useRequest(route.params.requestId);
  return (
    <Screen header={<ScreenHeader title={t('booking.reschedule.title')} />}>
      <QueryView query={requestQuery} skeleton={<ListCardSkeleton rowCount={1} />}>
        {request =>
          isModifiableStatus(request.status) ? (
            <RescheduleForm request={request} />
          ) : (
            <NotModifiableView />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RescheduleForm({request}: {request: ServiceRequest}) {
  const {t} = useTranslation();
  const {currentSlotId, selectedSlot, slotIssue, selectSlot, submission} = useReschedule(request);
  const hasBookableSlot = selectedSlot !== undefined && slotIssue === undefined;
  return (
    <>
      <SlotPicker
        header={<CurrentVisitCard request={request} />}
        selectedSlot={selectedSlot}
        currentSlotId={currentSlotId}
        onSelect={selectSlot}
      />
      <StepFooter
        label={t('booking.reschedule.submit')}
        offlineHint={t('booking.reschedule.offline')}
        isDisabled={!hasBookableSlot}
        isBusy={submission.isPending}
        onPress={() => hasBookableSlot && submission.run(selectedSlot)}
      >
        {slotIssue && <SlotIssueBanner issue={slotIssue} />}
        {hasBookableSlot && request.status !== 'requested' && (
          <ActionHint message={t('booking.reschedule.note')} />
        )}
      </StepFooter>
    </>
  );
}

function CurrentVisitCard({request}: {request: ServiceRequest}) {
  const {t} = useTranslation();
  const {formatDate, formatTimeRange} = useDateFormatter();
  const asset = useRequestAsset(request);
  return (
    <ListCard>
      <ListRow
        leading={<AssetTile type={asset.type} />}
        title={asset.nickname}
        subtitle={t('booking.reschedule.currentTime', {
          date: formatDate(request.slotStart, 'shortWeekday'),
          time: formatTimeRange(request.slotStart, request.slotEnd),
        })}
      />
    </ListCard>
  );
}

function NotModifiableView() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyView
        artwork="error"
        title={t('booking.reschedule.closedTitle')}
        message={t('errors.request_not_modifiable')}
      >
        <Button variant="secondary" label={t('common.viewRequest')} onPress={navigation.goBack} />
      </EmptyView>
    </ScreenScrollView>
  );
}
