import {userSchema, type User} from '@permea/domain';
import type {UserContext} from '../context';
import {createCallableError} from '../errors';
import {findDocument} from '../firestore/documents';

/** Returns `undefined` before profile setup. */
export function findCurrentUser(context: UserContext): Promise<User | undefined> {
  return findDocument(context, userSchema, `users/${context.userId}`);
}

export async function getCurrentUser(context: UserContext): Promise<User> {
  const user = await findCurrentUser(context);
  if (!user) {
    throw createCallableError('not_found', `users/${context.userId} not found`);
  }
  return user;
}
