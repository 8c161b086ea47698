import type {PushClient, PushPermissionStatus} from '../../src/platform/PushClient';
import type {FirebaseClients} from '../../src/services/firebase';
import {subscribeToNewNotifications} from '../../src/services/notifications';

// Set this localStorage key to `denied` to preview that state.
const PERMISSION_KEY = 'preview/pushPermission';
const TOKEN_KEY = 'preview/pushToken';

function readPermission(): PushPermissionStatus {
  const status = localStorage.getItem(PERMISSION_KEY);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

export function createPushClient(firebase: FirebaseClients): PushClient {
  return {
    getPermissionStatus: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') {
        localStorage.setItem(PERMISSION_KEY, 'granted');
      }
      return readPermission();
    },
    // Acts as a user who grants the permission in the settings and returns to the app.
    async openSettings() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      document.dispatchEvent(new Event('visibilitychange'));
    },
    // Fixed per browser profile, as a real token is per phone.
    async getToken() {
      const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
      localStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage: listener => subscribeToNewNotifications(firebase, listener),
  };
}
