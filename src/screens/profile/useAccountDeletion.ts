import {useTranslation} from 'react-i18next';
import {create} from 'zustand';
import {useAction, type Action} from '../../hooks/useAction';
import {useSession} from '../../hooks/useSession';
import {useSignOut} from '../../hooks/useSessionLifecycle';
import {useDependencies} from '../../platform/dependencies';
import {requestAccountDeletion} from '../../services/profile';
import {showToast} from '../../utils/showToast';

/** A store, because `deletionRequestedAt` arrives, and unmounts Profile, before the callable returns. */
export const useIsRequestingDeletion = create(() => false);

/** Requests the deletion, then signs out. */
export function useAccountDeletion(): Action<[]> {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const {userId} = useSession();
  const signOut = useSignOut();

  return useAction(async () => {
    useIsRequestingDeletion.setState(true);
    try {
      await requestAccountDeletion(firebase, userId);
      await signOut();
      showToast({variant: 'info', message: t('profile.deletion.requested')});
    } finally {
      useIsRequestingDeletion.setState(false);
    }
  });
}
