import type {ErrorCode} from '@permea/domain';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

const STATUS_CODES: Record<ErrorCode, FunctionsErrorCode> = {
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  invalid_code: 'invalid-argument',
  mail_failed: 'unavailable',
  slot_full: 'failed-precondition',
  slot_out_of_range: 'failed-precondition',
  asset_has_open_request: 'failed-precondition',
  request_not_modifiable: 'failed-precondition',
  gift_card_not_found: 'not-found',
  gift_card_claimed: 'failed-precondition',
  gift_card_expired: 'failed-precondition',
  gift_card_used_up: 'failed-precondition',
  currency_mismatch: 'failed-precondition',
  bill_not_payable: 'failed-precondition',
};

/** The app maps `errorCode` to user text; `message` is for developers. */
export function createCallableError(errorCode: ErrorCode, message: string): HttpsError {
  return new HttpsError(STATUS_CODES[errorCode], message, {errorCode});
}

/** `code` is a gRPC status of Firestore or an `auth/` code of the Admin SDK. */
export function hasErrorCode(error: unknown, code: number | string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Resolves to `undefined` when `operation` rejects with `code`. */
export async function ignoreErrorCode<Result>(
  code: number | string,
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, code)) {
      return undefined;
    }
    throw error;
  }
}
