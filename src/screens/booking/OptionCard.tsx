import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RadioCard} from '../../components/controls/RadioCard';
import {RadioIndicator} from '../../components/controls/RadioGroup';
import {spacing} from '../../theme/metrics';

type Props = {leading: ReactNode; isSelected: boolean; onPress: () => void; children: ReactNode};

export function OptionCard({leading, isSelected, onPress, children}: Props) {
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.content}>{children}</View>
      <RadioIndicator isSelected={isSelected} />
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md, padding: 6, paddingRight: 14},
  content: {flex: 1},
});
