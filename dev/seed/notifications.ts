import {DAY_MS, type Notification, type ServiceRequest, type StatusEvent} from '@permea/domain';
import type {Visit} from '../../functions/src/i18n/localizeVisit';
import {formatStatusNotification} from '../../functions/src/notifications/formatStatusNotification';
import {
  FINAL_REMINDER_OFFSET_MS,
  formatReminder,
  getDueReminderId,
} from '../../functions/src/notifications/reminders';
import {PROVIDER} from './provider';
import type {RequestHistory} from './requests';

const MAX_AGE_MS = 7 * DAY_MS;
const UNREAD_COUNT = 2;

function createVisit(request: ServiceRequest, nowMs: number): Visit {
  return {request, asset: undefined, language: 'en', timeZone: PROVIDER.timeZone, nowMs};
}

function createStatusNotification(
  request: ServiceRequest,
  event: StatusEvent,
): Omit<Notification, 'read'> {
  return {
    ...formatStatusNotification(createVisit(request, event.at), event, {isSuperseded: false}),
    userId: request.userId,
    requestId: request.id,
    sentAt: event.at,
  };
}

function createFinalReminder(request: ServiceRequest): Omit<Notification, 'read'> {
  const sentAt = request.slotStart - FINAL_REMINDER_OFFSET_MS;
  return {
    ...formatReminder(createVisit(request, sentAt)),
    id: getDueReminderId(request, sentAt),
    userId: request.userId,
    requestId: request.id,
    kind: 'reminder',
    sentAt,
  };
}

/** Returns the last week's notifications, with the text and ids that the functions use. */
export function createNotifications(histories: RequestHistory[], nowMs: number): Notification[] {
  return histories
    .flatMap(({request, events}) => [
      createFinalReminder(request),
      ...events
        .filter(event => event.by === 'service_team')
        .map(event => createStatusNotification(request, event)),
    ])
    .filter(({sentAt}) => sentAt <= nowMs && sentAt > nowMs - MAX_AGE_MS)
    .sort((first, second) => second.sentAt - first.sentAt)
    .map((notification, index) => ({...notification, read: index >= UNREAD_COUNT}));
}
