// Entry point of debug builds. The polyfill must be first, as in index.js.
import 'react-native-url-polyfill/auto';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createNativeDependencies} from '../../src/platform/native/createNativeDependencies';
import {createKeychainStorage} from '../../src/platform/native/keychainStorage';
import {createAuthPersistence} from '../../src/services/authPersistence';
import {createEmulatorClients} from '../createEmulatorClients';
import {LOCAL_HOST} from '../settings';

// The iOS simulator shares the host's loopback interface; `npm run android` forwards the ports to it.
const firebase = createEmulatorClients(LOCAL_HOST, createAuthPersistence(createKeychainStorage()));
const dependencies = createNativeDependencies(firebase);

function Root(): ReactElement {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
