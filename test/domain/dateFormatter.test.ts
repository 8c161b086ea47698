import {createDateFormatter, DAY_MS} from '@permea/domain';

const englishFormatter = createDateFormatter('America/Chicago', 'en');
const hindiFormatter = createDateFormatter('America/Chicago', 'hi');

function parseChicagoTime(time) {
  return Date.parse(`2027-01-12T${time}:00-06:00`);
}

describe('formatDate', () => {
  it.each([
    ['dayMonth', '12 Jan'],
    ['shortDate', '12 Jan 2027'],
    ['longDate', '12 January 2027'],
    ['shortWeekday', 'Tue, 12 Jan'],
    ['mediumWeekday', 'Tue, 12 January'],
    ['longWeekday', 'Tuesday, 12 January'],
    ['monthYear', 'January 2027'],
  ])('formats style %s as %s', (style, expected) => {
    expect(englishFormatter.formatDate(parseChicagoTime('23:30'), style)).toBe(expected);
  });

  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
    'does not shift a calendar date in %s',
    timeZone => {
      expect(createDateFormatter(timeZone, 'en').formatDate('2027-02-10', 'dayMonth')).toBe(
        '10 Feb',
      );
    },
  );

  it('uses Hindi names with ASCII digits', () => {
    expect(hindiFormatter.formatDate('2027-01-12', 'longWeekday')).toBe('मंगलवार, 12 जनवरी');
  });
});

describe('formatTime', () => {
  it.each([
    ['00:00', '12:00 AM'],
    ['12:00', '12:00 PM'],
    ['18:24', '6:24 PM'],
  ])('formats %s in English as %s', (time, expected) => {
    expect(englishFormatter.formatTime(parseChicagoTime(time))).toBe(expected);
  });

  it.each([
    ['03:59', 'रात 3:59'],
    ['04:00', 'सुबह 4:00'],
    ['11:59', 'सुबह 11:59'],
    ['12:00', 'दोपहर 12:00'],
    ['16:00', 'शाम 4:00'],
    ['20:00', 'रात 8:00'],
  ])('formats %s in Hindi as %s', (time, expected) => {
    expect(hindiFormatter.formatTime(parseChicagoTime(time))).toBe(expected);
  });

  it('applies the offset on each side of a daylight saving transition', () => {
    const {formatTime} = createDateFormatter('America/New_York', 'en');
    const slotStart = Date.parse('2027-03-14T13:00:00Z');

    expect([slotStart - DAY_MS, slotStart].map(formatTime)).toEqual(['8:00 AM', '9:00 AM']);
  });
});

describe('formatTimeRange', () => {
  it.each([
    ['08:00', '10:00', 'en', '8:00 – 10:00 AM'],
    ['10:00', '12:00', 'en', '10:00 AM – 12:00 PM'],
    ['08:00', '10:00', 'hi', 'सुबह 8:00 – 10:00'],
    ['15:00', '17:00', 'hi', 'दोपहर 3:00 – शाम 5:00'],
  ])('formats %s to %s in %s as %s', (start, end, language, expected) => {
    const {formatTimeRange} = createDateFormatter('America/Chicago', language);

    expect(formatTimeRange(parseChicagoTime(start), parseChicagoTime(end))).toBe(expected);
  });
});

describe('formatTimeZone', () => {
  it.each([
    ['America/Chicago', '2027-01-12', 'CST'],
    ['America/Chicago', '2027-07-12', 'CDT'],
    ['Asia/Dubai', '2027-01-12', 'GMT+04:00'],
    ['America/Sao_Paulo', '2027-01-12', 'GMT-03:00'],
  ])('formats %s on %s as %s', (timeZone, date, expected) => {
    expect(createDateFormatter(timeZone, 'en').formatTimeZone(Date.parse(date))).toBe(expected);
  });
});

describe('isDeviceTimeZone', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [360, true],
    [300, false],
  ])('on a device %d minutes behind UTC returns %s', (offsetMinutes, expected) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

    expect(englishFormatter.isDeviceTimeZone(parseChicagoTime('10:00'))).toBe(expected);
  });
});
