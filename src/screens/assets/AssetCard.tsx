import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {AssetCaption} from '../../components/display/AssetCaption';
import {AssetStatusChip} from '../../components/display/AssetStatusChip';
import {AssetTile} from '../../components/display/AssetTile';
import {Card} from '../../components/display/Card';
import {SplitRow} from '../../components/layout/SplitRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {LocalAsset} from '../../store/localAssets';
import {spacing} from '../../theme/metrics';

export const ASSET_TILE_SIZE = 76;

type Props = {asset: LocalAsset};

export function AssetCard({asset}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormatter();
  return (
    <Touchable onPress={() => navigation.navigate('AssetDetail', {assetId: asset.id})}>
      <Card style={styles.card}>
        <AssetTile type={asset.type} size={ASSET_TILE_SIZE} />
        <View style={styles.details}>
          <SplitRow trailing={<AssetStatusChip asset={asset} />} style={styles.heading}>
            <AppText variant="strong">{asset.nickname}</AppText>
          </SplitRow>
          <AssetCaption asset={asset} />
          <AppText variant="caption" color="textMuted">
            {asset.lastServiceAt === undefined
              ? t('assets.notServiced')
              : t('assets.lastServiceOn', {date: formatDate(asset.lastServiceAt, 'shortDate')})}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  details: {flex: 1},
  heading: {marginBottom: spacing.xs},
});
