import type {Notification} from '@permea/domain';
import type {StatusStyle} from './Chip';
import {REQUEST_STATUS_STYLES} from './RequestStatusChip';

export const NOTIFICATION_KIND_STYLES: Record<Notification['kind'], StatusStyle> = {
  status: {icon: 'timeline-check-outline', variant: 'accent'},
  reminder: {icon: 'bell-ring-outline', variant: 'warning'},
};

export function getNotificationStyle({kind, requestStatus}: Notification): StatusStyle {
  return requestStatus ? REQUEST_STATUS_STYLES[requestStatus] : NOTIFICATION_KIND_STYLES[kind];
}
