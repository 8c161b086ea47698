import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {ScreenGradient} from '../artwork/ScreenGradient';
import {OfflineBanner} from '../feedback/OfflineBanner';

type Props = {
  header: ReactNode;
  /** Controls that stay in place under the header, such as a search field. */
  toolbar?: ReactNode;
  /** When the screen's data was cached, for the Offline banner. */
  savedAt?: number;
  children: ReactNode;
};

export function Screen({header, toolbar, savedAt, children}: Props) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android needs "padding" too: under edge-to-edge the keyboard does not resize the window.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.background}]}
    >
      <ScreenGradient />
      <View style={[styles.top, {marginTop: Math.max(insets.top, spacing.sm)}]}>
        {header}
        <OfflineBanner savedAt={savedAt} />
        {toolbar}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  top: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
