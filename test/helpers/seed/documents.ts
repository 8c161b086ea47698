import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {adminFirestore} from '../admin';

const TIMESTAMP_FIELD_PATTERN = /^(at|start|end|slotStart|slotEnd|\w+At)$/;

export type OwnedFields<Document> = Partial<Document> & {userId: string};

function toFirestoreValue(name: string, value: unknown): unknown {
  return typeof value === 'number' && TIMESTAMP_FIELD_PATTERN.test(name)
    ? Timestamp.fromMillis(value)
    : value;
}

export function generateDocumentId(): string {
  return adminFirestore.collection('ids').doc().id;
}

/** Omits `id` and each undefined field from the stored document. */
export async function writeDocument<Document extends {id: string}>(
  collectionPath: string,
  document: Document,
): Promise<Document> {
  const {id, ...fields} = document;
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    toFirestoreValue(name, value),
  ]);
  await adminFirestore.doc(`${collectionPath}/${id}`).set(Object.fromEntries(entries));
  return document;
}

/** Deletes each field whose value is undefined. */
export async function updateDocument(path: string, fields: object): Promise<void> {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value === undefined ? FieldValue.delete() : toFirestoreValue(name, value),
  ]);
  await adminFirestore.doc(path).update(Object.fromEntries(entries));
}
