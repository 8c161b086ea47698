import {randomInt} from 'node:crypto';
import type {DocumentReference, DocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import type {Context} from '../context';

const REFERENCE_PREFIX = 'SR-';
const MIN_DIGIT_COUNT = 5;

/** The id of the returned document is a random request reference, such as SR-24117. */
export function generateReferenceDocument(
  {firestore}: Context,
  digitCount = MIN_DIGIT_COUNT,
): DocumentReference {
  const digits = randomInt(10 ** (digitCount - 1), 10 ** digitCount);
  return firestore.doc(`requestReferences/${REFERENCE_PREFIX}${digits}`);
}

/** Returns `candidateRef` if it is unused, else retries with one more digit per collision. */
export async function findUnusedReferenceDocument(
  context: Context,
  transaction: Transaction,
  candidateRef: DocumentReference,
  candidateSnapshot: DocumentSnapshot | undefined,
): Promise<DocumentReference> {
  if (!candidateSnapshot?.exists) {
    return candidateRef;
  }
  const digitCount = candidateRef.id.length - REFERENCE_PREFIX.length;
  const nextRef = generateReferenceDocument(context, digitCount + 1);
  return findUnusedReferenceDocument(context, transaction, nextRef, await transaction.get(nextRef));
}
