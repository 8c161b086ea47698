import AsyncLock from 'async-lock';
import type {App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import type {Mailer} from './adapters/Mailer';
import type {PushSender} from './adapters/PushSender';

type Dependencies = {
  mailer: Mailer;
  /** Absent when no push gateway is configured. */
  pushSender?: PushSender;
  /** The HMAC key of stored sign-in codes and rate limit subjects. */
  hmacKey: string;
};

/** Everything that a handler uses besides its input. One function instance has one context. */
export type Context = Dependencies & {
  auth: Auth;
  firestore: Firestore;
  lock: AsyncLock;
  logger: Pick<typeof logger, 'warn' | 'error'>;
  getNowMs: () => number;
};

export type PublicContext = Context & {ipAddress: string};

export type UserContext = Context & {
  userId: string;
  /** The `auth_time` claim of the caller's ID token. */
  authTimeMs: number;
};

export function createContext(app: App, dependencies: Dependencies): Context {
  const firestore = getFirestore(app);
  firestore.settings({ignoreUndefinedProperties: true});
  return {
    ...dependencies,
    auth: getAuth(app),
    firestore,
    lock: new AsyncLock(),
    logger,
    getNowMs: Date.now,
  };
}
