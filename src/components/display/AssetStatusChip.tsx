import {useTranslation} from 'react-i18next';
import {useAssetOpenRequest} from '../../hooks/useRequests';
import {useServiceSchedule} from '../../hooks/useServiceSchedule';
import type {LocalAsset} from '../../store/localAssets';
import type {ColorName} from '../../theme/colors';
import {Chip, type StatusStyle} from './Chip';

const ASSET_STATUS_STYLES = {
  not_synced: {icon: 'cloud-sync-outline', variant: 'neutral'},
  booked: {icon: 'calendar-check-outline', variant: 'info'},
  due_soon: {icon: 'clock-outline', variant: 'warning'},
  overdue: {icon: 'alert-circle-outline', variant: 'danger'},
} satisfies Record<string, StatusStyle>;

function useAssetStatus(asset: LocalAsset): keyof typeof ASSET_STATUS_STYLES | 'not_due' {
  const openRequest = useAssetOpenRequest(asset.id);
  const schedule = useServiceSchedule(asset);
  if (!asset.isSynced) {
    return 'not_synced';
  }
  return openRequest ? 'booked' : (schedule?.status ?? 'not_due');
}

type Props = {asset: LocalAsset; fill?: ColorName};

export function AssetStatusChip({asset, fill}: Props) {
  const {t} = useTranslation();
  const status = useAssetStatus(asset);
  return (
    status !== 'not_due' && (
      <Chip {...ASSET_STATUS_STYLES[status]} fill={fill} label={t(`assets.statuses.${status}`)} />
    )
  );
}
