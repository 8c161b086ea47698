import {zodResolver} from '@hookform/resolvers/zod';
import type {AssetInput} from '@permea/domain';
import {useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Button} from '../../components/controls/Button';
import {DraftRestoredBanner} from '../../components/feedback/DraftRestoredBanner';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {DiscardDraftGuard} from '../../components/overlays/DiscardDraftGuard';
import {useFormDraft} from '../../hooks/useFormDraft';
import {removeDraft} from '../../store/draftStore';
import type {LocalAsset} from '../../store/localAssets';
import {AssetDetailFields, AssetServiceFields} from './AssetFields';
import {
  assetDraftSchema,
  assetFormSchema,
  getChangedKeys,
  toAssetFormValues,
  type AssetFormValues,
} from './assetFormValues';
import {AssetTypeField} from './AssetTypeField';

export function getAssetDraftKey(assetId = 'new'): string {
  return `asset/${assetId}`;
}

type Props = {
  /** Undefined for a new asset. */
  asset?: LocalAsset;
  onSave: (fields: AssetInput, changedKeys: (keyof AssetInput)[]) => void;
  /** Shown under the fields. */
  children?: ReactNode;
};

export function AssetForm({asset, onSave, children}: Props) {
  const {t} = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // Fixed at mount, so that an edit from another device does not count as a change made here.
  const [defaultValues] = useState(() => toAssetFormValues(asset ?? {}));
  const form = useForm<AssetFormValues, unknown, AssetInput>({
    defaultValues,
    resolver: zodResolver(assetFormSchema),
  });
  const draftKey = getAssetDraftKey(asset?.id);
  const {isDraftRestored} = useFormDraft(form, draftKey, assetDraftSchema);

  const submitForm = form.handleSubmit(fields => {
    removeDraft(draftKey);
    onSave(fields, getChangedKeys(form.getValues(), defaultValues));
  });

  return (
    <FormProvider {...form}>
      <ScreenScrollView ref={scrollViewRef}>
        {isDraftRestored && <DraftRestoredBanner />}
        <AssetTypeField onFocusRequest={() => scrollViewRef.current?.scrollTo({y: 0})} />
        <AssetDetailFields />
        <AssetServiceFields />
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('assets.form.save')}
          isBusy={form.formState.isSubmitting || form.formState.isSubmitSuccessful}
          onPress={submitForm}
        />
      </ScreenFooter>
      <DiscardDraftGuard draftKey={draftKey} />
    </FormProvider>
  );
}
