import {useEffect, useEffectEvent, useRef} from 'react';
import {useDependencies} from '../platform/dependencies';
import {registerPushToken} from '../services/pushTokens';
import {logError} from '../utils/logError';
import {useIsOnline} from './useIsOnline';
import {useProfileQuery} from './useProfile';

/**
 * Tries on each reconnect until the profile has the token. It also runs without an active
 * profile, where the call only removes the token from the phone's previous account.
 */
export function usePushTokenRegistration(): void {
  const {firebase, pushClient} = useDependencies();
  // A cached profile may list a token that another account has since taken over.
  const {data: profile, isLive} = useProfileQuery();
  const hasActiveProfile = !!profile && profile.deletionRequestedAt === undefined;
  const isOnline = useIsOnline();
  // Never reset: sign-out and account deletion remove the token while this hook is still mounted.
  const wasRegisteredRef = useRef(false);

  const registerToken = useEffectEvent(async (): Promise<void> => {
    const pushToken = await pushClient.getToken();
    if (pushToken === null) {
      return;
    }
    if (!profile?.pushTokens.includes(pushToken)) {
      await registerPushToken(firebase, pushToken);
    }
    if (hasActiveProfile) {
      wasRegisteredRef.current = true;
    }
  });

  useEffect(() => {
    if (isLive && isOnline && !wasRegisteredRef.current) {
      registerToken().catch(error => logError('Failed to register the push token', error));
    }
  }, [isLive, isOnline, hasActiveProfile]);
}
