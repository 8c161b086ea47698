import {
  isModifiableStatus,
  serviceRequestSchema,
  slotSchema,
  type ServiceRequest,
  type Slot,
  type StatusEvent,
} from '@permea/domain';
import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import type {Context, UserContext} from '../context';
import {createCallableError} from '../errors';
import {getOwnedDocument, parseDocument, parseOwnedDocument} from '../firestore/documents';
import {runExclusive} from '../firestore/runExclusive';
import {findRequestSlotRef} from './slots';

/** `currentSlot` is undefined when the request's slot no longer exists. */
type RequestUpdate = (
  transaction: Transaction,
  request: ServiceRequest,
  currentSlot: Slot | undefined,
) => Promise<void> | void;

/** Runs `update` in a transaction that has read the caller's request and its current slot. */
export async function runRequestTransaction(
  context: UserContext,
  {requestId, newSlotId}: {requestId: string; newSlotId?: string},
  update: RequestUpdate,
): Promise<void> {
  const {firestore} = context;
  const requestRef = firestore.doc(`requests/${requestId}`);
  // This read only finds the lock keys. The transaction reads the request again.
  const initialRequest = await getOwnedDocument(context, serviceRequestSchema, requestRef.path);
  const slotRefs = [initialRequest.slotId, newSlotId]
    .filter(Boolean)
    .map(id => firestore.doc(`slots/${id}`));

  await runExclusive(context, [requestRef, ...slotRefs], () =>
    firestore.runTransaction(async transaction => {
      const requestSnapshot = await transaction.get(requestRef);
      const request = parseOwnedDocument(context, serviceRequestSchema, requestSnapshot);
      const slotRef = await findRequestSlotRef(context, request);
      const slot = slotRef && parseDocument(context, slotSchema, await transaction.get(slotRef));
      await update(transaction, request, slot);
    }),
  );
}

export function assertRequestModifiable({id, status}: ServiceRequest): void {
  if (!isModifiableStatus(status)) {
    throw createCallableError('request_not_modifiable', `requestId ${id} has status ${status}`);
  }
}

export function appendCustomerEvent(
  context: Context,
  transaction: Transaction,
  event: Pick<StatusEvent, 'requestId' | 'status' | 'note'>,
): void {
  const eventRef = context.firestore.collection(`requests/${event.requestId}/statusEvents`).doc();
  transaction.create(eventRef, {
    ...event,
    at: Timestamp.fromMillis(context.getNowMs()),
    by: 'customer',
  });
}
