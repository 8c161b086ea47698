import {onIdTokenChanged, signOut} from 'firebase/auth';
import * as z from 'zod';
import {logError} from '../utils/logError';
import {getErrorCode} from './errors';
import type {FirebaseClients} from './firebase';

export const sessionSchema = z.object({
  userId: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export function subscribeToSession(
  {auth}: FirebaseClients,
  listener: (session: Session | null) => void,
): () => void {
  return onIdTokenChanged(auth, user =>
    listener(
      user && {userId: user.uid, email: user.email ?? '', isEmailVerified: user.emailVerified},
    ),
  );
}

/** Reloads the user. A verified address or a revoked session then reaches `subscribeToSession`. */
export function refreshSession({auth}: FirebaseClients): void {
  auth.currentUser?.reload().catch(error => {
    if (getErrorCode(error) === 'server_error') {
      logError('Failed to reload the user', error);
    }
  });
}

export function clearCredentials({auth}: FirebaseClients): void {
  signOut(auth).catch(error => logError('Failed to clear the stored credentials', error));
}
