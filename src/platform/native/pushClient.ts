import notifee, {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import type {FirebaseClients} from '../../services/firebase';
import {subscribeToNewNotifications} from '../../services/notifications';
import type {PushClient, PushPermissionStatus} from '../PushClient';
import {isChannelBlocked} from './notificationChannel';

const PERMISSION_REQUESTED_KEY = 'native/isPushPermissionRequested';
/** Android 13, the first version with a notification permission prompt. */
const MIN_PROMPT_API_LEVEL = 33;

// Android reports DENIED both before the first prompt and after a refusal.
async function isAndroidPromptPending(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= MIN_PROMPT_API_LEVEL &&
    (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
  );
}

async function getPermissionStatus(): Promise<PushPermissionStatus> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
}

async function requestPermission(): Promise<PushPermissionStatus> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermissionStatus();
}

function openSettings(): Promise<void> {
  // openNotificationSettings is a no-op on iOS.
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** Uses no push vendor: there is no token, and messages are new `notifications` documents. */
export function createPushClient(firebase: FirebaseClients): PushClient {
  return {
    getPermissionStatus,
    requestPermission,
    openSettings,
    getToken: async () => null,
    onMessage: listener => subscribeToNewNotifications(firebase, listener),
  };
}
