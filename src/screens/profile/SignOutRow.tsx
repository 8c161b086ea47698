import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/display/Icon';
import {ListRow} from '../../components/display/ListRow';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {useAction} from '../../hooks/useAction';
import {useSignOut} from '../../hooks/useSessionLifecycle';
import {useAssetQueueStore} from '../../store/assetQueueStore';

/** Asks first when signing out would delete asset mutations that the server has not stored. */
export function SignOutRow() {
  const {t} = useTranslation();
  const signOut = useAction(useSignOut());
  const unsyncedCount = useAssetQueueStore(
    state => state.pendingMutations.length + state.rejectedMutations.length,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        leading={<Icon name="logout" color="primary" />}
        title={t(signOut.isPending ? 'profile.signOut.inProgress' : 'common.signOut')}
        hasChevron={false}
        onPress={() => (unsyncedCount > 0 ? setIsSheetVisible(true) : signOut.run())}
      />
      <ConfirmSheet
        isVisible={isSheetVisible && unsyncedCount > 0}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message', {count: unsyncedCount})}
        confirmLabel={t('profile.signOut.confirm')}
        cancelLabel={t('profile.signOut.cancel')}
        isBusy={signOut.isPending}
        onConfirm={signOut.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
