import type {AssetType} from '@permea/domain';
import type {ColorName} from '../../theme/colors';
import {sizes} from '../../theme/metrics';
import {AssetArt} from '../artwork/AssetArt';
import {IconTile} from './IconTile';
import {Tile} from './Tile';

type Props = {
  /** Undefined for a deleted asset whose type was not recorded. */
  type: AssetType | undefined;
  size?: number;
  fill?: ColorName;
};

export function AssetTile({type, size = sizes.touchTarget, fill = 'primaryContainer'}: Props) {
  if (type === undefined) {
    return <IconTile icon="water-outline" size={size} fill={fill} />;
  }
  return (
    <Tile size={size} fill={fill}>
      <AssetArt type={type} size={size * 0.86} />
    </Tile>
  );
}
