import {
  countDaysBetween,
  createDateFormatter,
  getCalendarDate,
  type Asset,
  type Language,
  type ServiceRequest,
} from '@permea/domain';
import {getAssetNickname} from '../firestore/requestAssets';
import {getMessages} from './getMessages';
import type {VisitText} from './Messages';

export type Visit = {
  request: ServiceRequest;
  asset: Asset | undefined;
  language: Language | undefined;
  timeZone: string;
  nowMs: number;
};

export function localizeVisit({
  request,
  asset,
  language = 'en',
  timeZone,
  nowMs,
}: Visit): VisitText {
  const {slotStart, slotEnd} = request;
  const messages = getMessages(language);
  const formatter = createDateFormatter(timeZone, language);
  const date = formatter.formatDate(slotStart, 'shortWeekday');
  const dayOffset = countDaysBetween(
    getCalendarDate(nowMs, timeZone),
    getCalendarDate(slotStart, timeZone),
  );

  return {
    asset: getAssetNickname(request, asset) ?? request.reference,
    service: messages.serviceTypes[request.serviceType],
    technician: request.technicianName || undefined,
    startTime: `${date}, ${formatter.formatTime(slotStart)}`,
    day: [messages.today, messages.tomorrow][dayOffset] ?? date,
    timeRange: formatter.formatTimeRange(slotStart, slotEnd),
  };
}
