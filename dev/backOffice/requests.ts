import {
  isValidStatusTransition,
  normalizeCode,
  serviceRequestSchema,
  STATUS_SEQUENCE,
  type RequestStatus,
  type ServiceRequest,
} from '@permea/domain';
import {FieldValue, type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {ScriptError} from '../stack/runScript';

export const DEFAULT_TECHNICIAN_NAME = 'Daniel Okafor';
const LIST_LIMIT = 30;

/** `reference` defaults to the most recently updated request that allows the status change. */
type StatusOptions = {reference?: string; note?: string};

function parseRequest(snapshot: DocumentSnapshot): ServiceRequest {
  return serviceRequestSchema.parse({...snapshot.data(), id: snapshot.id});
}

/** Returns the most recently updated requests of all accounts. */
export async function listRequests(firestore: Firestore): Promise<ServiceRequest[]> {
  const query = firestore.collection('requests').orderBy('updatedAt', 'desc').limit(LIST_LIMIT);
  return (await query.get()).docs.map(parseRequest);
}

/** Accepts `SR-24117`, `sr 24117` and `24117`. */
export async function getRequestByReference(
  firestore: Firestore,
  input: string,
): Promise<ServiceRequest> {
  const reference = `SR-${normalizeCode(input).replace(/^SR/, '')}`;
  const query = firestore.collection('requests').where('reference', '==', reference);
  const [snapshot] = (await query.get()).docs;
  if (!snapshot) {
    throw new ScriptError(`Request ${reference} not found.`);
  }
  return parseRequest(snapshot);
}

/** Returns the request with `reference`, or without one the latest to be updated in `statuses`. */
export async function selectRequest(
  firestore: Firestore,
  reference: string | undefined,
  statuses: RequestStatus[],
): Promise<ServiceRequest> {
  if (reference !== undefined) {
    return getRequestByReference(firestore, reference);
  }
  const query = firestore.collection('requests').where('status', 'in', statuses);
  const [snapshot] = (await query.orderBy('updatedAt', 'desc').limit(1).get()).docs;
  if (!snapshot) {
    throw new ScriptError(`No request has status ${statuses.join(' or ')}.`);
  }
  return parseRequest(snapshot);
}

async function updateRequestStatus(
  firestore: Firestore,
  changes: Pick<ServiceRequest, 'status' | 'technicianName'>,
  {reference, note}: StatusOptions,
): Promise<ServiceRequest> {
  const {status} = changes;
  const sourceStatuses = STATUS_SEQUENCE.filter(source => isValidStatusTransition(source, status));
  const {id: requestId} = await selectRequest(firestore, reference, sourceStatuses);
  const requestRef = firestore.collection('requests').doc(requestId);

  const previous = await firestore.runTransaction(async transaction => {
    // Read again inside the transaction: the customer may have cancelled since the query.
    const request = parseRequest(await transaction.get(requestRef));
    if (sourceStatuses.includes(request.status)) {
      const at = FieldValue.serverTimestamp();
      const event = {requestId, status, note: note ?? null, at, by: 'service_team'};
      transaction.update(requestRef, {...changes, updatedAt: at});
      transaction.create(requestRef.collection('statusEvents').doc(), event);
    }
    return request;
  });
  // Thrown after the transaction: the SDK does not await a rollback, so the process would exit
  // with the document still locked.
  if (!sourceStatuses.includes(previous.status)) {
    throw new ScriptError(`${previous.reference} cannot go from ${previous.status} to ${status}.`);
  }
  return parseRequest(await requestRef.get());
}

export function confirmRequest(
  firestore: Firestore,
  options: StatusOptions = {},
): Promise<ServiceRequest> {
  return updateRequestStatus(firestore, {status: 'confirmed'}, options);
}

export function assignTechnician(
  firestore: Firestore,
  options: StatusOptions & {technicianName?: string} = {},
): Promise<ServiceRequest> {
  const {technicianName = DEFAULT_TECHNICIAN_NAME} = options;
  return updateRequestStatus(firestore, {status: 'assigned', technicianName}, options);
}

export function startRequest(
  firestore: Firestore,
  options: StatusOptions = {},
): Promise<ServiceRequest> {
  return updateRequestStatus(firestore, {status: 'in_progress'}, options);
}

export function completeRequest(
  firestore: Firestore,
  options: StatusOptions = {},
): Promise<ServiceRequest> {
  return updateRequestStatus(firestore, {status: 'completed'}, options);
}
