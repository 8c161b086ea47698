import {
  countDaysBetween,
  createDateFormatter,
  getCalendarDate,
  type DateStyle,
} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../store/settingsStore';
import {useToday} from './useClock';
import {useTimeZone} from './useProvider';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

type AppDateFormatter = {
  /** `date` is epoch milliseconds or a `YYYY-MM-DD` date. */
  formatDate: (date: number | string, style: DateStyle) => string;
  /** Yesterday, Today or Tomorrow; a date with its year in an earlier year; else `style`. */
  formatRelativeDate: (timeMs: number, style: DateStyle) => string;
  formatTime: (timeMs: number) => string;
  formatTimeRange: (startMs: number, endMs: number) => string;
};

/** Formats in the provider's time zone, and labels a time when the device's zone differs. */
export function useDateFormatter(): AppDateFormatter {
  const {t} = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  const formatter = createDateFormatter(timeZone, useLanguage());

  function appendTimeZone(text: string, timeMs: number): string {
    return formatter.isDeviceTimeZone(timeMs)
      ? text
      : `${text} ${formatter.formatTimeZone(timeMs)}`;
  }

  return {
    formatDate: formatter.formatDate,
    formatRelativeDate(timeMs, style) {
      const date = getCalendarDate(timeMs, timeZone);
      const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      if (relativeDayKey) {
        return t(`common.${relativeDayKey}`);
      }
      const isEarlierYear = date.slice(0, 4) < today.slice(0, 4);
      return formatter.formatDate(timeMs, isEarlierYear ? 'shortDate' : style);
    },
    formatTime: timeMs => appendTimeZone(formatter.formatTime(timeMs), timeMs),
    formatTimeRange: (startMs, endMs) =>
      appendTimeZone(formatter.formatTimeRange(startMs, endMs), startMs),
  };
}
