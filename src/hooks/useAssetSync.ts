import {useEffect, useState} from 'react';
import {i18n} from '../i18n/i18n';
import {useDependencies} from '../platform/dependencies';
import {sendAssetMutation} from '../services/assets';
import {dequeueMutation, useAssetQueueStore} from '../store/assetQueueStore';
import {logError} from '../utils/logError';
import {showToast} from '../utils/showToast';
import {useIsOnline} from './useIsOnline';
import {useSession} from './useSession';

const RETRY_DELAY_MS = 5_000;

/** While online, sends the first queued mutation; removing it from the queue sends the next. */
export function useAssetSync(): void {
  const {firebase} = useDependencies();
  const {userId} = useSession();
  const isOnline = useIsOnline();
  const mutation = useAssetQueueStore(state => state.pendingMutations[0]);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (mutation === undefined || !isOnline) {
      return;
    }
    sendAssetMutation(firebase, userId, mutation).then(
      result => {
        if (dequeueMutation(mutation.id, result) && result === 'rejected') {
          showToast({
            variant: 'danger',
            message: i18n.t(`assets.rejected.${mutation.kind}`, {
              nickname: mutation.fields.nickname,
            }),
          });
        }
      },
      error => {
        logError(`Failed to send mutation ${mutation.id}`, error);
        setTimeout(() => setRetryCount(retryCount + 1), RETRY_DELAY_MS);
      },
    );
  }, [firebase, userId, isOnline, mutation, retryCount]);
}
