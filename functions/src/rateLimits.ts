import {timestampSchema} from '@permea/domain';
import {FieldValue, Timestamp, type DocumentReference} from 'firebase-admin/firestore';
import * as z from 'zod';
import type {Context} from './context';
import {createCallableError} from './errors';
import {parseDocument} from './firestore/documents';
import {runExclusive} from './firestore/runExclusive';
import {calculateHmac} from './hmac';

/** At most `maxCount` operations by `subject` in the `windowMs` that the first one starts. */
type RateLimit = {name: string; subject: string; maxCount: number; windowMs: number};

const counterSchema = z.object({count: z.int(), expiresAt: timestampSchema});

function getCounterRef(context: Context, {name, subject}: RateLimit): DocumentReference {
  return context.firestore.doc(`rateLimits/${name}_${calculateHmac(context, subject)}`);
}

/** Counts one operation against every limit, or throws `rate_limited` and counts none. */
export function consumeRateLimits(context: Context, limits: RateLimit[]): Promise<void> {
  const refs = limits.map(limit => getCounterRef(context, limit));
  return runExclusive(context, refs, () =>
    context.firestore.runTransaction(async transaction => {
      const snapshots = await transaction.getAll(...refs);
      const nowMs = context.getNowMs();

      limits.forEach((limit, index) => {
        const counter = parseDocument(context, counterSchema, snapshots[index]);
        // A counter that has expired, or been released to 0, starts a new window.
        const {count, expiresAt} =
          counter && counter.count > 0 && nowMs < counter.expiresAt
            ? counter
            : {count: 0, expiresAt: nowMs + limit.windowMs};
        if (count >= limit.maxCount) {
          throw createCallableError('rate_limited', `Rate limit ${limit.name} exceeded`);
        }
        transaction.set(getCounterRef(context, limit), {
          count: count + 1,
          expiresAt: Timestamp.fromMillis(expiresAt),
        });
      });
    }),
  );
}

/** Reverts one `consumeRateLimits` call. */
export async function releaseRateLimits(context: Context, limits: RateLimit[]): Promise<void> {
  const refs = limits.map(limit => getCounterRef(context, limit));
  await runExclusive(context, refs, () =>
    Promise.all(refs.map(ref => ref.update({count: FieldValue.increment(-1)}))),
  );
}
