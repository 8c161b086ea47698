import {
  addToCalendarDate,
  countDaysBetween,
  getCalendarDate,
  getZonedTime,
  isTimeZone,
} from '@permea/domain';

describe('isTimeZone', () => {
  it.each(['America/Chicago', 'Asia/Kolkata', 'Asia/Calcutta', 'UTC'])('accepts %s', name => {
    expect(isTimeZone(name)).toBe(true);
  });

  it.each(['', 'Chicago', '+05:30'])('rejects %j', name => {
    expect(isTimeZone(name)).toBe(false);
  });
});

describe('getCalendarDate', () => {
  it.each([
    ['2027-02-11T01:00:00Z', 'America/Los_Angeles', '2027-02-10'],
    ['2027-02-10T18:29:59.999Z', 'Asia/Kolkata', '2027-02-10'],
    ['2027-02-10T18:30:00Z', 'Asia/Kolkata', '2027-02-11'],
  ])('converts %s in %s to %s', (time, timeZone, expectedDate) => {
    expect(getCalendarDate(Date.parse(time), timeZone)).toBe(expectedDate);
  });
});

describe('getZonedTime', () => {
  // Daylight saving time starts in New York on 14 March 2027.
  it.each([
    ['2027-03-13', '09:00', 'America/New_York', '2027-03-13T14:00:00Z'],
    ['2027-03-14', '09:00', 'America/New_York', '2027-03-14T13:00:00Z'],
    ['2027-02-10', '17:00', 'America/Los_Angeles', '2027-02-11T01:00:00Z'],
    ['2027-01-01', '00:00', 'Asia/Kolkata', '2026-12-31T18:30:00Z'],
  ])('converts %s %s in %s to %s', (date, time, timeZone, expectedTime) => {
    expect(getZonedTime(date, time, timeZone)).toBe(Date.parse(expectedTime));
  });
});

describe('addToCalendarDate', () => {
  it.each([
    ['2026-12-31', 1, 'days', '2027-01-01'],
    ['2028-03-01', -1, 'days', '2028-02-29'],
    ['2026-08-31', 6, 'months', '2027-02-28'],
    ['2028-02-29', 12, 'months', '2029-02-28'],
  ])('moves %s by %d %s to %s', (date, amount, unit, expectedDate) => {
    expect(addToCalendarDate(date, amount, unit)).toBe(expectedDate);
  });
});

describe('countDaysBetween', () => {
  it.each([
    ['2027-01-09', '2027-01-09', 0],
    ['2027-03-13', '2027-03-15', 2],
    ['2027-01-09', '2026-12-28', -12],
  ])('counts %s to %s as %d', (startDate, endDate, expectedCount) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expectedCount);
  });
});
