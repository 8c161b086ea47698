import {
  assetSchema,
  isOpenStatus,
  serviceRequestSchema,
  type Asset,
  type CallableInput,
  type CallableOutput,
} from '@permea/domain';
import {Timestamp, type DocumentSnapshot, type Transaction} from 'firebase-admin/firestore';
import type {UserContext} from '../context';
import {createCallableError} from '../errors';
import {parseOwnedDocument} from '../firestore/documents';
import {runExclusive} from '../firestore/runExclusive';
import {findUnusedReferenceDocument, generateReferenceDocument} from './references';
import {appendCustomerEvent} from './requests';
import {getRequestSlotFields, parseBookableSlot, reserveSlot} from './slots';

type BookingInput = CallableInput<'createBooking'>;
type BookingOutput = CallableOutput<'createBooking'>;

/** A repeated call returns the request that the first call created. */
function parseExistingBooking(context: UserContext, snapshot: DocumentSnapshot): BookingOutput {
  return {reference: parseOwnedDocument(context, serviceRequestSchema, snapshot).reference};
}

async function assertNoOpenRequest(
  {firestore}: UserContext,
  transaction: Transaction,
  asset: Asset,
): Promise<void> {
  if (!asset.latestRequestId) {
    return;
  }
  const latestRequest = await transaction.get(firestore.doc(`requests/${asset.latestRequestId}`));
  if (isOpenStatus(latestRequest.get('status'))) {
    throw createCallableError('asset_has_open_request', `assetId ${asset.id} has an open request`);
  }
}

async function writeBooking(
  context: UserContext,
  transaction: Transaction,
  input: BookingInput,
): Promise<BookingOutput> {
  const {firestore, userId} = context;
  const {requestId, slotId, ...requestFields} = input;
  const requestRef = firestore.doc(`requests/${requestId}`);
  const assetRef = firestore.doc(`assets/${input.assetId}`);
  const candidateRef = generateReferenceDocument(context);
  const [requestSnapshot, assetSnapshot, slotSnapshot, candidateSnapshot] =
    await transaction.getAll(requestRef, assetRef, firestore.doc(`slots/${slotId}`), candidateRef);
  if (requestSnapshot?.exists) {
    return parseExistingBooking(context, requestSnapshot);
  }

  const asset = parseOwnedDocument(context, assetSchema, assetSnapshot);
  const slot = parseBookableSlot(context, slotSnapshot);
  await assertNoOpenRequest(context, transaction, asset);
  const referenceDocument = await findUnusedReferenceDocument(
    context,
    transaction,
    candidateRef,
    candidateSnapshot,
  );

  const now = Timestamp.fromMillis(context.getNowMs());
  transaction.create(requestRef, {
    ...requestFields,
    ...getRequestSlotFields(slot),
    reference: referenceDocument.id,
    userId,
    assetNickname: asset.nickname,
    assetType: asset.type,
    status: 'requested',
    createdAt: now,
    updatedAt: now,
  });
  transaction.create(referenceDocument, {requestId});
  transaction.update(assetRef, {latestRequestId: requestId});
  reserveSlot(context, transaction, slot);
  appendCustomerEvent(context, transaction, {requestId, status: 'requested'});
  return {reference: referenceDocument.id};
}

export function createBooking(context: UserContext, input: BookingInput): Promise<BookingOutput> {
  const {firestore} = context;
  const requestRef = firestore.doc(`requests/${input.requestId}`);
  const slotRef = firestore.doc(`slots/${input.slotId}`);

  return runExclusive(context, [slotRef], async () => {
    const [requestSnapshot, slotSnapshot] = await firestore.getAll(requestRef, slotRef);
    if (requestSnapshot?.exists) {
      return parseExistingBooking(context, requestSnapshot);
    }
    // Reject a full slot without locking it in Firestore. The transaction checks again.
    parseBookableSlot(context, slotSnapshot);
    return firestore.runTransaction(transaction => writeBooking(context, transaction, input));
  });
}
