import {randomInt} from 'node:crypto';
import {createDateFormatter, MINUTE_MS, type Language, type Slot} from '@permea/domain';
import {PROVIDER} from '../../dev/seed/provider';
import {adminFirestore} from './admin';
import {getProviderTime, seedSlot} from './seed';

export {getProviderTime};

export type LabelledSlot = Slot & {monthLabel: string; dateLabel: string; timePattern: RegExp};

const seededSlotIds: string[] = [];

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

/** By default in 3 days. Random minutes distinguish its label from those of other tests' slots. */
export async function seedLabelledSlot(
  fields: Partial<Slot> = {},
  language?: Language,
): Promise<LabelledSlot> {
  const {start = getProviderTime(3, '17:00') + randomInt(240) * MINUTE_MS} = fields;
  const slot = await seedSlot({start, end: start + randomInt(30, 120) * MINUTE_MS, ...fields});
  seededSlotIds.push(slot.id);
  return labelSlot(slot, language);
}

/** Every user's slot picker lists these slots until they are deleted. */
export async function deleteLabelledSlots(): Promise<void> {
  await Promise.all(seededSlotIds.splice(0).map(id => adminFirestore.doc(`slots/${id}`).delete()));
}
