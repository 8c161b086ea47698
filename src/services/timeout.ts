import {restartFirestoreConnection} from './connection';
import {AppError} from './errors';
import type {FirebaseClients} from './firebase';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Bounds a Firestore write, which otherwise stays pending while the server is unreachable. */
export function waitForWrite(firebase: FirebaseClients, write: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      restartFirestoreConnection(firebase);
      reject(new AppError('timeout', `Write was not acknowledged in ${REQUEST_TIMEOUT_MS} ms`));
    }, REQUEST_TIMEOUT_MS);
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
