import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, isRetryableErrorCode, type AppErrorCode} from '../services/errors';
import {logError} from '../utils/logError';
import {showToast} from '../utils/showToast';
import {useIsMountedRef} from './useIsMountedRef';

/** Replaces the toast for the listed codes. `message` is the code's user-facing text. */
export type ErrorHandlers = Partial<Record<AppErrorCode, (message: string) => void>>;

export type Action<Arguments extends unknown[]> = {
  /** Never rejects, and is ignored while an earlier run is pending. */
  run: (...args: Arguments) => Promise<void>;
  isPending: boolean;
};

/**
 * Runs a user's asynchronous action. A failure shows a toast; when it may be
 * temporary, the toast's Retry repeats the action with the same arguments.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  errorHandlers: ErrorHandlers = {},
): Action<Arguments> {
  const {t} = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // A ref, because a second press can arrive before the next render.
  const isPendingRef = useRef(false);
  const isMountedRef = useIsMountedRef();
  const hideRetryToastRef = useRef<() => void>(undefined);

  // Retry must not act for a screen that is gone.
  useEffect(() => () => hideRetryToastRef.current?.(), []);

  function handleError(error: unknown, args: Arguments): void {
    const errorCode = getErrorCode(error);
    const message = t(`errors.${errorCode}`);
    const errorHandler = errorHandlers[errorCode];
    if (errorCode === 'server_error') {
      logError('Action failed', error);
    }
    if (errorHandler && isMountedRef.current) {
      errorHandler(message);
    } else if (isRetryableErrorCode(errorCode) && isMountedRef.current) {
      hideRetryToastRef.current = showToast({
        variant: 'danger',
        message,
        onRetry: () => run(...args),
      });
    } else if (errorCode !== 'session_expired') {
      // Sign in shows the reason for an expired session.
      showToast({variant: 'danger', message});
    }
  }

  async function run(...args: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    hideRetryToastRef.current?.();
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      handleError(error, args);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return {run, isPending};
}
