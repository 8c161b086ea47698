import type {RequestStatus} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {Chip, type StatusStyle} from './Chip';

export const REQUEST_STATUS_STYLES: Record<RequestStatus, StatusStyle> = {
  requested: {icon: 'clock-outline', variant: 'warning'},
  confirmed: {icon: 'calendar-check-outline', variant: 'info'},
  assigned: {icon: 'account-hard-hat-outline', variant: 'accent'},
  in_progress: {icon: 'progress-wrench', variant: 'active'},
  completed: {icon: 'check-circle-outline', variant: 'success'},
  cancelled: {icon: 'close-circle-outline', variant: 'neutral'},
};

type Props = {status: RequestStatus};

export function RequestStatusChip({status}: Props) {
  const {t} = useTranslation();
  return <Chip {...REQUEST_STATUS_STYLES[status]} label={t(`common.requestStatuses.${status}`)} />;
}
