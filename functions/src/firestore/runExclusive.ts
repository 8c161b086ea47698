import type {DocumentReference} from 'firebase-admin/firestore';
import type {Context} from '../context';

/**
 * Queues this instance's operations on the same documents. Transactions alone guarantee
 * correctness; the queue keeps a burst of calls from ending in Firestore lock timeouts.
 */
export function runExclusive<Result>(
  {lock}: Context,
  refs: DocumentReference[],
  operation: () => Promise<Result>,
): Promise<Result> {
  // Acquiring unique keys in sorted order prevents deadlock.
  const keys = [...new Set(refs.map(ref => ref.path))].sort();
  return lock.acquire(keys, operation);
}
