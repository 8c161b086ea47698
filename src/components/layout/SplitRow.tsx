import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../theme/metrics';

type Props = {
  children: ReactNode;
  trailing: ReactNode;
  minContentWidth?: number;
  style?: StyleProp<ViewStyle>;
};

/** Puts `trailing` at the end of the row, or under `children` on a narrow screen or with large text. */
export function SplitRow({children, trailing, minContentWidth = 112, style}: Props) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.content, {flexBasis: minContentWidth * fontScale}]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // No flexShrink: Yoga ignores the flexBasis of a sole child that both grows and shrinks.
  content: {flexGrow: 1, maxWidth: '100%'},
});
