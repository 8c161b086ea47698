import {Children, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme/metrics';

type Props = {children: ReactNode; minColumnWidth?: number};

/** Lays `children` out in equal columns, and stacks them on a narrow screen or with large text. */
export function Columns({children, minColumnWidth = 136}: Props) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.column, {flexBasis: minColumnWidth * fontScale}]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1, flexShrink: 1},
});
