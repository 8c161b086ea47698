import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {Card} from '../../components/display/Card';
import {spacing} from '../../theme/metrics';
import {CalendarDay} from './CalendarDay';
import {CalendarHeader} from './CalendarHeader';

const MONDAY = 1;

// The library caches its styles, so they hold no colour of the app's theme.
const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

// `CalendarHeader` is outside the grid, so that its buttons keep their focus when the grid remounts.
function EmptyHeader() {
  return null;
}

type Props = {
  /** `YYYY-MM-DD` dates, earliest first. */
  bookableDates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
};

export function SlotCalendar({bookableDates, selectedDate, onSelect}: Props) {
  const [month, setMonth] = useState(getMonthStart(selectedDate));
  const markedDates = Object.fromEntries(
    bookableDates.map(date => [date, {selected: date === selectedDate}]),
  );

  return (
    <Card style={styles.card}>
      <CalendarHeader
        month={month}
        minMonth={getMonthStart(bookableDates[0] ?? selectedDate)}
        maxMonth={getMonthStart(bookableDates.at(-1) ?? selectedDate)}
        onChange={setMonth}
      />
      <Calendar
        key={month}
        current={month}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        markedDates={markedDates}
        onDayPress={day => onSelect(day.dateString)}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: spacing.sm, paddingBottom: spacing.md},
  grid: {paddingLeft: 0, paddingRight: 0, paddingTop: spacing.xs},
});
