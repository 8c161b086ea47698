// Must be first. React Native's URL accepts invalid input, which makes the
// Firebase SDK parse the functions region as a custom domain.
import 'react-native-url-polyfill/auto';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {getFirebaseSettings} from './src/config/firebaseSettings';
import {createNativeDependencies} from './src/platform/native/createNativeDependencies';
import {createKeychainStorage} from './src/platform/native/keychainStorage';
import {createAuthPersistence} from './src/services/authPersistence';
import {createFirebaseClients} from './src/services/firebase';

const persistence = createAuthPersistence(createKeychainStorage());
const firebase = createFirebaseClients(getFirebaseSettings(), persistence);
const dependencies = createNativeDependencies(firebase);

function Root() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
