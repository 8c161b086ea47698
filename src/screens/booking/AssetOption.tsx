import {AppText} from '../../components/display/AppText';
import {AssetCaption} from '../../components/display/AssetCaption';
import {AssetStatusChip} from '../../components/display/AssetStatusChip';
import {AssetTile} from '../../components/display/AssetTile';
import {SplitRow} from '../../components/layout/SplitRow';
import {selectBookingAsset} from '../../store/bookingDraft';
import type {LocalAsset} from '../../store/localAssets';
import {OptionCard} from './OptionCard';

export const ASSET_OPTION_TILE_SIZE = 60;

type Props = {asset: LocalAsset; isSelected: boolean};

export function AssetOption({asset, isSelected}: Props) {
  const fill = isSelected ? 'surface' : undefined;
  return (
    <OptionCard
      leading={<AssetTile type={asset.type} size={ASSET_OPTION_TILE_SIZE} fill={fill} />}
      isSelected={isSelected}
      onPress={() => selectBookingAsset(asset.id)}
    >
      <SplitRow trailing={<AssetStatusChip asset={asset} fill={fill} />}>
        <AppText variant="strong">{asset.nickname}</AppText>
      </SplitRow>
      <AssetCaption asset={asset} />
    </OptionCard>
  );
}
