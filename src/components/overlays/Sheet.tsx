import {NavigationContext} from '@react-navigation/native';
import {use, useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnimatedNumber} from '../../hooks/useAnimatedNumber';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AppText} from '../display/AppText';
import {useBottomInset} from '../layout/contentInsets';
import {ToastHost} from './ToastHost';

const ENTRY_OFFSET = 240;

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Mounted only while the sheet is visible. */
  children?: ReactNode;
};

export function Sheet({isVisible, ...contentProps}: SheetProps) {
  const {onClose} = contentProps;
  // Undefined outside a navigator.
  const navigation = use(NavigationContext);

  // A modal would stay above a screen that a notification or a link opens.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onClose) : undefined),
    [navigation, isVisible, onClose],
  );

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={onClose}
    >
      <SheetContent {...contentProps} />
      {/* A modal covers the app's own toast host. */}
      <ToastHost />
    </Modal>
  );
}

function SheetContent({onClose, title, message, children}: Omit<SheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const translateY = useAnimatedNumber(0, ENTRY_OFFSET);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, {backgroundColor: colors.scrim}]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={[styles.scrim, {minHeight: insets.top + sizes.touchTarget}]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, {backgroundColor: colors.surface, transform: [{translateY}]}]}
      >
        <ScrollView
          bounces={false}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, {paddingBottom}]}
        >
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {!!message && <AppText color="textMuted">{message}</AppText>}
          </View>
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  scrim: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: {gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: 20},
  heading: {gap: spacing.xs, paddingBottom: spacing.xs},
});
