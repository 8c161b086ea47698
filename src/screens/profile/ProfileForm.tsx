import {zodResolver} from '@hookform/resolvers/zod';
import {TEXT_LIMITS, type ProfileInput} from '@permea/domain';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/display/Card';
import {SectionHeader} from '../../components/display/SectionHeader';
import {ActionHint} from '../../components/feedback/ActionHint';
import {DraftRestoredBanner} from '../../components/feedback/DraftRestoredBanner';
import {AddressFields} from '../../components/forms/AddressFields';
import {TextField} from '../../components/forms/TextField';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAction} from '../../hooks/useAction';
import {useFormDraft} from '../../hooks/useFormDraft';
import {useIsOnline} from '../../hooks/useIsOnline';
import {LocationPinField} from './LocationPinField';
import {
  profileDraftSchema,
  profileFormSchema,
  toProfileFormValues,
  type ProfileFormValues,
} from './profileFormValues';

type Props = {
  initialProfile: ProfileInput;
  draftKey: string;
  submitLabel: string;
  /** Must remove the draft once `fields` are stored. */
  onSave: (fields: ProfileInput) => Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
};

export function ProfileForm({initialProfile, draftKey, submitLabel, onSave, children}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<ProfileFormValues, unknown, ProfileInput>({
    defaultValues: toProfileFormValues(initialProfile),
    resolver: zodResolver(profileFormSchema),
  });
  const {isDraftRestored} = useFormDraft(form, draftKey, profileDraftSchema);
  const saveProfile = useAction(form.handleSubmit(onSave));

  return (
    <FormProvider {...form}>
      <ScreenScrollView>
        {children}
        {isDraftRestored && <DraftRestoredBanner />}
        <Card>
          <TextField
            control={form.control}
            name="fullName"
            label={t('profile.form.fullName')}
            characterLimit={TEXT_LIMITS.fullName}
            icon="account-outline"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('phone')}
          />
          <TextField
            control={form.control}
            name="phone"
            label={t('profile.form.phone')}
            icon="phone-outline"
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('address.line')}
          />
        </Card>
        <SectionHeader title={t('profile.form.address')} />
        <Card>
          <AddressFields />
          <LocationPinField savedAddress={initialProfile.address} />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={submitLabel}
          isBusy={saveProfile.isPending}
          isDisabled={!isOnline}
          onPress={saveProfile.run}
        />
        {!isOnline && <ActionHint message={t('profile.form.offline')} />}
      </ScreenFooter>
    </FormProvider>
  );
}
