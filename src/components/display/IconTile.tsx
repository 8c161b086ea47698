import type {ColorName, ColorVariant} from '../../theme/colors';
import {sizes} from '../../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Tile} from './Tile';

type Props = {icon: IconName; variant?: ColorVariant; size?: number; fill?: ColorName};

export function IconTile({
  icon,
  variant = 'primary',
  size = sizes.touchTarget,
  fill = `${variant}Container`,
}: Props) {
  return (
    <Tile size={size} fill={fill}>
      <Icon name={icon} size={size / 2} color={variant} />
    </Tile>
  );
}
