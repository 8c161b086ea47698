import {formatLocality, type ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {AssetTile} from '../../components/display/AssetTile';
import {ListCard} from '../../components/display/Card';
import {Chip} from '../../components/display/Chip';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useRequestAsset} from '../../hooks/useRequests';
import {joinDetails} from '../../utils/text';

type Props = {request: ServiceRequest};

export function RequestSummary({request}: Props) {
  const {t} = useTranslation();
  const {description, address, contactPhone} = request;
  return (
    <ListCard>
      <AssetRow request={request} />
      {!!description && (
        <ListRow
          leading={<IconTile icon="text-box-outline" />}
          title={t('requests.detail.description')}
          subtitle={description}
        />
      )}
      <ListRow
        leading={<IconTile icon="map-marker-outline" />}
        title={address.line}
        subtitle={joinDetails(formatLocality(address), contactPhone)}
      />
    </ListCard>
  );
}

function AssetRow({request}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const asset = useRequestAsset(request);
  const rowProps = {
    leading: <AssetTile type={asset.type} />,
    title: asset.nickname,
    subtitle: t(`common.serviceTypes.${request.serviceType}`),
  };
  return asset.isDeleted ? (
    <ListRow
      {...rowProps}
      trailing={
        <Chip
          icon="trash-can-outline"
          variant="neutral"
          label={t('requests.detail.assetDeleted')}
        />
      }
    />
  ) : (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate('AssetDetail', {assetId: request.assetId})}
    />
  );
}
