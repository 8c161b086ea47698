import type {Notification, StatusEvent} from '@permea/domain';
import {getMessages} from '../i18n/getMessages';
import {localizeVisit, type Visit} from '../i18n/localizeVisit';

export function formatStatusNotification(
  visit: Visit,
  event: StatusEvent,
): Pick<Notification, 'id' | 'kind' | 'requestStatus' | 'title' | 'body'> {
  const messages = getMessages(visit.language);
  return {
    id: `${visit.request.id}_${event.id}`,
    kind: 'status',
    requestStatus: event.status,
    title: messages.statusTitles[event.status],
    body: messages.statusBodies[event.status](localizeVisit(visit)),
  };
}
