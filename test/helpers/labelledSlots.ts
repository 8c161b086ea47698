import {createDateFormatter, MINUTE_MS, type Language, type Slot} from '@permea/domain';
import {PROVIDER} from '../../dev/seed/provider';
import {adminFirestore} from './admin';
import {getProviderTime, seedSlot} from './seed';

export type LabelledSlot = Slot & {monthLabel: string; dateLabel: string; timePattern: RegExp};

const {JEST_WORKER_ID, TEST_PARALLEL_INDEX} = process.env;

// Differs for each worker of Jest and of Playwright, since all of them share the slots collection.
const DURATION_MINUTES = JEST_WORKER_ID
  ? 30 + Number(JEST_WORKER_ID)
  : 90 + Number(TEST_PARALLEL_INDEX);

const seededSlotIds: string[] = [];
let slotCount = 0;

/** Adds the text by which the slot picker shows `slot`. */
function labelSlot(slot: Slot, language: Language = 'en'): LabelledSlot {
  const {formatDate, formatTimeRange} = createDateFormatter(PROVIDER.timeZone, language);
  return {
    ...slot,
    monthLabel: formatDate(slot.start, 'monthYear'),
    dateLabel: formatDate(slot.start, 'longWeekday'),
    timePattern: new RegExp(`^${formatTimeRange(slot.start, slot.end)}`),
  };
}

/**
 * By default in 3 days, with a start minute and a duration that make its label unique.
 * The id follows from both, so it overwrites the same slot of an interrupted run.
 */
export async function seedLabelledSlot(
  fields: Partial<Slot> = {},
  language?: Language,
): Promise<LabelledSlot> {
  slotCount += 1;
  const {start = getProviderTime(3, '17:00') + slotCount * MINUTE_MS} = fields;
  const slot = await seedSlot({
    id: `labelled-${DURATION_MINUTES}-${slotCount}`,
    start,
    end: start + DURATION_MINUTES * MINUTE_MS,
    ...fields,
  });
  seededSlotIds.push(slot.id);
  return labelSlot(slot, language);
}

/** Every user's slot picker lists these slots until they are deleted. */
export async function deleteLabelledSlots(): Promise<void> {
  await Promise.all(seededSlotIds.splice(0).map(id => adminFirestore.doc(`slots/${id}`).delete()));
}
