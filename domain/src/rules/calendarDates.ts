import {moment} from '../moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Returns the `YYYY-MM-DD` date on which `timeMs` falls in `timeZone`. */
export function getCalendarDate(timeMs: number, timeZone: string): string {
  return moment.tz(timeMs, timeZone).format(CALENDAR_DATE_FORMAT);
}

/** Returns the epoch milliseconds of a `YYYY-MM-DD` date and an `HH:mm` time in `timeZone`. */
export function getZonedTime(date: string, time: string, timeZone: string): number {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function addToCalendarDate(date: string, amount: number, unit: 'days' | 'months'): string {
  return moment.utc(date).add(amount, unit).format(CALENDAR_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}
