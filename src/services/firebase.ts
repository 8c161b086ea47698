import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {collection, doc, initializeFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export type FirebaseSettings = {options: FirebaseOptions; functionsRegion: string};

export type FirebaseClients = {auth: Auth; firestore: Firestore; functions: Functions};

export function createFirebaseClients(
  settings: FirebaseSettings,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(settings.options);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: initializeFirestore(app, {ignoreUndefinedProperties: true}),
    functions: getFunctions(app, settings.functionsRegion),
  };
}

/** Generates a random document id on the device; Hermes has no `crypto`. */
export function generateDocumentId({firestore}: FirebaseClients): string {
  return doc(collection(firestore, 'ids')).id;
}
