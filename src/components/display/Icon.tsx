import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ColorName} from '../../theme/colors';
import {useTheme} from '../../theme/theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; color?: ColorName};

export function Icon({name, size = 22, color = 'text'}: Props) {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
