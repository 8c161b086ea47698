import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {assertSessionNotRevoked, revokeSessions} from '../auth/sessions';
import type {UserContext} from '../context';
import {getCurrentUser} from './users';

/** Marks the account; the back office erases it. */
export async function requestAccountDeletion(context: UserContext): Promise<void> {
  const user = await getCurrentUser(context);
  // A retry after a lost response comes from the session that the first call revoked.
  if (user.deletionRequestedAt === undefined) {
    await assertSessionNotRevoked(context);
    await context.firestore
      .doc(`users/${user.id}`)
      .update({deletionRequestedAt: Timestamp.fromMillis(context.getNowMs())});
  }
  await revokeSessions(context, user.id);
}

export async function cancelAccountDeletion(context: UserContext): Promise<void> {
  await assertSessionNotRevoked(context);
  const user = await getCurrentUser(context);
  await context.firestore
    .doc(`users/${user.id}`)
    .update({deletionRequestedAt: FieldValue.delete()});
}
