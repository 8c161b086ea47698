import {Children, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {Divider} from './Divider';

type Props = {children: ReactNode; style?: StyleProp<ViewStyle>};

export function Card({children, style}: Props) {
  const {colors, cardElevation} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.surface}, cardElevation, style]}>
      {children}
    </View>
  );
}

/** A card of rows, with a divider between them. */
export function ListCard({children, style}: Props) {
  return (
    <Card style={[styles.listCard, style]}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={index} />, row],
      )}
    </Card>
  );
}

type ListCardSegmentProps = {children: ReactNode; isFirst: boolean; isLast: boolean};

/** One row of a `ListCard`, for a virtualized list that renders each row separately. */
export function ListCardSegment({children, isFirst, isLast}: ListCardSegmentProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        {backgroundColor: colors.surface},
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, padding: spacing.lg, gap: spacing.md},
  listCard: {paddingVertical: 0, gap: 0},
  segment: {paddingHorizontal: spacing.lg},
  firstSegment: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  lastSegment: {borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card},
});
