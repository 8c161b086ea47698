import type {ServiceType} from '@permea/domain';
import type {IconName} from '../../components/display/Icon';

export const SERVICE_TYPE_ICONS: Record<ServiceType, IconName> = {
  installation: 'package-variant-closed-plus',
  maintenance: 'calendar-sync-outline',
  repair: 'wrench-outline',
  consumable_change: 'air-filter',
  inspection: 'clipboard-search-outline',
};
