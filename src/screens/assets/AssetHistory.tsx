import type {ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {RequestStatusChip} from '../../components/display/RequestStatusChip';
import {SectionHeader} from '../../components/display/SectionHeader';
import {PaginationFooter} from '../../components/feedback/PaginationFooter';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useAssetOpenRequest, useClosedRequests} from '../../hooks/useRequests';
import {joinDetails} from '../../utils/text';

type Props = {assetId: string};

export function AssetHistory({assetId}: Props) {
  const {t} = useTranslation();
  const openRequest = useAssetOpenRequest(assetId);
  const historyQuery = useClosedRequests(assetId);

  return (
    <>
      <SectionHeader title={t('assets.history.title')} />
      <QueryView
        query={historyQuery}
        isInline
        skeleton={<ListCardSkeleton rowCount={2} tileSize={0} />}
      >
        {closedRequests => (
          <>
            <ListCard>
              {openRequest && <HistoryRow request={openRequest} />}
              {closedRequests.map(request => (
                <HistoryRow key={request.id} request={request} />
              ))}
              {!openRequest && closedRequests.length === 0 && (
                <ListRow
                  leading={<IconTile icon="history" variant="neutral" />}
                  title={t('assets.history.emptyTitle')}
                  subtitle={t('assets.history.emptyMessage')}
                />
              )}
            </ListCard>
            <PaginationFooter pagination={historyQuery.pagination} />
          </>
        )}
      </QueryView>
    </>
  );
}

function HistoryRow({request}: {request: ServiceRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormatter();
  return (
    <ListRow
      title={t(`common.serviceTypes.${request.serviceType}`)}
      subtitle={joinDetails(request.reference, formatDate(request.slotStart, 'shortDate'))}
      trailing={<RequestStatusChip status={request.status} />}
      onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}
    />
  );
}
