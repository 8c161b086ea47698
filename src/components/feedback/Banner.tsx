import {NavigationContext} from '@react-navigation/native';
import {use, useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import type {ColorVariant} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import {TextButton} from '../controls/TextButton';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {SplitRow} from '../layout/SplitRow';

type Props = {
  variant: ColorVariant;
  icon: IconName;
  title?: string;
  message: string;
  actions?: {label: string; onPress: () => void}[];
};

export function Banner({variant, icon, title, message, actions = []}: Props) {
  const {colors} = useTheme();
  // `infoContainer` is nearly the colour of the screen's gradient.
  const backgroundColor = variant === 'info' ? colors.surfaceRaised : colors[`${variant}Container`];
  const navigation = use(NavigationContext);

  useEffect(() => {
    // aria-live has no effect on iOS.
    if (Platform.OS === 'ios' && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(joinDetails(title, message));
    }
  }, [navigation, title, message]);

  return (
    <View role="alert" aria-live="polite" style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} size={20} color={variant} />
      <SplitRow
        style={styles.content}
        minContentWidth={160}
        trailing={
          actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map(action => (
                <TextButton key={action.label} {...action} color={variant} />
              ))}
            </View>
          )
        }
      >
        <View style={styles.text}>
          {!!title && (
            <AppText variant="label" weight={600} color={variant} style={styles.line}>
              {title}
            </AppText>
          )}
          <AppText variant="label" weight={400} color={variant} style={styles.line}>
            {message}
          </AppText>
        </View>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.input,
  },
  content: {flex: 1, columnGap: spacing.lg, rowGap: spacing.sm},
  text: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  line: {flexShrink: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xl},
});
