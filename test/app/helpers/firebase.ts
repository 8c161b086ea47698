import {inMemoryPersistence} from 'firebase/auth';
import {createEmulatorClients} from '../../../dev/createEmulatorClients';
import {LOCAL_HOST} from '../../../dev/settings';

/** The app's Firebase clients, shared by the tests of one file. */
export const firebase = createEmulatorClients(LOCAL_HOST, inMemoryPersistence);
