import {
  getCalendarDate,
  hasCapacity,
  isInBookingWindow,
  isSlotBookable,
  MAX_LEAD_TIME_MS,
  type Slot,
} from '@permea/domain';
import type {SlotErrorCode} from '../../store/bookingDraft';

export type SlotIssue = SlotErrorCode | 'slot_missing';

/** Groups `slots` by their date in `timeZone`, and keeps the dates that have a bookable slot. */
export function groupSlotsByBookableDate(
  slots: Slot[],
  timeZone: string,
  nowMs: number,
): Map<string, Slot[]> {
  const slotsByDate = new Map<string, Slot[]>();
  for (const slot of slots.filter(({start}) => start - nowMs <= MAX_LEAD_TIME_MS)) {
    const date = getCalendarDate(slot.start, timeZone);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return new Map(
    [...slotsByDate].filter(([, dateSlots]) => dateSlots.some(slot => isSlotBookable(slot, nowMs))),
  );
}

export function getSlotErrorCode(slot: Slot, nowMs: number): SlotErrorCode | undefined {
  if (!isInBookingWindow(slot.start, nowMs)) {
    return 'slot_out_of_range';
  }
  return hasCapacity(slot) ? undefined : 'slot_full';
}

type SlotSelection = {
  slotId?: string;
  /** Why the server rejected `slotId`. */
  slotErrorCode?: SlotErrorCode;
  /** Whether a call that reserves the slot may have committed. */
  isSubmitted?: boolean;
};

/** Returns why the selected slot can no longer be booked. `slots` is undefined while loading. */
export function getSlotIssue(
  {slotId, slotErrorCode, isSubmitted}: SlotSelection,
  slots: Slot[] | undefined,
  nowMs: number,
): SlotIssue | undefined {
  if (slotErrorCode !== undefined || slotId === undefined || slots === undefined) {
    return slotErrorCode;
  }
  const slot = slots.find(({id}) => id === slotId);
  if (slot === undefined) {
    return 'slot_missing';
  }
  const errorCode = getSlotErrorCode(slot, nowMs);
  // The user's own submission may be what filled the slot, so only the server can tell.
  return errorCode === 'slot_full' && isSubmitted ? undefined : errorCode;
}
