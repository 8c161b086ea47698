import type {UserRecord} from 'firebase-admin/auth';
import {GrpcStatus} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import type {Context, UserContext} from '../context';
import {ignoreErrorCode} from '../errors';

export function findAuthUser({auth}: Context, userId: string): Promise<UserRecord | undefined> {
  return ignoreErrorCode('auth/user-not-found', auth.getUser(userId));
}

/** Revokes the refresh tokens and removes the push tokens of every device. */
export async function revokeSessions({auth, firestore}: Context, userId: string): Promise<void> {
  await auth.revokeRefreshTokens(userId);
  // The user document does not exist before profile setup.
  await ignoreErrorCode(
    GrpcStatus.NOT_FOUND,
    firestore.doc(`users/${userId}`).update({pushTokens: []}),
  );
}

/** `onCall` does not check revocation, and a revoked session's ID token lasts up to an hour. */
export async function assertSessionNotRevoked(context: UserContext): Promise<void> {
  const authUser = await findAuthUser(context, context.userId);
  const validAfterMs = new Date(authUser?.tokensValidAfterTime ?? 0).getTime();
  if (!authUser || authUser.disabled || context.authTimeMs < validAfterMs) {
    throw new HttpsError('unauthenticated', `The session of userId ${context.userId} is revoked`);
  }
}
