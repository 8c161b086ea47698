import {
  hasCapacity,
  isInBookingWindow,
  slotSchema,
  type ServiceRequest,
  type Slot,
} from '@permea/domain';
import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type {Context} from '../context';
import {createCallableError} from '../errors';
import {parseDocument} from '../firestore/documents';

type RequestSlotFields = {slotId: string; slotStart: Timestamp; slotEnd: Timestamp};

export function parseBookableSlot(context: Context, snapshot: DocumentSnapshot | undefined): Slot {
  const slot = parseDocument(context, slotSchema, snapshot);
  if (!slot) {
    throw createCallableError('not_found', `slotId ${snapshot?.id} not found`);
  }
  if (!isInBookingWindow(slot.start, context.getNowMs())) {
    throw createCallableError(
      'slot_out_of_range',
      `slotId ${slot.id} is outside the booking window`,
    );
  }
  if (!hasCapacity(slot)) {
    throw createCallableError('slot_full', `slotId ${slot.id} has no remaining capacity`);
  }
  return slot;
}

/** A request from the back office may lack `slotId`; its slot has the same start and end. */
export async function findRequestSlotRef(
  {firestore}: Context,
  request: ServiceRequest,
): Promise<DocumentReference | undefined> {
  if (request.slotId) {
    return firestore.doc(`slots/${request.slotId}`);
  }
  // Not part of any transaction: a transactional query blocks writes to unrelated slots.
  const slots = await firestore
    .collection('slots')
    .where('start', '==', Timestamp.fromMillis(request.slotStart))
    .where('end', '==', Timestamp.fromMillis(request.slotEnd))
    .limit(1)
    .get();
  return slots.docs[0]?.ref;
}

export function getRequestSlotFields(slot: Slot): RequestSlotFields {
  return {
    slotId: slot.id,
    slotStart: Timestamp.fromMillis(slot.start),
    slotEnd: Timestamp.fromMillis(slot.end),
  };
}

export function reserveSlot({firestore}: Context, transaction: Transaction, slot: Slot): void {
  transaction.update(firestore.doc(`slots/${slot.id}`), {booked: slot.booked + 1});
}

export function releaseSlot({firestore}: Context, transaction: Transaction, slot: Slot): void {
  transaction.update(firestore.doc(`slots/${slot.id}`), {booked: Math.max(0, slot.booked - 1)});
}
