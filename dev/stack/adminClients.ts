import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {LOCAL_HOST, PORTS, PROJECT_ID} from '../settings';

// The functions initialize the default app, in this process too.
const APP_NAME = 'dev-tooling';

export type AdminClients = {auth: Auth; firestore: Firestore};

/** Points firebase-admin at the emulators, in this process and in its child processes. */
function setEmulatorEnvironment(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOCAL_HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOCAL_HOST}:${PORTS.firestore}`,
    // Prevents google-auth-library from probing for a Compute Engine metadata server.
    METADATA_SERVER_DETECTION: 'none',
  });
}

export function connectToEmulators(): AdminClients {
  setEmulatorEnvironment();
  let app = getApps().find(({name}) => name === APP_NAME);
  if (!app) {
    app = initializeApp({projectId: PROJECT_ID}, APP_NAME);
    getFirestore(app).settings({ignoreUndefinedProperties: true});
  }
  return {auth: getAuth(app), firestore: getFirestore(app)};
}
