import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasDraft, removeDraft, useHasDraft} from '../../store/draftStore';
import {ConfirmSheet} from './ConfirmSheet';

type Props = {draftKey: string};

/** Asks before its screen is left while `draftKey` has a draft. After a save, remove the draft first. */
export function DiscardDraftGuard({draftKey}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(useHasDraft(draftKey), ({data}) => {
    // A save removes the draft and navigates before this component renders again.
    // A screen under another cannot ask, and leaves its draft stored.
    if (hasDraft(draftKey) && navigation.isFocused()) {
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  function discardDraft(): void {
    removeDraft(draftKey);
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title={t('common.draft.discardTitle')}
      message={t('common.draft.discardMessage')}
      confirmLabel={t('common.draft.discard')}
      cancelLabel={t('common.draft.keepEditing')}
      onConfirm={discardDraft}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
