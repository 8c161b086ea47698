import {getCalendarDate, type Slot} from '@permea/domain';
import {useMemo, useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {SectionHeader} from '../../components/display/SectionHeader';
import {QueryView} from '../../components/feedback/QueryView';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useNow} from '../../hooks/useClock';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useTimeZone} from '../../hooks/useProvider';
import {spacing} from '../../theme/metrics';
import {NoSlotsView} from './NoSlotsView';
import {groupSlotsByBookableDate} from './slotAvailability';
import {SlotCalendar} from './SlotCalendar';
import {SlotOption} from './SlotOption';
import {SlotPickerSkeleton} from './SlotPickerSkeleton';
import {useSlots} from './useSlots';

type Props = {
  /** Scrolls with the calendar, above it. */
  header: ReactNode;
  selectedSlot: Slot | undefined;
  /** The slot of the request that is being rescheduled. */
  currentSlotId?: string;
  /** Receives `undefined` when a change of date clears the selection. */
  onSelect: (slotId: string | undefined) => void;
};

export function SlotPicker({header, selectedSlot, currentSlotId, onSelect}: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const timesOffsetRef = useRef(0);
  const {formatDate} = useDateFormatter();
  const timeZone = useTimeZone();
  const nowMs = useNow();
  const slotsQuery = useSlots();
  const [pressedDate, setPressedDate] = useState<string>();

  const slotsByDate = useMemo(
    () => groupSlotsByBookableDate(slotsQuery.data ?? [], timeZone, nowMs),
    [slotsQuery.data, timeZone, nowMs],
  );
  const bookableDates = [...slotsByDate.keys()];
  const preferredDate = selectedSlot ? getCalendarDate(selectedSlot.start, timeZone) : pressedDate;
  const selectedDate = bookableDates.find(date => date === preferredDate) ?? bookableDates[0];

  function selectDate(date: string): void {
    setPressedDate(date);
    if (date !== preferredDate) {
      onSelect(undefined);
    }
    // On a short screen the times are below the viewport.
    scrollViewRef.current?.scrollTo({y: timesOffsetRef.current});
  }

  function renderCalendarAndTimes(date: string): ReactNode {
    return (
      <>
        <SlotCalendar bookableDates={bookableDates} selectedDate={date} onSelect={selectDate} />
        <View
          style={styles.times}
          onLayout={event => {
            timesOffsetRef.current = event.nativeEvent.layout.y;
          }}
        >
          <SectionHeader title={formatDate(date, 'longWeekday')} />
          <View role="radiogroup" style={styles.options}>
            {slotsByDate.get(date)?.map(slot => (
              <SlotOption
                key={slot.id}
                slot={slot}
                isSelected={slot.id === selectedSlot?.id}
                isCurrent={slot.id === currentSlotId}
                onPress={() => onSelect(slot.id)}
              />
            ))}
          </View>
        </View>
      </>
    );
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      {header}
      <QueryView query={slotsQuery} skeleton={<SlotPickerSkeleton />} isInline>
        {() =>
          selectedDate === undefined ? <NoSlotsView /> : renderCalendarAndTimes(selectedDate)
        }
      </QueryView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  times: {gap: spacing.md},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
