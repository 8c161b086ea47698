// No imports: the phone and browser entry points load this module too.

/** The `demo-` prefix prevents the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-permea';

export const LOCAL_HOST = '127.0.0.1';

/** The emulator ports must match firebase.dev.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  metro: 8081,
  preview: 5173,
  // Separate, so that the browser tests can run beside `npm run dev`.
  testPreview: 4173,
} as const;
