import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from '../display/AppText';
import {SplitRow} from '../layout/SplitRow';
import {FieldError} from './FieldError';

export type FieldFrameProps = {
  label: string;
  isOptional?: boolean;
  /** Shown at the end of the label's row. */
  labelAccessory?: ReactNode;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
};

type Props = FieldFrameProps & {isFocused: boolean; children: ReactNode};

/** The label, border, hint and error around an input. */
export function FieldFrame({
  label,
  isOptional,
  labelAccessory,
  trailing,
  hint,
  errorMessage,
  isFocused,
  children,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.field}>
      <SplitRow trailing={labelAccessory} minContentWidth={72}>
        <AppText variant="label">
          {label}
          {isOptional && (
            <AppText
              variant="label"
              weight={400}
              color="textMuted"
            >{` ${t('common.optional')}`}</AppText>
          )}
        </AppText>
      </SplitRow>
      <View
        style={[
          styles.box,
          {backgroundColor: colors.surface, borderColor: colors.inputBorder},
          isFocused && [styles.emphasizedBox, {borderColor: colors.primary}],
          !!errorMessage && [styles.emphasizedBox, {borderColor: colors.danger}],
        ]}
      >
        <View style={styles.content}>{children}</View>
        {trailing}
      </View>
      {!!errorMessage && <FieldError message={errorMessage} />}
      {!!hint && !errorMessage && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  // The padding offsets the thinner border, so that focus does not move the text.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    padding: 1,
    borderRadius: radius.input,
  },
  emphasizedBox: {borderWidth: 2, padding: 0},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingHorizontal: spacing.md,
  },
});
