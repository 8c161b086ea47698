import {useEffect} from 'react';
import {useDependencies, type Dependencies} from '../platform/dependencies';
import {unregisterPushToken} from '../services/pushTokens';
import {
  clearCredentials,
  refreshSession,
  subscribeToSession,
  type Session,
} from '../services/session';
import {
  completeSignOut,
  endSession,
  startSession,
  useSessionStore,
  type SessionEndReason,
} from '../store/sessionStore';
import {logError} from '../utils/logError';
import {hideToast} from '../utils/showToast';
import {useIsOnline} from './useIsOnline';
import {useOnForeground} from './useOnForeground';

function closeSession(
  {fileClient, localNotifier}: Dependencies,
  endReason: SessionEndReason,
): void {
  endSession(endReason);
  hideToast();
  fileClient.deleteAllFiles().catch(error => logError('Failed to delete cached files', error));
  localNotifier
    .cancelAllNotifications()
    .catch(error => logError('Failed to cancel displayed notifications', error));
}

/** The only session expiry path: Auth reports no user although nobody signed out. */
function handleAuthChange(dependencies: Dependencies, authSession: Session | null): void {
  const {session, endReason} = useSessionStore.getState();
  if (endReason === 'signing_out') {
    if (authSession === null) {
      completeSignOut();
    } else {
      // Auth restored the credentials of a sign-out that was interrupted.
      clearCredentials(dependencies.firebase);
    }
  } else if (authSession !== null) {
    startSession(authSession);
  } else if (session !== null) {
    closeSession(dependencies, 'expired');
  }
}

/** Keeps the session store equal to Firebase Auth's state. */
export function useSessionSync(): void {
  const dependencies = useDependencies();

  useEffect(
    () =>
      subscribeToSession(dependencies.firebase, authSession =>
        handleAuthChange(dependencies, authSession),
      ),
    [dependencies],
  );

  useOnForeground(() => refreshSession(dependencies.firebase));
}

async function unregisterDeviceToken({firebase, pushClient}: Dependencies): Promise<void> {
  const pushToken = await pushClient.getToken();
  if (pushToken !== null) {
    await unregisterPushToken(firebase, pushToken);
  }
}

/** Returns a function that signs out and removes the account's data. It works offline and never rejects. */
export function useSignOut(): () => Promise<void> {
  const dependencies = useDependencies();
  const isOnline = useIsOnline();

  return async () => {
    if (isOnline) {
      await unregisterDeviceToken(dependencies).catch(error =>
        logError('Failed to unregister the push token', error),
      );
    }
    closeSession(dependencies, 'signing_out');
    clearCredentials(dependencies.firebase);
  };
}
