import {useCallback, useEffect, useState} from 'react';
import {useDependencies} from '../platform/dependencies';
import type {PushPermissionStatus} from '../platform/PushClient';
import {logError} from '../utils/logError';
import {useAction} from './useAction';
import {useOnForeground} from './useOnForeground';

type PushPermission = {
  /** Undefined until the first read completes. */
  status: PushPermissionStatus | undefined;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
};

export function usePushPermission(): PushPermission {
  const {pushClient} = useDependencies();
  const [status, setStatus] = useState<PushPermissionStatus>();
  const requestAction = useAction(async () => setStatus(await pushClient.requestPermission()));
  const openSettingsAction = useAction(() => pushClient.openSettings());

  const refreshStatus = useCallback(() => {
    pushClient
      .getPermissionStatus()
      .then(setStatus, error => logError('Failed to read the push permission', error));
  }, [pushClient]);

  useEffect(refreshStatus, [refreshStatus]);
  // The user may have changed the permission in the system settings.
  useOnForeground(refreshStatus);

  return {status, requestPermission: requestAction.run, openSettings: openSettingsAction.run};
}
