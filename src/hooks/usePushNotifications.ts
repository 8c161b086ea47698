import {useEffect} from 'react';
import {useDependencies} from '../platform/dependencies';
import {markNotificationRead} from '../services/notifications';
import {logError} from '../utils/logError';
import {useAppNavigation} from './useAppNavigation';

function useMessageDisplay(): void {
  const {pushClient, localNotifier} = useDependencies();

  useEffect(
    () =>
      pushClient.onMessage(message =>
        localNotifier
          .displayNotification(message)
          .catch(error =>
            logError(`Failed to display notificationId ${message.data.notificationId}`, error),
          ),
      ),
    [pushClient, localNotifier],
  );
}

function useNotificationPresses(): void {
  const {firebase, localNotifier} = useDependencies();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      localNotifier.onPress(({notificationId, requestId}) => {
        markNotificationRead(firebase, notificationId);
        if (requestId) {
          navigation.navigate('RequestDetail', {requestId});
        }
      }),
    [firebase, localNotifier, navigation],
  );
}

/** Mounted once per session, after the navigation container is ready. */
export function usePushNotifications(): void {
  useMessageDisplay();
  useNotificationPresses();
}
