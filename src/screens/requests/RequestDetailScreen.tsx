import {useTranslation} from 'react-i18next';
import {RequestStatusChip} from '../../components/display/RequestStatusChip';
import {QueryView} from '../../components/feedback/QueryView';
import {BlockSkeleton, ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useRequest} from '../../hooks/useRequests';
import type {ScreenProps} from '../../navigation/routes';
import {BookingConfirmation} from './BookingConfirmation';
import {MissedVisitCard} from './MissedVisitCard';
import {PushPermissionSheet} from './PushPermissionSheet';
import {RequestActions} from './RequestActions';
import {RequestBills} from './RequestBills';
import {RequestStatusCard} from './RequestStatusCard';
import {RequestSummary} from './RequestSummary';
import {RequestTimeline} from './RequestTimeline';

const skeleton = (
  <>
    <BlockSkeleton height={168} />
    <ListCardSkeleton rowCount={3} tileSize={24} />
    <ListCardSkeleton rowCount={2} />
  </>
);

export function RequestDetailScreen({route}: ScreenProps<'RequestDetail'>) {
  const {t} = useTranslation();
  const {requestId, isJustBooked = false} = route.params;
  const requestQuery = useRequest(requestId);

  const header = (
    <ScreenHeader
      title={requestQuery.data?.reference ?? t('requests.detail.title')}
      trailing={requestQuery.data && <RequestStatusChip status={requestQuery.data.status} />}
    />
  );

  return (
    // A link changes `requestId` in place. The key closes the previous request's cancel sheet.
    <Screen key={requestId} header={header} savedAt={requestQuery.savedAt}>
      <QueryView query={requestQuery} skeleton={skeleton}>
        {request => (
          <>
            <ScreenScrollView>
              {isJustBooked && request.status === 'requested' && <BookingConfirmation />}
              <RequestStatusCard request={request} />
              <MissedVisitCard request={request} />
              <RequestBills request={request} />
              <RequestTimeline request={request} />
              <RequestSummary request={request} />
            </ScreenScrollView>
            <RequestActions request={request} />
            {isJustBooked && <PushPermissionSheet />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
