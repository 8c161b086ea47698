import {documentIdSchema} from '@permea/domain';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import * as z from 'zod';
import type {Context, UserContext} from '../context';
import {createCallableError} from '../errors';

/** Returns `undefined` for a missing document, and for a malformed one, which it logs. */
export function parseDocument<Document>(
  {logger}: Context,
  schema: z.ZodType<Document>,
  snapshot: DocumentSnapshot | undefined,
): Document | undefined {
  if (!snapshot?.exists) {
    return undefined;
  }
  const result = schema.safeParse({...snapshot.data(), id: snapshot.id});
  if (!result.success) {
    logger.error(`Malformed document ${snapshot.ref.path}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Omits missing and malformed documents. */
export function parseDocuments<Document>(
  context: Context,
  schema: z.ZodType<Document>,
  snapshots: DocumentSnapshot[],
): Document[] {
  return snapshots.flatMap(snapshot => parseDocument(context, schema, snapshot) ?? []);
}

/** Throws the same `not_found` for another user's document as for a missing one. */
export function parseOwnedDocument<Document extends {userId?: string}>(
  context: UserContext,
  schema: z.ZodType<Document>,
  snapshot: DocumentSnapshot | undefined,
): Document {
  const document = parseDocument(context, schema, snapshot);
  if (!document || document.userId !== context.userId) {
    throw createCallableError('not_found', `${snapshot?.ref.path} not found`);
  }
  return document;
}

export async function findDocument<Document>(
  context: Context,
  schema: z.ZodType<Document>,
  path: string,
): Promise<Document | undefined> {
  return parseDocument(context, schema, await context.firestore.doc(path).get());
}

export async function getOwnedDocument<Document extends {userId?: string}>(
  context: UserContext,
  schema: z.ZodType<Document>,
  path: string,
): Promise<Document> {
  return parseOwnedDocument(context, schema, await context.firestore.doc(path).get());
}

/** Reads `ids` in one round trip. The result omits missing and malformed documents. */
export async function findDocumentsById<Document extends {id: string}>(
  context: Context,
  schema: z.ZodType<Document>,
  collectionPath: string,
  ids: string[],
): Promise<Map<string, Document>> {
  const collection = context.firestore.collection(collectionPath);
  // An id comes from a back-office field, and `collection.doc` throws on an empty one or a path.
  const refs = [...new Set(ids)]
    .filter(id => documentIdSchema.safeParse(id).success)
    .map(id => collection.doc(id));
  const snapshots = refs.length > 0 ? await context.firestore.getAll(...refs) : [];
  const documents = parseDocuments(context, schema, snapshots);
  return new Map(documents.map(document => [document.id, document]));
}

/** Unlike `findDocument`, accepts an `id` from a back-office field, which may be invalid. */
export async function findDocumentById<Document extends {id: string}>(
  context: Context,
  schema: z.ZodType<Document>,
  collectionPath: string,
  id: string,
): Promise<Document | undefined> {
  return (await findDocumentsById(context, schema, collectionPath, [id])).get(id);
}
