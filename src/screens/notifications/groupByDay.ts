import {getCalendarDate, type Notification} from '@permea/domain';

export type NotificationDay = {
  /** The `YYYY-MM-DD` date. */
  id: string;
  /** An instant within the day, in epoch milliseconds. */
  timeMs: number;
  notifications: Notification[];
};

/** Groups by calendar day in `timeZone`, keeping the order of `notifications`. */
export function groupByDay(notifications: Notification[], timeZone: string): NotificationDay[] {
  const days = new Map<string, NotificationDay>();
  for (const notification of notifications) {
    const date = getCalendarDate(notification.sentAt, timeZone);
    const day = days.get(date) ?? {id: date, timeMs: notification.sentAt, notifications: []};
    day.notifications.push(notification);
    days.set(date, day);
  }
  return [...days.values()];
}
