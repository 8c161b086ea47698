import type {ProfileInput} from '@permea/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {DiscardDraftGuard} from '../../components/overlays/DiscardDraftGuard';
import {useProfile} from '../../hooks/useProfile';
import type {ScreenProps} from '../../navigation/routes';
import {useDependencies} from '../../platform/dependencies';
import {updateProfile} from '../../services/profile';
import {removeDraft} from '../../store/draftStore';
import {getChangedValues} from '../../utils/getChangedValues';
import {showToast} from '../../utils/showToast';
import {ProfileForm} from './ProfileForm';

const DRAFT_KEY = 'profile';

export function ProfileEditScreen({navigation}: ScreenProps<'ProfileEdit'>) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  // Only fields that differ from this copy are written, so another device's edits survive.
  const [initialProfile] = useState(useProfile());

  async function saveProfile(fields: ProfileInput): Promise<void> {
    await updateProfile(firebase, initialProfile.id, getChangedValues(fields, initialProfile));
    removeDraft(DRAFT_KEY);
    showToast({variant: 'success', message: t('profile.form.saved')});
    // The user may have closed the screen while the write was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('profile.editTitle')} backAction="close" />}>
      <ProfileForm
        initialProfile={initialProfile}
        draftKey={DRAFT_KEY}
        submitLabel={t('profile.form.save')}
        onSave={saveProfile}
      />
      <DiscardDraftGuard draftKey={DRAFT_KEY} />
    </Screen>
  );
}
