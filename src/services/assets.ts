import {assetInputSchema, assetSchema} from '@permea/domain';
import {
  deleteDoc,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import * as z from 'zod';
import {hasFirebaseCode} from './errors';
import type {FirebaseClients} from './firebase';
import {waitForWrite} from './timeout';

// Not assetInputSchema: a stored mutation must stay readable even if it exceeds a form's limits.
const assetFieldsSchema = assetSchema.omit({
  id: true,
  userId: true,
  createdAt: true,
  updatedAt: true,
});

export const assetMutationSchema = z.object({
  id: z.string(),
  kind: z.enum(['create', 'update', 'delete']),
  assetId: z.string(),
  /** Every field as the user last saw it, so that a rejected edit can be saved as a new asset. */
  fields: assetFieldsSchema,
  /** The fields that an `update` writes. Others keep their server values. */
  changedKeys: z.array(assetInputSchema.keyof()),
});
export type AssetMutation = z.infer<typeof assetMutationSchema>;

export type MutationResult = 'committed' | 'rejected';

function writeMutation(
  reference: DocumentReference,
  userId: string,
  mutation: AssetMutation,
): Promise<void> {
  const updatedAt = serverTimestamp();
  switch (mutation.kind) {
    case 'create':
      return setDoc(reference, {
        ...mutation.fields,
        userId,
        createdAt: serverTimestamp(),
        updatedAt,
      });
    case 'update': {
      const patch = Object.fromEntries(
        mutation.changedKeys.map(key => [key, mutation.fields[key] ?? null]),
      );
      return updateDoc(reference, {...patch, updatedAt});
    }
    case 'delete':
      return deleteDoc(reference);
  }
}

/** Safe to repeat. Rejects when the result is unknown and the mutation must be sent again. */
export async function sendAssetMutation(
  firebase: FirebaseClients,
  userId: string,
  mutation: AssetMutation,
): Promise<MutationResult> {
  await firebase.auth.authStateReady();
  // Without this check, the rules' refusal of an expired session would discard the mutation.
  if (firebase.auth.currentUser?.uid !== userId) {
    throw new Error(`userId ${userId} is not signed in`);
  }

  const reference = doc(firebase.firestore, 'assets', mutation.assetId);
  try {
    await waitForWrite(firebase, writeMutation(reference, userId, mutation));
    return 'committed';
  } catch (error) {
    if (!hasFirebaseCode(error, 'permission-denied', 'not-found', 'invalid-argument')) {
      throw error;
    }
    // The rules deny a repeated create, because it would change `createdAt`.
    const isRepeatedCreate =
      mutation.kind === 'create' && (await getDocFromServer(reference)).exists();
    return isRepeatedCreate ? 'committed' : 'rejected';
  }
}
