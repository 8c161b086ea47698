import {useEffect} from 'react';
import {useDependencies} from '../platform/dependencies';
import {
  restartFirestoreConnection,
  subscribeToNetwork,
  subscribeToServerReachability,
} from '../services/connection';
import {useConnectionStore} from '../store/connectionStore';
import {useOnForeground} from './useOnForeground';

const RECONNECT_INTERVAL_MS = 15_000;

/** Maintains the connection store, and reconnects Firestore, which receives no device events. */
export function useConnectionMonitor(): void {
  const {firebase} = useDependencies();
  const isWaitingForServer = useConnectionStore(
    state => state.isNetworkConnected && !state.isServerReachable,
  );

  useEffect(
    () =>
      subscribeToNetwork(isNetworkConnected => {
        if (isNetworkConnected && !useConnectionStore.getState().isNetworkConnected) {
          restartFirestoreConnection(firebase);
        }
        useConnectionStore.setState({isNetworkConnected});
      }),
    [firebase],
  );

  useEffect(
    () =>
      subscribeToServerReachability(firebase, isServerReachable =>
        useConnectionStore.setState({isServerReachable}),
      ),
    [firebase],
  );

  useEffect(() => {
    if (!isWaitingForServer) {
      return;
    }
    const timer = setInterval(() => restartFirestoreConnection(firebase), RECONNECT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [firebase, isWaitingForServer]);

  useOnForeground(() => restartFirestoreConnection(firebase));
}
