import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {radius, sizes} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';

const DAY_COLORS = {
  selected: {fill: 'primary', text: 'onPrimary'},
  bookable: {fill: 'primaryContainer', text: 'primary'},
  unavailable: {fill: 'surface', text: 'inputBorder'},
} as const;

/** The props that react-native-calendars passes. Only a bookable day has a `marking`. */
type Props = {date?: DateData; marking?: {selected?: boolean}; onPress?: (date: DateData) => void};

export function CalendarDay({date, marking, onPress}: Props) {
  const {colors} = useTheme();
  const {formatDate} = useDateFormatter();
  if (date === undefined) {
    return null;
  }
  const isSelected = marking?.selected ?? false;
  const availability = marking ? 'bookable' : 'unavailable';
  const {fill, text} = DAY_COLORS[isSelected ? 'selected' : availability];

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date.dateString, 'longWeekday')}
      aria-checked={isSelected}
      disabled={!marking}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View style={[styles.circle, {backgroundColor: colors[fill]}]}>
        <AppText
          weight={marking ? 600 : 400}
          color={text}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  circle: {
    width: '94%',
    maxWidth: 40,
    aspectRatio: 1,
    maxHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
