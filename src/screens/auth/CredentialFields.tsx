import {useState, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/controls/IconButton';
import {TextField} from '../../components/forms/TextField';

type FieldProps = {hint?: string; onSubmitEditing: () => void};

type EmailFieldProps = FieldProps & {returnKeyType: 'next' | 'send'};

/** Edits the `email` of the enclosing `FormProvider`. */
export function EmailField(props: EmailFieldProps) {
  const {t} = useTranslation();
  const {control} = useFormContext<{email: string}>();
  return (
    <TextField
      control={control}
      name="email"
      label={t('auth.email')}
      icon="email-outline"
      keyboardType="email-address"
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

type PasswordFieldProps = FieldProps & {
  autoComplete: 'current-password' | 'new-password';
  labelAccessory?: ReactNode;
};

/** Edits the `password` of the enclosing `FormProvider`. */
export function PasswordField(props: PasswordFieldProps) {
  const {t} = useTranslation();
  const {control} = useFormContext<{password: string}>();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      control={control}
      name="password"
      label={t('auth.password')}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
