import {addToCalendarDate, getZonedTime, HOUR_MS, type Slot} from '@permea/domain';
import {getProviderDate, PROVIDER} from './provider';

const START_TIMES = ['08:00', '10:00', '13:00', '15:00'] as const;
const SLOT_DURATION_MS = 2 * HOUR_MS;
const SLOT_CAPACITY = 3;
const LAST_DAY_OFFSET = 65;
const FULL_DAY_OFFSET = 11;

function isSunday(date: string): boolean {
  return new Date(date).getUTCDay() === 0;
}

/** Returns the date `dayOffset` days after `today`, or the next day if that is a Sunday. */
export function getWorkingDate(today: string, dayOffset: number): string {
  const date = addToCalendarDate(today, dayOffset, 'days');
  return isSunday(date) ? addToCalendarDate(date, 1, 'days') : date;
}

export function createSlot(date: string, startTime: (typeof START_TIMES)[number]): Slot {
  const start = getZonedTime(date, startTime, PROVIDER.timeZone);
  const id = `${date}-${startTime.replace(':', '')}`;
  return {id, start, end: start + SLOT_DURATION_MS, capacity: SLOT_CAPACITY, booked: 0};
}

function createSlotsForDate(date: string): Slot[] {
  return isSunday(date) ? [] : START_TIMES.map(startTime => createSlot(date, startTime));
}

export function getLastStartedSlot(nowMs: number): Slot {
  const today = getProviderDate(nowMs);
  for (let dayOffset = 0; ; dayOffset -= 1) {
    const slots = createSlotsForDate(addToCalendarDate(today, dayOffset, 'days'));
    const startedSlot = slots.findLast(slot => slot.start <= nowMs);
    if (startedSlot) {
      return startedSlot;
    }
  }
}

/** Every 11th slot is full, and every 7th has capacity for one more booking. */
function getBookedCount(slotNumber: number): number {
  if (slotNumber % 11 === 0) {
    return SLOT_CAPACITY;
  }
  return slotNumber % 7 === 0 ? SLOT_CAPACITY - 1 : 0;
}

/** `booked` simulates other customers, whose requests are not seeded. */
export function createUpcomingSlots(today: string): Slot[] {
  const fullDate = getWorkingDate(today, FULL_DAY_OFFSET);
  const dates = Array.from({length: LAST_DAY_OFFSET + 1}, (_, dayOffset) =>
    addToCalendarDate(today, dayOffset, 'days'),
  );
  return dates.flatMap(createSlotsForDate).map((slot, index) => {
    const isOnFullDate = getProviderDate(slot.start) === fullDate;
    return {...slot, booked: isOnFullDate ? SLOT_CAPACITY : getBookedCount(index + 1)};
  });
}
