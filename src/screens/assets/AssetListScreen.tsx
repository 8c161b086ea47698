import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {NoAssetsView} from '../../components/feedback/NoAssetsView';
import {NoMatchingAssetsView} from '../../components/feedback/NoMatchingAssetsView';
import {QueryView} from '../../components/feedback/QueryView';
import {CardsSkeleton} from '../../components/feedback/Skeleton';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/layout/Screen';
import {CardSeparator, ScreenList} from '../../components/layout/ScreenList';
import {SplitRow} from '../../components/layout/SplitRow';
import {TabHeader} from '../../components/layout/TabHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAssets} from '../../hooks/useAssets';
import {useAssetSearch} from '../../hooks/useAssetSearch';
import {radius} from '../../theme/metrics';
import {ASSET_TILE_SIZE, AssetCard} from './AssetCard';
import {RejectedMutationBanners} from './RejectedMutationBanners';

export function AssetListScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const assetsQuery = useAssets();
  const [searchText, setSearchText] = useState('');
  const matchingAssets = useAssetSearch(assetsQuery.data ?? [], searchText);
  const isEmpty = assetsQuery.data?.length === 0;
  const openAssetForm = () => navigation.navigate('AssetAdd');

  const toolbar = (
    <SplitRow
      trailing={
        <Button
          icon="plus"
          label={t('common.addAsset')}
          onPress={openAssetForm}
          style={styles.addButton}
        />
      }
    >
      <SearchField
        label={t('assets.search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </SplitRow>
  );

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Assets')} />}
      toolbar={!isEmpty && toolbar}
      savedAt={assetsQuery.savedAt}
    >
      <QueryView
        query={assetsQuery}
        skeleton={<CardsSkeleton rowCount={4} tileSize={ASSET_TILE_SIZE} />}
      >
        {() => (
          <ScreenList
            data={matchingAssets}
            renderItem={({item}) => <AssetCard asset={item} />}
            ItemSeparatorComponent={CardSeparator}
            ListHeaderComponent={RejectedMutationBanners}
            ListEmptyComponent={
              isEmpty ? <NoAssetsView onAddAsset={openAssetForm} /> : <NoMatchingAssetsView />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: {minHeight: 48, borderRadius: radius.pill},
});
