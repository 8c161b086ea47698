import {
  collection,
  doc,
  onSnapshot,
  query as buildQuery,
  type DocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type * as z from 'zod';
import {logError} from '../../utils/logError';
import type {FirebaseClients} from '../firebase';
import type {QueryData, QueryDefinition} from './types';

type QueryObserver<Item> = {
  onData: (data: QueryData<Item>, hasPendingWrites: boolean) => void;
  onError: (error: Error) => void;
};

const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** Logs and skips each document that fails `schema`. */
export function parseDocuments<Item>(
  documents: DocumentSnapshot[],
  schema: z.ZodType<Item>,
): Item[] {
  return documents.flatMap(document => {
    const result = schema.safeParse({
      ...document.data({serverTimestamps: 'estimate'}),
      id: document.id,
    });
    if (!result.success) {
      logError(`Skipped malformed document ${document.ref.path}`, result.error);
      return [];
    }
    return [result.data];
  });
}

export function subscribeToQuery<Item>(
  {firestore}: FirebaseClients,
  query: QueryDefinition<Item>,
  {onData, onError}: QueryObserver<Item>,
): () => void {
  function emitData(documents: DocumentSnapshot[], metadata?: SnapshotMetadata): void {
    // Skip fromCache snapshots: offline they are empty and would overwrite the cache.
    if (metadata?.fromCache) {
      return;
    }
    const items = parseDocuments(documents, query.schema);
    onData(
      {items, skippedCount: documents.length - items.length, savedAt: Date.now()},
      metadata?.hasPendingWrites ?? false,
    );
  }

  const collectionReference = collection(firestore, query.collectionPath);
  if ('documentId' in query) {
    return onSnapshot(
      doc(collectionReference, query.documentId),
      LISTEN_OPTIONS,
      snapshot => emitData(snapshot.exists() ? [snapshot] : [], snapshot.metadata),
      // Another user's document is reported as missing, as the callables report it.
      error => (error.code === 'permission-denied' ? emitData([]) : onError(error)),
    );
  }
  return onSnapshot(
    buildQuery(collectionReference, ...query.constraints),
    LISTEN_OPTIONS,
    snapshot => emitData(snapshot.docs, snapshot.metadata),
    onError,
  );
}
