import type {AssetType} from '@permea/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName, ColorVariant} from '../../theme/colors';
import {radius, sizes} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {AssetArt} from '../artwork/AssetArt';
import {Icon, type IconName} from './Icon';

type TileProps = {size: number; fill: ColorName; children: ReactNode};

function Tile({size, fill, children}: TileProps) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor: colors[fill]}]}>
      {children}
    </View>
  );
}

type IconTileProps = {icon: IconName; variant?: ColorVariant; size?: number; fill?: ColorName};

export function IconTile({
  icon,
  variant = 'primary',
  size = sizes.touchTarget,
  fill = `${variant}Container`,
}: IconTileProps) {
  return (
    <Tile size={size} fill={fill}>
      <Icon name={icon} size={size / 2} color={variant} />
    </Tile>
  );
}

type AssetTileProps = {
  /** Undefined for a deleted asset whose type was not recorded. */
  type: AssetType | undefined;
  size?: number;
  fill?: ColorName;
};

export function AssetTile({
  type,
  size = sizes.touchTarget,
  fill = 'primaryContainer',
}: AssetTileProps) {
  if (type === undefined) {
    return <IconTile icon="water-outline" size={size} fill={fill} />;
  }
  return (
    <Tile size={size} fill={fill}>
      <AssetArt type={type} size={size * 0.86} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.input},
});
