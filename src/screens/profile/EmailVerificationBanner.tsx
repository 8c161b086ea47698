import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/feedback/Banner';
import {useAction} from '../../hooks/useAction';
import {useSession} from '../../hooks/useSession';
import {useDependencies} from '../../platform/dependencies';
import {sendVerificationLink} from '../../services/auth';
import {refreshSession} from '../../services/session';
import {getLanguage} from '../../store/settingsStore';
import {showToast} from '../../utils/showToast';

export function EmailVerificationBanner() {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const {email} = useSession();
  const sendLink = useAction(async () => {
    await sendVerificationLink(firebase, getLanguage());
    showToast({variant: 'success', message: t('profile.verification.sent', {email})});
  });

  // The link may have been opened on another device.
  useEffect(() => refreshSession(firebase), [firebase]);

  return (
    <Banner
      variant="warning"
      icon="email-alert-outline"
      title={t('profile.verification.title')}
      message={t('profile.verification.message')}
      actions={[{label: t('profile.verification.resend'), onPress: sendLink.run}]}
    />
  );
}
