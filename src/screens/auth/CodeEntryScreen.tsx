import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@permea/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import type {ScreenProps} from '../../navigation/routes';
import {CodeForm} from './CodeForm';
import {PasswordRemovedNotice} from './PasswordRemovedNotice';
import {ResendCodeButton} from './ResendCodeButton';
import {ScreenIntro} from './ScreenIntro';

export function CodeEntryScreen({route}: ScreenProps<'CodeEntry'>) {
  const {t} = useTranslation();
  const {email} = route.params;
  const [resendCount, setResendCount] = useState(0);
  const [pendingToken, setPendingToken] = useState<string>();

  return (
    <Screen header={<ScreenHeader />}>
      {pendingToken === undefined ? (
        // The key resets the form and the countdown for each new code.
        <ScreenScrollView key={resendCount}>
          <ScreenIntro
            icon="email-fast-outline"
            title={t('auth.code.title')}
            messageKey="auth.code.message"
            messageValues={{
              email,
              codeLength: SIGN_IN_CODE_LENGTH,
              minutes: SIGN_IN_CODE_TTL_MINUTES,
            }}
          />
          <CodeForm email={email} onPasswordRemoved={setPendingToken} />
          <ResendCodeButton email={email} onSent={() => setResendCount(resendCount + 1)} />
        </ScreenScrollView>
      ) : (
        <PasswordRemovedNotice email={email} customToken={pendingToken} />
      )}
    </Screen>
  );
}
