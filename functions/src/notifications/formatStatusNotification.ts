import type {Notification, StatusEvent} from '@permea/domain';
import {getMessages} from '../i18n/getMessages';
import {localizeVisit, type Visit} from '../i18n/localizeVisit';

/** An event that a reschedule has superseded says nothing about the request's current time. */
export function formatStatusNotification(
  visit: Visit,
  event: StatusEvent,
  {isSuperseded}: {isSuperseded: boolean},
): Pick<Notification, 'id' | 'kind' | 'requestStatus' | 'title' | 'body'> {
  const messages = getMessages(visit.language);
  const formatBody = isSuperseded
    ? messages.formatSupersededBody
    : messages.statusBodies[event.status];
  return {
    id: `${visit.request.id}_${event.id}`,
    kind: 'status',
    requestStatus: event.status,
    title: messages.statusTitles[event.status],
    body: formatBody(localizeVisit(visit)),
  };
}
