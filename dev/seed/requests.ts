import {
  addToCalendarDate,
  getZonedTime,
  MINUTE_MS,
  STATUS_SEQUENCE,
  type AssetInput,
  type RequestStatus,
  type ServiceRequest,
  type StatusEvent,
} from '@permea/domain';
import {ASSET_INPUTS} from './assets';
import {getProviderDate, PROVIDER} from './provider';
import type {RequestInput} from './requestInputs';
import {TEST_ACCOUNTS} from './testAccounts';

export type RequestHistory = {request: ServiceRequest; events: StatusEvent[]};

/** Returns each status that a request has had up to `status`, oldest first. */
export function getStatusHistory(
  status: RequestStatus,
  statusBeforeCancellation: RequestStatus = 'requested',
): RequestStatus[] {
  return status === 'cancelled'
    ? [...getStatusHistory(statusBeforeCancellation), 'cancelled']
    : STATUS_SEQUENCE.slice(0, STATUS_SEQUENCE.indexOf(status) + 1);
}

export function getEventAuthor(status: RequestStatus): StatusEvent['by'] {
  return status === 'requested' || status === 'cancelled' ? 'customer' : 'service_team';
}

/** The time of each status that the request has reached is at or before `nowMs`. */
function getStatusTimes(
  {reference, slot, status}: RequestInput,
  nowMs: number,
): Record<RequestStatus, number> {
  const baseDate = getProviderDate(Math.min(slot.start, nowMs));
  // Deterministic jitter, so that the timelines show different minutes.
  const jitterMs = (Number(reference.slice(-2)) % 30) * MINUTE_MS;

  function getTimeBefore(dayCount: number, time: string): number {
    const date = addToCalendarDate(baseDate, -dayCount, 'days');
    return getZonedTime(date, time, PROVIDER.timeZone) + jitterMs;
  }

  return {
    requested: getTimeBefore(status === 'requested' ? 1 : 2, '18:07'),
    confirmed: getTimeBefore(1, '08:48'),
    assigned: getTimeBefore(1, '16:30'),
    cancelled: getTimeBefore(1, '12:00'),
    in_progress: Math.min(slot.start + jitterMs, nowMs),
    completed: slot.end - jitterMs,
  };
}

export function createRequestHistory(input: RequestInput, nowMs: number): RequestHistory {
  const {slot, notes, ...fields} = input;
  const account = TEST_ACCOUNTS.populated;
  const asset: AssetInput = ASSET_INPUTS[input.assetId];
  const requestId = input.reference.toLowerCase();
  const statusTimes = getStatusTimes(input, nowMs);

  return {
    request: {
      ...fields,
      id: requestId,
      userId: account.userId,
      assetNickname: asset.nickname,
      assetType: asset.type,
      slotId: slot.id,
      slotStart: slot.start,
      slotEnd: slot.end,
      address: asset.address ?? account.address,
      contactPhone: account.phone,
      createdAt: statusTimes.requested,
      updatedAt: statusTimes[input.status],
    },
    events: getStatusHistory(input.status, 'confirmed').map(status => ({
      id: status,
      requestId,
      status,
      note: notes?.[status],
      at: statusTimes[status],
      by: getEventAuthor(status),
    })),
  };
}
