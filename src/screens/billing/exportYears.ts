import {getCalendarDate} from '@permea/domain';

type BillHistory = {
  /** `issuedAt` of each loaded bill, newest first. */
  issueTimes: number[];
  isComplete: boolean;
  accountCreatedAt: number;
};

/** Returns the years in `timeZone` that may have bills, newest first. */
export function getExportYears(
  {issueTimes, isComplete, accountCreatedAt}: BillHistory,
  timeZone: string,
): number[] {
  const getYear = (timeMs: number) => Number(getCalendarDate(timeMs, timeZone).slice(0, 4));
  const years = [...new Set(issueTimes.map(getYear))];
  const oldestLoadedYear = years.at(-1);

  if (!isComplete && oldestLoadedYear !== undefined) {
    for (let year = oldestLoadedYear - 1; year >= getYear(accountCreatedAt); year -= 1) {
      years.push(year);
    }
  }
  return years;
}
