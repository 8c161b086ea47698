import type {ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/controls/TextButton';
import {AssetTile} from '../../components/display/AssetTile';
import {ListCard} from '../../components/display/Card';
import {ListRow} from '../../components/display/ListRow';
import {RequestStatusChip} from '../../components/display/RequestStatusChip';
import {SectionHeader} from '../../components/display/SectionHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useRequestAsset} from '../../hooks/useRequests';
import {joinDetails} from '../../utils/text';

const MAX_ROW_COUNT = 4;

type Props = {openRequests: ServiceRequest[]};

export function OpenRequestSection({openRequests}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title={t('home.openRequests')}
        trailing={
          <TextButton
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Requests'})}
          />
        }
      />
      <ListCard>
        {openRequests.slice(0, MAX_ROW_COUNT).map(request => (
          <OpenRequestRow key={request.id} request={request} />
        ))}
      </ListCard>
    </>
  );
}

function OpenRequestRow({request}: {request: ServiceRequest}) {
  const navigation = useAppNavigation();
  const {formatRelativeDate} = useDateFormatter();
  const asset = useRequestAsset(request);
  return (
    <ListRow
      leading={<AssetTile type={asset.type} />}
      title={asset.nickname}
      subtitle={joinDetails(
        request.reference,
        formatRelativeDate(request.slotStart, 'shortWeekday'),
      )}
      trailing={<RequestStatusChip status={request.status} />}
      onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}
    />
  );
}
