import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanup, render, screen} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {signInWithEmailAndPassword, signOut} from 'firebase/auth';
import {doc, getDocFromServer, waitForPendingWrites} from 'firebase/firestore';
import {App} from '../../../src/App';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {adminAuth} from '../../helpers/admin';
import {getRouteStackEntry, type Route} from '../../helpers/routeStack';
import type {Credentials} from '../../helpers/seed';
import {firebase} from './firebase';
import {resetNetwork} from './network';

const originalWarn = console.warn;

/** The fakes of the current test. Configure them before `renderApp`. */
export let device = createFakeDevice();

afterEach(async () => {
  cleanup();
  await resetNetwork();
  await waitForPendingWrites(firebase.firestore);
  // The emulator keeps the listeners of a closed stream, which slows every later write.
  // This read follows their removal on the stream, which signOut then closes.
  await Promise.allSettled([getDocFromServer(doc(firebase.firestore, 'slots/missing'))]);
  await signOut(firebase.auth);
  await AsyncStorage.clear();
  device = createFakeDevice();
  console.warn = originalWarn;
});

afterAll(() => deleteApp(firebase.auth.app));

export async function signInAs({email, password}: Credentials) {
  await signInWithEmailAndPassword(firebase.auth, email, password);
}

/** Renders the whole app against the emulators: signed out, or as `user` on `route` (Home by default). */
export async function renderApp(user?: Credentials, route?: Route) {
  if (user) {
    await signInAs(user);
  }
  if (user && route) {
    const {name, value} = getRouteStackEntry(user.id, route);
    await AsyncStorage.setItem(name, value);
  }
  render(<App dependencies={{firebase, ...device}} />);
}

/** Remounts the app, which reloads all of its state from AsyncStorage. */
export async function restartApp() {
  screen.unmount();
  await renderApp();
}

/** Makes the server reject the refresh token. `user` can sign in again afterwards. */
export async function expireSession(user: Credentials) {
  await adminAuth.updateUser(user.id, {disabled: true});
  await expect(firebase.auth.currentUser?.getIdToken(true)).rejects.toThrow('auth/user-disabled');
  await adminAuth.updateUser(user.id, {disabled: false});
}
