import {create} from 'zustand';

// Both start as true, so that the Offline banner does not flash at start-up.
export const useConnectionStore = create(() => ({
  isNetworkConnected: true,
  isServerReachable: true,
}));
