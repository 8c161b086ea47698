import {zodResolver} from '@hookform/resolvers/zod';
import {emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema} from '@permea/domain';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../components/controls/Button';
import {TextButton} from '../../components/controls/TextButton';
import {AppText} from '../../components/display/AppText';
import {Card} from '../../components/display/Card';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useLegalLinks} from '../../hooks/useLegalLinks';
import {useProvider} from '../../hooks/useProvider';
import type {ScreenProps} from '../../navigation/routes';
import {useDependencies} from '../../platform/dependencies';
import {createAccount} from '../../services/auth';
import {getLanguage} from '../../store/settingsStore';
import {spacing} from '../../theme/metrics';
import {EmailField, PasswordField} from './CredentialFields';
import {ScreenIntro} from './ScreenIntro';
import {createFieldErrorHandler, useAuthAction} from './useAuthAction';

const formSchema = z.object({email: emailSchema, password: newPasswordSchema});

export function SignUpScreen({route}: ScreenProps<'SignUp'>) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const form = useForm({
    defaultValues: {email: route.params.email, password: ''},
    resolver: zodResolver(formSchema),
  });
  const signUp = useAuthAction(
    form.handleSubmit(credentials => createAccount(firebase, credentials, getLanguage())),
    {
      email_in_use: createFieldErrorHandler(form, 'email'),
      weak_password: createFieldErrorHandler(form, 'password'),
    },
  );

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>
        <ScreenIntro
          icon="account-plus-outline"
          title={t('auth.signUp.title')}
          messageKey="auth.signUp.message"
        />
        <Card>
          <FormProvider {...form}>
            <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField
              autoComplete="new-password"
              hint={t('auth.signUp.passwordHint', {minLength: MIN_PASSWORD_LENGTH})}
              onSubmitEditing={signUp.run}
            />
          </FormProvider>
        </Card>
        <LegalNotice />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('auth.signUp.submit')} isBusy={signUp.isPending} onPress={signUp.run} />
      </ScreenFooter>
    </Screen>
  );
}

function LegalNotice() {
  const {t} = useTranslation();
  const provider = useProvider().data;
  const links = useLegalLinks();
  if (!provider || links.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.signUp.agreement', {providerName: provider.name})}
      </AppText>
      <View style={styles.links}>
        {links.map(({field, label, onPress}) => (
          <TextButton key={field} label={label} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xl},
});
