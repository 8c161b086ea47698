import {callFunction} from './callables';
import type {FirebaseClients} from './firebase';

let latestRegistration: Promise<void> = Promise.resolve();

export function registerPushToken(firebase: FirebaseClients, pushToken: string): Promise<void> {
  latestRegistration = callFunction(firebase, 'registerPushToken', {pushToken});
  return latestRegistration;
}

export async function unregisterPushToken(
  firebase: FirebaseClients,
  pushToken: string,
): Promise<void> {
  // A registration that is still pending would add the token again.
  await Promise.allSettled([latestRegistration]);
  await callFunction(firebase, 'unregisterPushToken', {pushToken});
}
