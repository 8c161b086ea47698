import {countCharacters, VALIDATION_CODES} from '@permea/domain';
import {useState} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {BaseTextInput, type BaseTextInputProps} from './BaseTextInput';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

type Props<Values extends FieldValues, Output> = Omit<FieldFrameProps, 'errorMessage'> &
  Omit<BaseTextInputProps, 'ref' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> & {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    icon?: IconName;
    /** The schema's limit, for the error text. Longer text is kept, so that a paste loses nothing. */
    characterLimit?: number;
    hasCounter?: boolean;
    /** Rewrites the text on each change. */
    formatText?: (text: string) => string;
  };

/** A react-hook-form text field. Its error `message` is a `ValidationCode` or user-facing text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  labelAccessory,
  trailing,
  hint,
  icon,
  characterLimit,
  hasCounter = false,
  formatText = text => text,
  ...inputProps
}: Props<Values, Output>) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: {ref, value = '', onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  const validationCode = VALIDATION_CODES.find(code => code === error?.message);
  const counter = hasCounter && (
    <AppText
      variant="caption"
      color="textMuted"
    >{`${countCharacters(value)}/${characterLimit}`}</AppText>
  );

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      labelAccessory={labelAccessory ?? counter}
      trailing={trailing}
      hint={hint}
      errorMessage={
        validationCode ? t(`validation.${validationCode}`, {characterLimit}) : error?.message
      }
      isFocused={isFocused}
    >
      {icon && <Icon name={icon} size={20} color="textMuted" />}
      <BaseTextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={text => onChange(formatText(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        // Keeps the keyboard open while the return key moves to the next field.
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
