import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Animated, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {Icon} from '../../components/display/Icon';
import {useIsReduceMotionEnabled} from '../../hooks/useIsReduceMotionEnabled';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';

// Starts the animation as the screen's transition ends.
const ANIMATION_DELAY_MS = 250;

export function BookingConfirmation() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const title = t('requests.confirmation.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.card, {backgroundColor: colors.successContainer}]}>
      <AnimatedCheckmark />
      <View style={styles.text}>
        <AppText variant="heading" color="success">
          {title}
        </AppText>
        <AppText variant="label" weight={400} color="success">
          {t('requests.confirmation.message')}
        </AppText>
      </View>
    </View>
  );
}

function AnimatedCheckmark() {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [scale] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReduceMotionEnabled) {
      scale.setValue(1);
      return;
    }
    Animated.spring(scale, {
      toValue: 1,
      delay: ANIMATION_DELAY_MS,
      bounciness: 14,
      useNativeDriver: true,
    }).start();
  }, [scale, isReduceMotionEnabled]);

  return (
    <Animated.View style={{transform: [{scale}]}}>
      <Icon name="check-circle" size={44} color="success" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  text: {flex: 1},
});
