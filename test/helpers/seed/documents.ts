import {FieldValue} from 'firebase-admin/firestore';
import {serializeField, writeDocuments} from '../../../dev/seed/writeDocuments';
import {adminFirestore} from '../admin';

export type OwnedFields<Document> = Partial<Document> & {userId: string};

export function generateDocumentId(): string {
  return adminFirestore.collection('ids').doc().id;
}

/** Omits `id` and each undefined field from the stored document. */
export async function writeDocument<Document extends {id: string}>(
  collectionPath: string,
  document: Document,
): Promise<Document> {
  await writeDocuments(adminFirestore, collectionPath, [document]);
  return document;
}

/** Deletes each field whose value is undefined. */
export async function updateDocument(path: string, fields: object): Promise<void> {
  const entries = Object.entries(fields).map(([name, value = FieldValue.delete()]) =>
    serializeField([name, value]),
  );
  await adminFirestore.doc(path).update(Object.fromEntries(entries));
}
