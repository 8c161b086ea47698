import {HOUR_MS, MINUTE_MS, type ServiceRequest} from '@permea/domain';
import {getMessages} from '../i18n/getMessages';
import {localizeVisit, type Visit} from '../i18n/localizeVisit';

export const FIRST_REMINDER_OFFSET_MS = 24 * HOUR_MS;
export const FINAL_REMINDER_OFFSET_MS = 2 * HOUR_MS;

// A final reminder that is delayed by more than this cannot say "in 2 hours".
const MAX_FINAL_REMINDER_DELAY_MS = 10 * MINUTE_MS;

/**
 * Returns the notification id of the latest reminder due at `nowMs`. It includes
 * `slotStart`, so a rescheduled request gets both reminders again.
 */
export function getDueReminderId({id, slotStart}: ServiceRequest, nowMs: number): string {
  const offsetMs =
    slotStart - nowMs <= FINAL_REMINDER_OFFSET_MS
      ? FINAL_REMINDER_OFFSET_MS
      : FIRST_REMINDER_OFFSET_MS;
  return `${id}_${slotStart}_${offsetMs / HOUR_MS}h`;
}

export function formatReminder(visit: Visit): {title: string; body: string} {
  const messages = getMessages(visit.language);
  const visitText = localizeVisit(visit);
  const delayMs = visit.nowMs - (visit.request.slotStart - FINAL_REMINDER_OFFSET_MS);
  const isFinalReminderOnTime = delayMs >= 0 && delayMs <= MAX_FINAL_REMINDER_DELAY_MS;
  const sentences = [
    messages.formatReminderBody(visitText),
    visitText.technician && messages.formatTechnician(visitText.technician),
  ];

  return {
    title: isFinalReminderOnTime
      ? messages.finalReminderTitle
      : messages.formatReminderTitle(visitText),
    body: sentences.filter(Boolean).join(' '),
  };
}
