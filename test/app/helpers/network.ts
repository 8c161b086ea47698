import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {firebase} from './firebase';

const originalFetch = globalThis.fetch;
const networkListeners = new Set<(state: {isConnected: boolean}) => void>();
let isConnected = true;

jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
  networkListeners.add(listener);
  listener({isConnected});
  return () => void networkListeners.delete(listener);
});

function emitNetworkState(nextIsConnected: boolean) {
  isConnected = nextIsConnected;
  act(() => networkListeners.forEach(listener => listener({isConnected})));
}

/** Works before and after `renderApp`. */
export async function goOffline() {
  await disableNetwork(firebase.firestore);
  emitNetworkState(false);
}

/** Only reports the connection: the app has to reconnect Firestore. */
export function goOnline() {
  emitNetworkState(true);
}

export async function resetNetwork() {
  globalThis.fetch = originalFetch;
  if (!isConnected) {
    isConnected = true;
    await enableNetwork(firebase.firestore);
  }
}

/** Answers the next request to the callable `name` with `handler`, which may forward it. */
export function interceptNextCall(
  name: string,
  handler: (forwardRequest: () => Promise<Response>) => Promise<Response>,
) {
  globalThis.fetch = (url, options) => {
    if (!String(url).endsWith(`/${name}`)) {
      return originalFetch(url, options);
    }
    globalThis.fetch = originalFetch;
    return handler(() => originalFetch(url, options));
  };
}

/** Silences the app's log for a failure that the test causes, and returns the spy. */
export function spyOnErrorLog() {
  return jest.spyOn(console, 'warn').mockImplementation();
}

/** The next call gets HTTP 500 and does not reach the function. */
export function failNextCall(name: string) {
  spyOnErrorLog();
  interceptNextCall(name, async () => new Response(null, {status: 500}));
}

/** The next call runs on the server, but its response is lost. */
export function dropNextResponse(name: string) {
  spyOnErrorLog();
  interceptNextCall(name, async forwardRequest => {
    await forwardRequest();
    throw new TypeError('Network request failed');
  });
}
