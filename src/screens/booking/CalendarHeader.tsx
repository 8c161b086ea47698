import {addToCalendarDate} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {Icon} from '../../components/display/Icon';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {sizes} from '../../theme/metrics';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

/** Each month is the `YYYY-MM-DD` date of its first day. */
type Props = {month: string; minMonth: string; maxMonth: string; onChange: (month: string) => void};

export function CalendarHeader({month, minMonth, maxMonth, onChange}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();

  function addMonths(monthCount: number): void {
    const nextMonth = addToCalendarDate(month, monthCount, 'months');
    onChange(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonth, 'monthYear'));
  }

  return (
    <>
      <View style={styles.row}>
        <MonthButton
          direction="previous"
          isDisabled={month <= minMonth}
          onPress={() => addMonths(-1)}
        />
        <AppText role="heading" variant="strong" align="center" style={styles.cell}>
          {formatDate(month, 'monthYear')}
        </AppText>
        <MonthButton direction="next" isDisabled={month >= maxMonth} onPress={() => addMonths(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            weight={500}
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {t(`booking.calendar.weekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
    </>
  );
}

type MonthButtonProps = {direction: 'previous' | 'next'; isDisabled: boolean; onPress: () => void};

function MonthButton({direction, isDisabled, onPress}: MonthButtonProps) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t(`booking.calendar.${direction}Month`)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={direction === 'next' ? 'chevron-right' : 'chevron-left'}
        size={24}
        color={isDisabled ? 'border' : 'primary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
