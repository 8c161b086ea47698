import {HttpsError} from 'firebase-functions/https';
import type {Context, UserContext} from '../context';

/**
 * ID tokens outlive their revocation by up to an hour. This record lets the callables and
 * firestore.rules refuse those of whoever registered the address without verifying it.
 */
export async function recordAccountReset(context: Context, userId: string): Promise<void> {
  await context.firestore.doc(`accountResets/${userId}`).set({resetAtMs: context.getNowMs()});
}

export async function assertSignedInAfterReset({
  firestore,
  userId,
  authTimeMs,
}: UserContext): Promise<void> {
  const reset = await firestore.doc(`accountResets/${userId}`).get();
  if (reset.exists && authTimeMs <= reset.get('resetAtMs')) {
    throw new HttpsError('unauthenticated', `The ID token of userId ${userId} predates a reset`);
  }
}
