import type {ProfileInput} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../components/controls/TextButton';
import {AppText} from '../../components/display/AppText';
import {BrandHeader} from '../../components/layout/BrandHeader';
import {Screen} from '../../components/layout/Screen';
import {useAction} from '../../hooks/useAction';
import {useSession} from '../../hooks/useSession';
import {useSignOut} from '../../hooks/useSessionLifecycle';
import {useDependencies} from '../../platform/dependencies';
import {createProfile} from '../../services/profile';
import {removeDraft} from '../../store/draftStore';
import {getLanguage} from '../../store/settingsStore';
import {spacing} from '../../theme/metrics';
import {ProfileForm} from './ProfileForm';

const DRAFT_KEY = 'profile/new';
const EMPTY_PROFILE: ProfileInput = {
  fullName: '',
  phone: '',
  address: {line: '', city: '', postcode: ''},
};

export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const session = useSession();
  const signOut = useAction(useSignOut());

  async function saveProfile(fields: ProfileInput): Promise<void> {
    await createProfile(firebase, session, {...fields, language: getLanguage()});
    removeDraft(DRAFT_KEY);
  }

  return (
    <Screen
      header={
        <BrandHeader
          trailing={
            <TextButton
              label={t('common.signOut')}
              isDisabled={signOut.isPending}
              onPress={signOut.run}
            />
          }
        />
      }
    >
      <ProfileForm
        initialProfile={EMPTY_PROFILE}
        draftKey={DRAFT_KEY}
        submitLabel={t('profile.setup.submit')}
        onSave={saveProfile}
      >
        <View style={styles.intro}>
          <AppText role="heading" variant="title">
            {t('profile.setup.title')}
          </AppText>
          <AppText color="textMuted">{t('profile.setup.message')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('profile.setup.account', {email: session.email})}
          </AppText>
        </View>
      </ProfileForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {gap: spacing.xs, padding: spacing.xs},
});
