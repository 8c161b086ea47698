// The 10-year build is 44 kB; the full time zone database is 735 kB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/hi';

function getHindiDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) {
    return 'रात';
  }
  if (hour < 12) {
    return 'सुबह';
  }
  return hour < 16 ? 'दोपहर' : 'शाम';
}

moment.updateLocale('hi', {
  // Keep ASCII digits, which amounts, references and phone numbers also use.
  postformat: (text: string) => text,
  // The stock locale starts the afternoon at 10:00.
  meridiem: getHindiDayPeriod,
});

// Loading a locale makes it the global one.
moment.locale('en');

export {moment};
