import {zodResolver} from '@hookform/resolvers/zod';
import {emailSchema} from '@permea/domain';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../components/controls/Button';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {TextButton} from '../../components/controls/TextButton';
import {AppText} from '../../components/display/AppText';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDependencies} from '../../platform/dependencies';
import {signInWithPassword} from '../../services/auth';
import {callFunction} from '../../services/callables';
import {spacing} from '../../theme/metrics';
import {EmailField, PasswordField} from './CredentialFields';
import {createFieldErrorHandler, useAuthAction} from './useAuthAction';

const SIGN_IN_METHODS = ['password', 'code'] as const;
type SignInMethod = (typeof SIGN_IN_METHODS)[number];

const FORM_SCHEMAS = {
  password: z.object({email: emailSchema, password: z.string().min(1, 'required')}),
  code: z.object({email: emailSchema, password: z.string()}),
};

export function SignInForm() {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const navigation = useAppNavigation();
  const [method, setMethod] = useState<SignInMethod>('password');
  const form = useForm({
    defaultValues: {email: '', password: ''},
    resolver: zodResolver(FORM_SCHEMAS[method]),
  });
  const showEmailError = createFieldErrorHandler(form, 'email');
  const showPasswordError = createFieldErrorHandler(form, 'password');

  function openCodeEntry(email: string): void {
    // A new screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    navigation.navigate('CodeEntry', {email});
  }

  const signIn = useAuthAction(
    form.handleSubmit(credentials => signInWithPassword(firebase, credentials)),
    {
      wrong_password: showPasswordError,
      rate_limited: showPasswordError,
      account_disabled: showEmailError,
    },
  );
  const requestCode = useAuthAction(
    form.handleSubmit(async ({email}) => {
      await callFunction(firebase, 'requestCode', {email});
      openCodeEntry(email);
    }),
    {rate_limited: showEmailError},
  );

  function navigateWithEmail(screen: 'SignUp' | 'PasswordReset'): void {
    navigation.navigate(screen, {email: form.getValues('email')});
  }

  return (
    <FormProvider {...form}>
      <SegmentedControl
        options={SIGN_IN_METHODS.map(value => ({value, label: t(`auth.signIn.methods.${value}`)}))}
        selectedValue={method}
        onSelect={value => {
          setMethod(value);
          form.clearErrors();
        }}
      />
      {method === 'password' ? (
        <>
          <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
          <PasswordField
            autoComplete="current-password"
            labelAccessory={
              <TextButton
                label={t('auth.signIn.forgotPassword')}
                onPress={() => navigateWithEmail('PasswordReset')}
              />
            }
            onSubmitEditing={signIn.run}
          />
          <Button label={t('auth.signIn.submit')} isBusy={signIn.isPending} onPress={signIn.run} />
        </>
      ) : (
        <>
          <EmailField
            hint={t('auth.signIn.codeHint')}
            returnKeyType="send"
            onSubmitEditing={requestCode.run}
          />
          <Button
            label={t('auth.signIn.sendCode')}
            isBusy={requestCode.isPending}
            onPress={requestCode.run}
          />
          <Button
            variant="secondary"
            label={t('auth.signIn.enterCode')}
            onPress={form.handleSubmit(({email}) => openCodeEntry(email))}
          />
        </>
      )}
      <View style={styles.signUpRow}>
        <AppText color="textMuted">{t('auth.signIn.signUpPrompt')}</AppText>
        <TextButton label={t('auth.signIn.signUp')} onPress={() => navigateWithEmail('SignUp')} />
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  signUpRow: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs},
});
