import {createContext, use} from 'react';
import type {Session} from '../services/session';

export const SessionContext = createContext<Session | null>(null);

/** For screens that are mounted only while a user is signed in. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}
