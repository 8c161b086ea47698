import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {gradients} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {WaveBackground, type GradientName} from '../artwork/WaveBackground';

type Props = {gradient?: GradientName; children: ReactNode};

export function GradientCard({gradient = 'hero', children}: Props) {
  return (
    <View style={[styles.card, {backgroundColor: gradients[gradient].end}]}>
      <WaveBackground gradient={gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.hero, padding: 20, gap: spacing.md, overflow: 'hidden'},
});
