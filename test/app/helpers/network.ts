import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {restoreFetch} from './callables';
import {firebase} from './firebase';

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
export async function disconnectNetwork() {
  await disableNetwork(firebase.firestore);
  emitNetworkState(false);
}

/** Only reports the connection: the app has to reconnect Firestore. */
export function reportNetworkConnected() {
  emitNetworkState(true);
}

export async function resetNetwork() {
  restoreFetch();
  if (!isConnected) {
    isConnected = true;
    await enableNetwork(firebase.firestore);
  }
}
