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
export function ListCard({children}: Pick<Props, 'children'>) {
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={index} />, row],
      )}
    </Card>
  );
}

type ListCardSegmentProps = {children: ReactNode; isFirst: boolean; isLast: boolean};

/** One row of a `ListCard`, for a virtualized list that renders each row separately. */
export function ListCardSegment({children, isFirst, isLast}: ListCardSegmentProps) {
  const {colors, cardElevation} = useTheme();
  // A shadow would fall on the next row, so only the dark theme's border applies.
  const {borderWidth, borderColor} = cardElevation;
  return (
    <View
      style={[
        styles.card,
        styles.listCard,
        {backgroundColor: colors.surface, borderWidth, borderColor},
        {borderTopWidth: isFirst ? borderWidth : 0, borderBottomWidth: isLast ? borderWidth : 0},
        !isFirst && styles.joinedTop,
        !isLast && styles.joinedBottom,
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
  joinedTop: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
  joinedBottom: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});
