import {inMemoryPersistence} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';
import {createEmulatorClients} from '../../../dev/createEmulatorClients';
import {LOCAL_HOST} from '../../../dev/settings';

// The SDK logs a warning for each write that the rules deny.
setLogLevel('error');

/** The app's Firebase clients, shared by the tests of one file. */
export const firebase = createEmulatorClients(LOCAL_HOST, inMemoryPersistence);
