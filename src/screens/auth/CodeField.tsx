import {SIGN_IN_CODE_LENGTH} from '@permea/domain';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {BaseTextInput} from '../../components/forms/BaseTextInput';
import {FieldError} from '../../components/forms/FieldError';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {parseCodeInput} from './parseCodeInput';

type Props = {control: Control<{code: string}>; onChange: (code: string) => void};

/** One invisible input covers the boxes, so that paste, autofill and screen readers see one field. */
export function CodeField({control, onChange}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: {ref, value: code, onChange: setCode},
    fieldState: {error},
  } = useController({control, name: 'code'});
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);
  const errorMessage =
    error?.message === 'invalid_sign_in_code'
      ? t('validation.invalid_sign_in_code')
      : error?.message;

  function handleChangeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (nextCode !== code) {
      setCode(nextCode);
      onChange(nextCode);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                {backgroundColor: colors.surface, borderColor: colors.inputBorder},
                isFocused &&
                  index === activeIndex && [styles.emphasizedBox, {borderColor: colors.primary}],
                error && [styles.emphasizedBox, {borderColor: colors.danger}],
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <BaseTextInput
          ref={ref}
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {!!errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.md, paddingBottom: spacing.sm},
  boxes: {flexDirection: 'row', gap: spacing.sm},
  // The padding offsets the thinner border, so that focus does not resize a box.
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    padding: 1,
    borderRadius: radius.input,
  },
  emphasizedBox: {borderWidth: 2, padding: 0},
  // iOS delivers no touch at an opacity of 0.01 or less. With tiny text, a tap puts the caret at the end.
  input: {opacity: 0.02, color: 'transparent', fontSize: 1},
});
