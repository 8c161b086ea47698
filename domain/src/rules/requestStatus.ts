import type {RequestStatus, ServiceRequest} from '../documents/request';

/** The statuses before work starts, in which a request can be rescheduled or cancelled. */
export const MODIFIABLE_STATUSES: readonly RequestStatus[] = ['requested', 'confirmed', 'assigned'];
export const OPEN_STATUSES: readonly RequestStatus[] = [...MODIFIABLE_STATUSES, 'in_progress'];
export const CLOSED_STATUSES: readonly RequestStatus[] = ['completed', 'cancelled'];

/** The order in which the service team advances a request. */
export const STATUS_SEQUENCE: readonly RequestStatus[] = [...OPEN_STATUSES, 'completed'];

export function isOpenStatus(status: RequestStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isModifiableStatus(status: RequestStatus): boolean {
  return MODIFIABLE_STATUSES.includes(status);
}

/** Whether the request's slot ended before work started. */
export function isVisitMissed({status, slotEnd}: ServiceRequest, nowMs: number): boolean {
  return isModifiableStatus(status) && slotEnd <= nowMs;
}

export function isValidStatusTransition(
  currentStatus: RequestStatus,
  nextStatus: RequestStatus,
): boolean {
  // A transition to `requested` is a reschedule.
  if (nextStatus === 'cancelled' || nextStatus === 'requested') {
    return isModifiableStatus(currentStatus);
  }
  return STATUS_SEQUENCE[STATUS_SEQUENCE.indexOf(nextStatus) - 1] === currentStatus;
}
