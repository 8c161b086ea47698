import type {ComponentPropsWithRef} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useLanguage} from '../../store/settingsStore';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {getTextStyle, MAX_FONT_SCALE} from '../../theme/typography';

export type BaseTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A themed, borderless input. Its parent draws the border and the focus state. */
export function BaseTextInput({style, ...inputProps}: BaseTextInputProps) {
  const {colors, colorScheme} = useTheme();
  // On iOS, lineHeight moves a single-line input's text off centre.
  const {lineHeight, ...fontStyle} = getTextStyle('strong', useLanguage(), 400);
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        {color: colors.text},
        inputProps.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 72,
    marginVertical: spacing.md,
    paddingVertical: 0,
    textAlignVertical: 'top',
  },
});
