import {keychainEntries} from './nativeLibraryMocks';
import {render, screen, waitFor} from '@testing-library/react-native';
import {deleteApp, getApp} from 'firebase/app';
import {getAuth, signInWithCustomToken, signOut} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';
import {getFunctions, httpsCallable} from 'firebase/functions';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {URL, URLSearchParams} from 'react-native/Libraries/Blob/URL';
import {environment} from '../../../src/config/environment';

// Jest's resolver selects the Node build, which lacks getReactNativePersistence.
jest.mock('@firebase/auth', () => {
  const manifestPath = require.resolve('@firebase/auth/package.json');
  const entryPoint = require(manifestPath).exports['.']['react-native'].default;
  return jest.requireActual(require('node:path').join(manifestPath, '..', entryPoint));
});

function createPendingResponse() {
  return new Promise(() => {});
}

class FakeXMLHttpRequest {
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  abort = jest.fn();
}

let Root;

beforeAll(() => {
  // The mocked network never responds, which Firestore logs after 10 seconds.
  setLogLevel('silent');
  Object.assign(globalThis, {
    URL,
    URLSearchParams,
    XMLHttpRequest: FakeXMLHttpRequest,
    fetch: jest.fn(createPendingResponse),
  });
  Object.assign(environment, {
    FIREBASE_API_KEY: 'api-key',
    FIREBASE_PROJECT_ID: 'demo-release',
    FIREBASE_APP_ID: 'app-id',
    FIREBASE_FUNCTIONS_REGION: 'asia-south1',
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Permea');
  Root = getComponent();
});

afterEach(async () => {
  fetch.mockImplementation(createPendingResponse);
  await signOut(getAuth());
});

afterAll(() => deleteApp(getApp()));

it('reaches Sign in and hides the splash screen', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
});

it('sends a callable to its production host', async () => {
  fetch.mockImplementation(async () => Response.json({data: null}));

  await httpsCallable(getFunctions(getApp(), 'asia-south1'), 'requestCode')({});

  expect(fetch).toHaveBeenCalledWith(
    'https://asia-south1-demo-release.cloudfunctions.net/requestCode',
    expect.objectContaining({method: 'POST'}),
  );
});

it('stores the session in the Keychain', async () => {
  // One body answers both the sign-in request and the account lookup.
  const body = {
    idToken: 'id-token',
    refreshToken: 'refresh-token',
    expiresIn: '3600',
    users: [{localId: 'user-1'}],
  };
  fetch.mockImplementation(async () => Response.json(body));

  await signInWithCustomToken(getAuth(), 'custom-token');

  expect([...keychainEntries.values()]).toMatchObject([
    {password: expect.stringContaining('refresh-token')},
  ]);
});
