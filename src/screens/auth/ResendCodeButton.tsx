import {SIGN_IN_CODE_RESEND_INTERVAL_MS} from '@permea/domain';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {AppText} from '../../components/display/AppText';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {spacing} from '../../theme/metrics';
import {showToast} from '../../utils/showToast';
import {useAuthAction} from './useAuthAction';

/** Reads the clock on each tick, because timers pause while the user is in the e-mail app. */
function useRemainingSeconds(durationMs: number): number {
  const [remainingMs, setRemainingMs] = useState(durationMs);

  useEffect(() => {
    const endMs = Date.now() + durationMs;
    const timer = setInterval(() => setRemainingMs(Math.max(0, endMs - Date.now())), 1000);
    return () => clearInterval(timer);
  }, [durationMs]);

  return Math.ceil(remainingMs / 1000);
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

type Props = {email: string; onSent: () => void};

/** Shows a countdown from its mount until the server accepts another request. */
export function ResendCodeButton({email, onSent}: Props) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const remainingSeconds = useRemainingSeconds(SIGN_IN_CODE_RESEND_INTERVAL_MS);
  const resendCode = useAuthAction(async () => {
    await callFunction(firebase, 'requestCode', {email});
    showToast({variant: 'success', message: t('auth.code.resent')});
    onSent();
  });

  return remainingSeconds > 0 ? (
    <AppText color="textMuted" align="center" style={styles.countdown}>
      {t('auth.code.resendCountdown', {time: formatDuration(remainingSeconds)})}
    </AppText>
  ) : (
    <Button
      variant="secondary"
      label={t('auth.code.resend')}
      isBusy={resendCode.isPending}
      onPress={resendCode.run}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {paddingVertical: spacing.xs, fontVariant: ['tabular-nums']},
});
