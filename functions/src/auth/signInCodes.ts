import {randomInt, timingSafeEqual} from 'node:crypto';
import {
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MAX_ATTEMPT_COUNT,
  SIGN_IN_CODE_TTL_MINUTES,
  timestampSchema,
} from '@permea/domain';
import {Timestamp, type DocumentReference} from 'firebase-admin/firestore';
import * as z from 'zod';
import type {Context} from '../context';
import {parseDocument} from '../firestore/documents';
import {runExclusive} from '../firestore/runExclusive';
import {calculateHmac} from '../hmac';

const storedCodeSchema = z.object({
  codeHash: z.hash('sha256'),
  attemptCount: z.int(),
  expiresAt: timestampSchema,
});

function getCodeRef(context: Context, email: string): DocumentReference {
  return context.firestore.doc(`signInCodes/${calculateHmac(context, email)}`);
}

function hashCode(context: Context, email: string, code: string): string {
  return calculateHmac(context, `${email}:${code}`);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the previous code of `email`. */
export async function storeSignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<void> {
  await getCodeRef(context, email).set({
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(context.getNowMs() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  });
}

/** Returns whether `code` is valid. A match deletes the stored code; a mismatch counts an attempt. */
export function consumeSignInCode(context: Context, email: string, code: string): Promise<boolean> {
  const codeRef = getCodeRef(context, email);
  const codeHash = hashCode(context, email, code);

  return runExclusive(context, [codeRef], () =>
    context.firestore.runTransaction(async transaction => {
      const storedCode = parseDocument(context, storedCodeSchema, await transaction.get(codeRef));
      if (
        !storedCode ||
        storedCode.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPT_COUNT ||
        storedCode.expiresAt <= context.getNowMs()
      ) {
        return false;
      }

      const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash));
      if (isMatch) {
        transaction.delete(codeRef);
      } else {
        transaction.update(codeRef, {attemptCount: storedCode.attemptCount + 1});
      }
      return isMatch;
    }),
  );
}
