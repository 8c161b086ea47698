import {zodResolver} from '@hookform/resolvers/zod';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MAX_ATTEMPT_COUNT,
  signInCodeSchema,
  type CallableOutput,
} from '@permea/domain';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button} from '../../components/controls/Button';
import {useDependencies} from '../../platform/dependencies';
import {signInWithToken} from '../../services/auth';
import {callFunction} from '../../services/callables';
import {CodeField} from './CodeField';
import {createFieldErrorHandler, useAuthAction} from './useAuthAction';

const formSchema = z.object({code: signInCodeSchema});

type Props = {email: string; onPasswordRemoved: (customToken: string) => void};

export function CodeForm({email, onPasswordRemoved}: Props) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const form = useForm({
    defaultValues: {code: ''},
    resolver: zodResolver(formSchema),
    reValidateMode: 'onSubmit',
  });
  const verificationRef = useRef<CallableOutput<'verifyCode'>>(undefined);
  const [remainingAttemptCount, setRemainingAttemptCount] = useState(
    SIGN_IN_CODE_MAX_ATTEMPT_COUNT,
  );
  const showCodeError = createFieldErrorHandler(form, 'code');

  async function signInWithCode({code}: {code: string}): Promise<void> {
    // A code works once, so a retry after a failed sign-in reuses the token.
    verificationRef.current ??= await callFunction(firebase, 'verifyCode', {email, code});
    const {customToken, isPasswordRemoved} = verificationRef.current;
    if (isPasswordRemoved) {
      onPasswordRemoved(customToken);
    } else {
      await signInWithToken(firebase, customToken);
    }
  }

  const submitCode = useAuthAction(() => form.handleSubmit(signInWithCode)(), {
    invalid_code(message) {
      setRemainingAttemptCount(count => count - 1);
      // Past the limit, verifyCode answers invalid_code to the correct code too.
      const isLastAttempt = remainingAttemptCount <= 1;
      showCodeError(isLastAttempt ? t('auth.code.tooManyAttempts') : message);
    },
    account_disabled: showCodeError,
  });

  function handleCodeChange(code: string): void {
    form.clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH) {
      submitCode.run();
    }
  }

  return (
    <>
      <CodeField control={form.control} onChange={handleCodeChange} />
      <Button
        label={t('auth.code.submit')}
        isBusy={submitCode.isPending}
        isDisabled={remainingAttemptCount <= 0}
        onPress={submitCode.run}
      />
    </>
  );
}
