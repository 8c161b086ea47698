import {TEXT_LIMITS} from '@permea/domain';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RadioGroup} from '../../components/controls/RadioGroup';
import {FieldError} from '../../components/forms/FieldError';
import {TextField} from '../../components/forms/TextField';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {
  CANCEL_REASON_OPTIONS,
  type CancelFormOutput,
  type CancelFormValues,
} from './cancelFormValues';

type Props = {control: Control<CancelFormValues, unknown, CancelFormOutput>};

export function CancelReasonFields({control}: Props) {
  const {t} = useTranslation();
  const {
    field: {value: selectedOption, onChange},
    fieldState: {error},
  } = useController({control, name: 'option'});
  const isKeyboardVisible = useIsKeyboardVisible();
  // With the options shown, the keyboard would cover the text field and the confirm button.
  const areOptionsHidden = selectedOption === 'other' && isKeyboardVisible;

  return (
    <>
      {!areOptionsHidden && (
        <RadioGroup
          accessibilityLabel={t('requests.cancel.reasonLabel')}
          options={CANCEL_REASON_OPTIONS.map(value => ({
            value,
            label: t(`requests.cancel.reasons.${value}`),
          }))}
          selectedValue={selectedOption}
          onSelect={onChange}
        />
      )}
      {error && <FieldError message={t('requests.cancel.reasonRequired')} />}
      {selectedOption === 'other' && (
        <TextField
          control={control}
          name="otherReason"
          label={t('requests.cancel.otherReasonLabel')}
          characterLimit={TEXT_LIMITS.cancelReason}
          hasCounter
          multiline
          autoFocus
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      )}
    </>
  );
}
