import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RadioIndicator} from '../../components/controls/RadioGroup';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {AssetTile} from '../../components/display/AssetTile';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {SearchField} from '../../components/forms/SearchField';
import {isLongAssetList, useAssetSearch} from '../../hooks/useAssetSearch';
import type {LocalAsset} from '../../store/localAssets';
import {spacing} from '../../theme/metrics';
import {joinDetails} from '../../utils/text';

const LIST_HEIGHT_RATIO = 0.5;

type SelectionProps = {
  selectedAssetId: string | undefined;
  onSelect: (assetId: string | undefined) => void;
};

type Props = SelectionProps & {assets: LocalAsset[]};

export function AssetFilterOptions({assets, ...selectionProps}: Props) {
  const {t} = useTranslation();
  if (isLongAssetList(assets)) {
    return <SearchableOptions assets={assets} {...selectionProps} />;
  }
  return (
    <View role="radiogroup" aria-label={t('common.tabs.Assets')}>
      <AssetFilterOption {...selectionProps} />
      {assets.map(asset => (
        <AssetFilterOption key={asset.id} asset={asset} {...selectionProps} />
      ))}
    </View>
  );
}

function SearchableOptions({assets, ...selectionProps}: Props) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingAssets = useAssetSearch(assets, searchText);
  // A fixed height lets the list virtualize inside the sheet, and keeps the search field in place.
  const height = useWindowDimensions().height * LIST_HEIGHT_RATIO;

  return (
    <>
      <SearchField
        label={t('assets.search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View role="radiogroup" aria-label={t('common.tabs.Assets')} style={{height}}>
        <FlashList
          data={matchingAssets}
          keyExtractor={asset => asset.id}
          renderItem={({item}) => <AssetFilterOption asset={item} {...selectionProps} />}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={searchText === '' ? <AssetFilterOption {...selectionProps} /> : null}
          ListEmptyComponent={
            <ListRow
              leading={<IconTile icon="magnify" variant="neutral" />}
              title={t('assets.search.noResultsTitle')}
              subtitle={t('assets.search.noResultsMessage')}
            />
          }
        />
      </View>
    </>
  );
}

/** Without `asset`, the option for all assets. */
function AssetFilterOption({
  asset,
  selectedAssetId,
  onSelect,
}: SelectionProps & {asset?: LocalAsset}) {
  const {t} = useTranslation();
  const isSelected = asset?.id === selectedAssetId;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(asset?.id)}
      style={styles.option}
    >
      {asset ? <AssetTile type={asset.type} /> : <IconTile icon="view-grid-outline" />}
      <View style={styles.text}>
        <AppText variant="strong">{asset?.nickname ?? t('requests.filter.allAssets')}</AppText>
        {asset && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {joinDetails(
              t(`common.assetTypes.${asset.type}`),
              asset.address?.line,
              asset.locationNote,
            )}
          </AppText>
        )}
      </View>
      <RadioIndicator isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});
