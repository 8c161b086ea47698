import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {artworkColors, gradients} from '../../theme/colors';

export type GradientName = keyof typeof gradients;

type Props = {gradient?: GradientName};

/** Fills its parent with a gradient and two waves. Text on it uses the `onGradient` colours. */
export function WaveBackground({gradient = 'hero'}: Props) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={gradients[gradient].start} />
            <Stop offset="1" stopColor={gradients[gradient].end} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        <Path
          d="M0 76c16-12 30 6 50 0s30-20 50-12v36H0Z"
          fill={artworkColors.white}
          opacity={0.06}
        />
        <Path
          d="M0 90c18-10 32 2 52 0s30-12 48-6v16H0Z"
          fill={artworkColors.white}
          opacity={0.06}
        />
      </Svg>
    </View>
  );
}
