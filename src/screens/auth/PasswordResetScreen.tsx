import {zodResolver} from '@hookform/resolvers/zod';
import {emailSchema} from '@permea/domain';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/display/Card';
import {Screen} from '../../components/layout/Screen';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import type {ScreenProps} from '../../navigation/routes';
import {useDependencies} from '../../platform/dependencies';
import {sendPasswordResetLink} from '../../services/auth';
import {getLanguage} from '../../store/settingsStore';
import {EmailField} from './CredentialFields';
import {ScreenIntro} from './ScreenIntro';
import {createFieldErrorHandler, useAuthAction} from './useAuthAction';

const formSchema = z.object({email: emailSchema});

export function PasswordResetScreen({route, navigation}: ScreenProps<'PasswordReset'>) {
  const {t} = useTranslation();
  const [recipient, setRecipient] = useState<string>();
  return (
    <Screen header={<ScreenHeader />}>
      {recipient === undefined ? (
        <PasswordResetForm initialEmail={route.params.email} onSent={setRecipient} />
      ) : (
        <ScreenScrollView>
          <ScreenIntro
            icon="email-check-outline"
            title={t('auth.reset.sentTitle')}
            messageKey="auth.reset.sentMessage"
            messageValues={{email: recipient}}
          />
          <Button label={t('auth.reset.backToSignIn')} onPress={navigation.goBack} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

type FormProps = {initialEmail: string; onSent: (email: string) => void};

function PasswordResetForm({initialEmail, onSent}: FormProps) {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const form = useForm({defaultValues: {email: initialEmail}, resolver: zodResolver(formSchema)});
  const sendLink = useAuthAction(
    form.handleSubmit(async ({email}) => {
      await sendPasswordResetLink(firebase, email, getLanguage());
      onSent(email);
    }),
    {rate_limited: createFieldErrorHandler(form, 'email')},
  );

  return (
    <FormProvider {...form}>
      <ScreenScrollView>
        <ScreenIntro
          icon="lock-reset"
          title={t('auth.reset.title')}
          messageKey="auth.reset.message"
        />
        <Card>
          <EmailField returnKeyType="send" onSubmitEditing={sendLink.run} />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('auth.reset.submit')} isBusy={sendLink.isPending} onPress={sendLink.run} />
      </ScreenFooter>
    </FormProvider>
  );
}
