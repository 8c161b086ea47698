import {Timestamp, type Firestore} from 'firebase-admin/firestore';

// Domain types hold these fields as epoch milliseconds; Firestore stores Timestamps.
const TIMESTAMP_FIELD_PATTERN = /^(at|start|end|slotStart|slotEnd|\w+At)$/;

export function serializeField([name, value]: [string, unknown]): [string, unknown] {
  const isTimestamp = TIMESTAMP_FIELD_PATTERN.test(name) && typeof value === 'number';
  return [name, isTimestamp ? Timestamp.fromMillis(value) : value];
}

/** Creates or overwrites each of `documents` under its `id`. */
export async function writeDocuments<Document extends {id: string}>(
  firestore: Firestore,
  collectionPath: string,
  documents: Document[],
): Promise<void> {
  const batch = firestore.batch();
  for (const {id, ...fields} of documents) {
    const data = Object.fromEntries(Object.entries(fields).map(serializeField));
    batch.set(firestore.collection(collectionPath).doc(id), data);
  }
  await batch.commit();
}
