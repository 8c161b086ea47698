import type {Language} from '../documents/user';
import {moment} from '../moment';

const DATE_PATTERNS = {
  /** 12 Jan */
  dayMonth: 'D MMM',
  /** 12 Jan 2027 */
  shortDate: 'D MMM YYYY',
  /** 12 January 2027 */
  longDate: 'D MMMM YYYY',
  /** Tue, 12 Jan */
  shortWeekday: 'ddd, D MMM',
  /** Tue, 12 January */
  mediumWeekday: 'ddd, D MMMM',
  /** Tuesday, 12 January */
  longWeekday: 'dddd, D MMMM',
  /** January 2027 */
  monthYear: 'MMMM YYYY',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

// `rangeStart` and `rangeEnd` apply when both ends of a range share a day period.
const TIME_PATTERNS: Record<Language, {time: string; rangeStart: string; rangeEnd: string}> = {
  en: {time: 'h:mm A', rangeStart: 'h:mm', rangeEnd: 'h:mm A'},
  hi: {time: 'A h:mm', rangeStart: 'A h:mm', rangeEnd: 'h:mm'},
};

export type DateFormatter = {
  /** `date` is epoch milliseconds or a `YYYY-MM-DD` date. */
  formatDate: (date: number | string, style: DateStyle) => string;
  /** 6:24 PM */
  formatTime: (timeMs: number) => string;
  /** 8:00 – 10:00 AM, or 10:00 AM – 12:00 PM */
  formatTimeRange: (startMs: number, endMs: number) => string;
  /** CST, or GMT+04:00 for a zone without an abbreviation */
  formatTimeZone: (timeMs: number) => string;
  /** Whether the device's UTC offset at `timeMs` equals that of the formatter's zone. */
  isDeviceTimeZone: (timeMs: number) => boolean;
};

export function createDateFormatter(timeZone: string, language: Language): DateFormatter {
  const timePatterns = TIME_PATTERNS[language];
  const toMoment = (date: number | string) => moment.tz(date, timeZone).locale(language);

  return {
    formatDate: (date, style) => toMoment(date).format(DATE_PATTERNS[style]),
    formatTime: timeMs => toMoment(timeMs).format(timePatterns.time),
    formatTimeRange(startMs, endMs) {
      const start = toMoment(startMs);
      const end = toMoment(endMs);
      return start.format('A') === end.format('A')
        ? `${start.format(timePatterns.rangeStart)} – ${end.format(timePatterns.rangeEnd)}`
        : `${start.format(timePatterns.time)} – ${end.format(timePatterns.time)}`;
    },
    formatTimeZone(timeMs) {
      const time = toMoment(timeMs);
      return time.format(/^[+-]/.test(time.zoneAbbr()) ? '[GMT]Z' : 'z');
    },
    isDeviceTimeZone: timeMs => toMoment(timeMs).utcOffset() === moment(timeMs).utcOffset(),
  };
}
