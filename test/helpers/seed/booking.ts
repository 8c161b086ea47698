import {randomInt} from 'node:crypto';
import {
  addToCalendarDate,
  getZonedTime,
  HOUR_MS,
  isOpenStatus,
  MINUTE_MS,
  type Asset,
  type Provider,
  type ServiceRequest,
  type Slot,
  type StatusEvent,
} from '@permea/domain';
import {getProviderDate, PROVIDER} from '../../../dev/seed/provider';
import {getEventAuthor, getStatusHistory} from '../../../dev/seed/requests';
import {TEST_ADDRESS} from '../addresses';
import {generateDocumentId, updateDocument, writeDocument, type OwnedFields} from './documents';
import {getAsset, getSlot} from './getters';

/** Override fields only under test/functions: the other layers share one provider. */
export function seedProvider(fields: Partial<Provider> = {}): Promise<Provider> {
  return writeDocument('settings', {id: 'provider', ...PROVIDER, ...fields});
}

export function seedAsset(fields: OwnedFields<Asset>): Promise<Asset> {
  return writeDocument<Asset>('assets', {
    id: generateDocumentId(),
    type: 'ro_system',
    nickname: 'Kitchen RO',
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
  });
}

/** Returns the epoch milliseconds of the `HH:mm` `time`, `dayOffset` days after the provider's today. */
export function getProviderTime(dayOffset: number, time: string): number {
  const date = addToCalendarDate(getProviderDate(Date.now()), dayOffset, 'days');
  return getZonedTime(date, time, PROVIDER.timeZone);
}

const getDefaultSlotStart = () => getProviderTime(3, '18:00');

/** By default, an empty 2-hour slot of capacity 3 that starts in 3 days at 18:00. */
export function seedSlot(fields: Partial<Slot> = {}): Promise<Slot> {
  const {start = getDefaultSlotStart(), end = start + 2 * HOUR_MS} = fields;
  return writeDocument('slots', {
    id: generateDocumentId(),
    capacity: 3,
    booked: 0,
    ...fields,
    start,
    end,
  });
}

export function seedStatusEvent(
  fields: Partial<StatusEvent> & Pick<StatusEvent, 'requestId' | 'status'>,
): Promise<StatusEvent> {
  return writeDocument<StatusEvent>(`requests/${fields.requestId}/statusEvents`, {
    id: generateDocumentId(),
    at: Date.now(),
    by: 'service_team',
    ...fields,
  });
}

async function seedStatusHistory({id, status, createdAt}: ServiceRequest): Promise<void> {
  await Promise.all(
    getStatusHistory(status).map((eventStatus, index) =>
      seedStatusEvent({
        requestId: id,
        status: eventStatus,
        at: createdAt + index * MINUTE_MS,
        by: getEventAuthor(eventStatus),
      }),
    ),
  );
}

/**
 * Seeds a request and one StatusEvent for each status up to its own; where triggers run, each
 * service-team event causes a notification. Without `assetId` it seeds an asset too. With `slotId`
 * it takes that slot's times and leaves `booked` unchanged; without, it refers to no stored slot.
 */
export async function seedRequest(fields: OwnedFields<ServiceRequest>): Promise<ServiceRequest> {
  const {userId, assetId, slotId, slotStart = getDefaultSlotStart(), status = 'requested'} = fields;
  const asset = assetId ? await getAsset(assetId) : await seedAsset({userId});
  const slot = slotId ? await getSlot(slotId) : undefined;
  const createdAt = Date.now() - HOUR_MS;

  const request: ServiceRequest = {
    id: generateDocumentId(),
    reference: `SR-${randomInt(1_000_000, 10_000_000)}`,
    assetId: asset?.id ?? generateDocumentId(),
    assetNickname: asset?.nickname,
    assetType: asset?.type,
    serviceType: 'maintenance',
    slotId: generateDocumentId(),
    slotStart: slot?.start ?? slotStart,
    slotEnd: slot?.end ?? slotStart + 2 * HOUR_MS,
    address: TEST_ADDRESS,
    contactPhone: '+12175550142',
    status,
    technicianName: getStatusHistory(status).includes('assigned') ? 'Daniel Okafor' : undefined,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  // Written before the request, so that its trigger has nothing to update.
  if (asset && isOpenStatus(status)) {
    await updateDocument(`assets/${asset.id}`, {latestRequestId: request.id});
  }
  await writeDocument('requests', request);
  await seedStatusHistory(request);
  return request;
}
