import {useEffect, useEffectEvent, useRef} from 'react';
import {useDependencies} from '../platform/dependencies';
import {callFunction} from '../services/callables';
import {markNotificationRead} from '../services/notifications';
import {logError} from '../utils/logError';
import {useAppNavigation} from './useAppNavigation';
import {useIsOnline} from './useIsOnline';
import {useProfileQuery} from './useProfile';

/** Tries on each reconnect until the profile has the token. */
function usePushTokenRegistration(): void {
  const {firebase, pushClient} = useDependencies();
  // A cached profile may list a token that another account has since taken over.
  const {data: profile, isLive} = useProfileQuery();
  const isOnline = useIsOnline();
  // Never reset: sign-out and account deletion remove the token while this hook is still mounted.
  const wasRegisteredRef = useRef(false);

  const registerToken = useEffectEvent(async (): Promise<void> => {
    const pushToken = await pushClient.getToken();
    if (pushToken === null) {
      return;
    }
    if (!profile?.pushTokens.includes(pushToken)) {
      await callFunction(firebase, 'registerPushToken', {pushToken});
    }
    wasRegisteredRef.current = true;
  });

  useEffect(() => {
    if (isLive && isOnline && !wasRegisteredRef.current) {
      registerToken().catch(error => logError('Failed to register the push token', error));
    }
  }, [isLive, isOnline]);
}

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
  usePushTokenRegistration();
  useMessageDisplay();
  useNotificationPresses();
}
