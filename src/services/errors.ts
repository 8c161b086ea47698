import {errorCodeSchema, type ErrorCode} from '@permea/domain';
import {FirebaseError} from 'firebase/app';
import * as z from 'zod';

/** Each code has a user-facing text under `errors` in the translations. */
export type AppErrorCode =
  | ErrorCode
  | 'offline'
  | 'timeout'
  | 'server_error'
  | 'session_expired'
  | 'wrong_password'
  | 'weak_password'
  | 'email_in_use'
  | 'account_disabled'
  | 'download_failed';

export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

const FIREBASE_ERROR_CODES: Record<string, AppErrorCode> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'wrong_password',
  'auth/invalid-email': 'invalid_input',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'wrong_password',
  'auth/user-token-expired': 'session_expired',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'wrong_password',
  'functions/deadline-exceeded': 'timeout',
  unavailable: 'offline',
};

const RETRYABLE_ERROR_CODES: readonly AppErrorCode[] = [
  'offline',
  'timeout',
  'server_error',
  'mail_failed',
  'download_failed',
];

const callableErrorSchema = z.object({details: z.object({errorCode: errorCodeSchema})});

/** The only mapping from a thrown value to a code that the app can display. */
export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof AppError) {
    return error.code;
  }
  if (error instanceof FirebaseError) {
    return (
      callableErrorSchema.safeParse(error).data?.details.errorCode ??
      FIREBASE_ERROR_CODES[error.code] ??
      'server_error'
    );
  }
  return 'server_error';
}

export function isRetryableErrorCode(errorCode: AppErrorCode): boolean {
  return RETRYABLE_ERROR_CODES.includes(errorCode);
}

export function hasFirebaseCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}
