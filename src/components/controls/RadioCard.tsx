import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius, sizes, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {Touchable} from './Touchable';

type Props = {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A card that is one option of a radio group. */
export function RadioCard({isSelected, onPress, children, isDisabled = false, style}: Props) {
  const {colors, cardElevation} = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        {backgroundColor: colors.surface, borderColor: colors.surface},
        cardElevation,
        styles.card,
        isSelected && {backgroundColor: colors.primaryContainer, borderColor: colors.primary},
        isDisabled && {
          backgroundColor: colors.neutralContainer,
          borderColor: colors.neutralContainer,
        },
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.button,
  },
});
