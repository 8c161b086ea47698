import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {PROJECT_ID} from '../../dev/settings';
import {connectToEmulators} from '../../dev/stack/adminClients';

connectToEmulators();

/** Triggers run only in `PROJECT_ID`. test/setup/functionsProject.js selects another project. */
export const TEST_PROJECT_ID = process.env.TEST_PROJECT_ID ?? PROJECT_ID;

const app = initializeApp({projectId: TEST_PROJECT_ID}, 'test-helpers');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
adminFirestore.settings({ignoreUndefinedProperties: true});
