import type {Language} from '@permea/domain';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {logError} from '../utils/logError';
import {AppError, hasFirebaseCode} from './errors';
import type {FirebaseClients} from './firebase';

type Credentials = {email: string; password: string};

export async function signInWithPassword(
  {auth}: FirebaseClients,
  {email, password}: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signInWithToken({auth}: FirebaseClients, customToken: string): Promise<void> {
  await signInWithCustomToken(auth, customToken);
}

export async function sendVerificationLink(
  {auth}: FirebaseClients,
  language: Language,
): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser === null) {
    throw new AppError('session_expired', 'auth.currentUser is null');
  }
  auth.languageCode = language;
  await sendEmailVerification(auth.currentUser);
}

/** Signs the new user in without waiting for the verification e-mail, which Profile can resend. */
export async function createAccount(
  firebase: FirebaseClients,
  {email, password}: Credentials,
  language: Language,
): Promise<void> {
  await createUserWithEmailAndPassword(firebase.auth, email, password);
  sendVerificationLink(firebase, language).catch(error =>
    logError('Failed to send the verification e-mail', error),
  );
}

/** Also resolves for an unknown `email`, so that the result does not reveal who has an account. */
export async function sendPasswordResetLink(
  {auth}: FirebaseClients,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!hasFirebaseCode(error, 'auth/user-not-found')) {
      throw error;
    }
  }
}
