import {useConnectionStore} from '../store/connectionStore';

export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isNetworkConnected && state.isServerReachable);
}
