import {isSlotBookable} from '@permea/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useBookingNavigation} from '../../hooks/useBookingNavigation';
import {selectBookingSlot, useBookingDraft} from '../../store/bookingDraft';
import {useSlots} from './useSlots';

/** Gives a quick booking the earliest slot. Any other draft without a slot returns to step 3. */
export function useEarliestSlotDefault(): void {
  const {slotId, isEarliestSlotRequested} = useBookingDraft() ?? {};
  const slots = useSlots().data;
  const isFocused = useIsFocused();
  const returnToStep = useEffectEvent(useBookingNavigation().returnToStep);

  useEffect(() => {
    if (!isFocused || slots === undefined || slotId !== undefined) {
      return;
    }
    const earliestSlot = slots.find(slot => isSlotBookable(slot, Date.now()));
    if (isEarliestSlotRequested && earliestSlot) {
      selectBookingSlot(earliestSlot.id);
    } else {
      returnToStep('BookingSlot');
    }
  }, [isFocused, slots, slotId, isEarliestSlotRequested]);
}
