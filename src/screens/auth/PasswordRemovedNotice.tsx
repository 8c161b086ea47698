import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useDependencies} from '../../platform/dependencies';
import {sendPasswordResetLink, signInWithToken} from '../../services/auth';
import {getLanguage} from '../../store/settingsStore';
import {ScreenIntro} from './ScreenIntro';
import {useAuthAction} from './useAuthAction';

type Props = {email: string; customToken: string};

/** Precedes the sign-in with `customToken`, because signing in unmounts this navigator. */
export function PasswordRemovedNotice({email, customToken}: Props) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const [isLinkSent, setIsLinkSent] = useState(false);
  const signIn = useAuthAction(() => signInWithToken(firebase, customToken));
  const sendLink = useAuthAction(async () => {
    await sendPasswordResetLink(firebase, email, getLanguage());
    setIsLinkSent(true);
  });

  return (
    <ScreenScrollView>
      <ScreenIntro
        icon="shield-key-outline"
        title={t('auth.passwordRemoved.title')}
        messageKey="auth.passwordRemoved.message"
        messageValues={{email}}
      />
      <Button
        label={t('auth.passwordRemoved.continue')}
        isBusy={signIn.isPending}
        onPress={signIn.run}
      />
      {isLinkSent ? (
        <Banner
          variant="success"
          icon="email-check-outline"
          message={t('auth.passwordRemoved.linkSent')}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('auth.reset.submit')}
          isBusy={sendLink.isPending}
          onPress={sendLink.run}
        />
      )}
    </ScreenScrollView>
  );
}
