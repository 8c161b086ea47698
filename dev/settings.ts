// No Node imports: the phone and browser entry points load this module too.
import {emulators} from '../firebase.dev.json';

/** The `demo-` prefix prevents the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-permea';

export const LOCAL_HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  smtp: 2525,
  metro: 8081,
  preview: 5173,
  // Separate, so that the browser tests can run beside `npm run dev`.
  testPreview: 4173,
} as const;
