import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {useBottomInset} from './contentInsets';

type Props = {children: ReactNode};

/** Holds a screen's main actions above the system bar and the keyboard. */
export function ScreenFooter({children}: Props) {
  const {colors} = useTheme();
  const paddingBottom = useBottomInset();
  return (
    <View
      style={[
        styles.footer,
        {backgroundColor: colors.surface, borderTopColor: colors.border, paddingBottom},
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
