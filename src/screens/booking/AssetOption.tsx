import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/display/AppText';
import {AssetTile} from '../../components/display/IconTile';
import {SplitRow} from '../../components/layout/SplitRow';
import {selectBookingAsset} from '../../store/bookingDraft';
import type {LocalAsset} from '../../store/localAssets';
import {joinDetails} from '../../utils/text';
import {AssetStatusChip} from '../assets/AssetStatusChip';
import {OptionCard} from './OptionCard';

export const ASSET_OPTION_TILE_SIZE = 60;

type Props = {asset: LocalAsset; isSelected: boolean};

export function AssetOption({asset, isSelected}: Props) {
  const {t} = useTranslation();
  const fill = isSelected ? 'surface' : undefined;
  return (
    <OptionCard
      leading={<AssetTile type={asset.type} size={ASSET_OPTION_TILE_SIZE} fill={fill} />}
      isSelected={isSelected}
      onPress={() => selectBookingAsset(asset.id)}
    >
      <SplitRow trailing={<AssetStatusChip asset={asset} />}>
        <AppText variant="strong">{asset.nickname}</AppText>
      </SplitRow>
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {joinDetails(t(`common.assetTypes.${asset.type}`), asset.model)}
      </AppText>
      {asset.address && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(asset.address.line, asset.address.city)}
        </AppText>
      )}
    </OptionCard>
  );
}
