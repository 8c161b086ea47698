import {DEFAULT_FUNCTIONS_REGION} from '@permea/domain';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseClients, type FirebaseClients} from '../src/services/firebase';
import {PORTS, PROJECT_ID} from './settings';

export function createEmulatorClients(host: string, persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients(
    // The emulators accept any API key.
    {
      options: {projectId: PROJECT_ID, apiKey: 'emulator'},
      functionsRegion: DEFAULT_FUNCTIONS_REGION,
    },
    persistence,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return clients;
}
