import {getCalendarDate, type Notification} from '@permea/domain';

export type GroupedNotification = Notification & {isFirstOfDay: boolean; isLastOfDay: boolean};

/** Marks the boundaries of each calendar day in `timeZone`. `notifications` must be sorted by `sentAt`. */
export function groupByDay(notifications: Notification[], timeZone: string): GroupedNotification[] {
  const dates = notifications.map(({sentAt}) => getCalendarDate(sentAt, timeZone));
  return notifications.map((notification, index) => ({
    ...notification,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
