import NetInfo from '@react-native-community/netinfo';
import {disableNetwork, doc, enableNetwork, onSnapshot} from 'firebase/firestore';
import {logError} from '../utils/logError';
import type {FirebaseClients} from './firebase';

const CONNECT_TIMEOUT_MS = 8_000;

// The default reachability check polls a Google URL on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Skips the SDK's reconnect backoff, which grows to a minute during an outage. */
export function restartFirestoreConnection({firestore}: FirebaseClients): void {
  disableNetwork(firestore)
    .then(() => enableNetwork(firestore))
    .catch(error => logError('Failed to restart the Firestore connection', error));
}

export function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}

/**
 * Reports false once Firestore has had no server connection for `CONNECT_TIMEOUT_MS`.
 * The delay keeps a launch or a connection restart from being reported as an outage.
 */
export function subscribeToServerReachability(
  {firestore}: FirebaseClients,
  listener: (isReachable: boolean) => void,
): () => void {
  const startTimer = () => setTimeout(() => listener(false), CONNECT_TIMEOUT_MS);
  let timer = startTimer();
  let isConnected = false;

  const unsubscribe = onSnapshot(
    doc(firestore, 'settings/provider'),
    {includeMetadataChanges: true},
    ({metadata}) => {
      if (!metadata.fromCache) {
        clearTimeout(timer);
        listener(true);
      } else if (isConnected) {
        timer = startTimer();
      }
      isConnected = !metadata.fromCache;
    },
  );

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
