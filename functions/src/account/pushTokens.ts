import type {CallableInput} from '@permea/domain';
import {FieldValue, GrpcStatus} from 'firebase-admin/firestore';
import {assertSessionNotRevoked} from '../auth/sessions';
import type {Context, UserContext} from '../context';
import {ignoreErrorCode} from '../errors';
import {findCurrentUser} from './users';

// Bounds the gateway requests of one notification. The oldest tokens are evicted first.
const MAX_PUSH_TOKEN_COUNT = 20;

export async function removePushToken(
  {firestore}: Context,
  userId: string,
  pushToken: string,
): Promise<void> {
  await ignoreErrorCode(
    GrpcStatus.NOT_FOUND,
    firestore.doc(`users/${userId}`).update({pushTokens: FieldValue.arrayRemove(pushToken)}),
  );
}

/** Removes the token from every other account, and adds it to the caller's active profile, if any. */
export async function registerPushToken(
  context: UserContext,
  {pushToken}: CallableInput<'registerPushToken'>,
): Promise<void> {
  await assertSessionNotRevoked(context);
  const users = context.firestore.collection('users');

  const owners = await users.where('pushTokens', 'array-contains', pushToken).get();
  const otherOwners = owners.docs.filter(owner => owner.id !== context.userId);
  await Promise.all(otherOwners.map(owner => removePushToken(context, owner.id, pushToken)));

  const user = await findCurrentUser(context);
  if (!user || user.deletionRequestedAt !== undefined || user.pushTokens.includes(pushToken)) {
    return;
  }
  await users.doc(user.id).update({pushTokens: FieldValue.arrayUnion(pushToken)});
  const evictedTokens = [...user.pushTokens, pushToken].slice(0, -MAX_PUSH_TOKEN_COUNT);
  await Promise.all(evictedTokens.map(token => removePushToken(context, user.id, token)));
}

export function unregisterPushToken(
  context: UserContext,
  {pushToken}: CallableInput<'unregisterPushToken'>,
): Promise<void> {
  return removePushToken(context, context.userId, pushToken);
}
