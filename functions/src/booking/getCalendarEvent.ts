import {
  formatPostalAddress,
  sanitizeFileName,
  serviceRequestSchema,
  type CallableInput,
  type GeneratedFile,
  type RequestStatus,
} from '@permea/domain';
import {ICalCalendar, ICalEventStatus} from 'ical-generator';
import {findCurrentUser} from '../account/users';
import type {UserContext} from '../context';
import {getOwnedDocument} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {findRequestAsset} from '../firestore/requestAssets';
import {getMessages} from '../i18n/getMessages';
import {localizeVisit} from '../i18n/localizeVisit';

const EVENT_STATUSES: Partial<Record<RequestStatus, ICalEventStatus>> = {
  requested: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

export async function getCalendarEvent(
  context: UserContext,
  {requestId}: CallableInput<'getCalendarEvent'>,
): Promise<GeneratedFile> {
  const request = await getOwnedDocument(context, serviceRequestSchema, `requests/${requestId}`);
  const [{name, supportPhone, timeZone}, user, asset] = await Promise.all([
    getProvider(context),
    findCurrentUser(context),
    findRequestAsset(context, request),
  ]);
  const nowMs = context.getNowMs();
  const messages = getMessages(user?.language);
  const visit = localizeVisit({request, asset, language: user?.language, timeZone, nowMs});
  const descriptionLines = [
    messages.formatReference(request.reference),
    visit.technician && messages.formatTechnician(visit.technician),
    request.description,
    name,
    supportPhone,
  ];

  const calendar = new ICalCalendar({prodId: {company: 'Permea', product: 'Permea'}});
  calendar.createEvent({
    // A calendar replaces an imported event with one of the same UID and a higher SEQUENCE.
    id: `${encodeURIComponent(requestId)}@permea`,
    sequence: Math.max(0, Math.ceil((request.updatedAt - request.createdAt) / 1000)),
    stamp: new Date(nowMs),
    start: new Date(request.slotStart),
    end: new Date(request.slotEnd),
    summary: `${visit.asset}: ${visit.service}`,
    description: descriptionLines.filter(Boolean).join('\n'),
    location: formatPostalAddress(request.address),
    status: EVENT_STATUSES[request.status] ?? ICalEventStatus.CONFIRMED,
  });
  return {
    fileName: `Visit-${sanitizeFileName(request.reference)}.ics`,
    contentBase64: Buffer.from(calendar.toString()).toString('base64'),
  };
}
