import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../components/controls/TextButton';
import {NoAssetsView} from '../../components/feedback/NoAssetsView';
import {NoMatchingAssetsView} from '../../components/feedback/NoMatchingAssetsView';
import {SearchField} from '../../components/forms/SearchField';
import {CardSeparator, ScreenList} from '../../components/layout/ScreenList';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {isLongAssetList, useAssetSearch} from '../../hooks/useAssetSearch';
import type {LocalAsset} from '../../store/localAssets';
import {spacing} from '../../theme/metrics';
import {AssetOption} from './AssetOption';
import {StepHeading} from './StepHeading';

type Props = {assets: LocalAsset[]; selectedAssetId: string | undefined};

export function AssetPicker({assets, selectedAssetId}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const matchingAssets = useAssetSearch(assets, searchText);
  const hasSearch = isLongAssetList(assets) || searchText !== '';

  function openAssetForm(): void {
    // A search could hide the new asset.
    setSearchText('');
    navigation.navigate('AssetAdd', {isForBooking: true});
  }

  if (assets.length === 0) {
    return (
      <ScreenScrollView>
        <NoAssetsView onAddAsset={openAssetForm} />
      </ScreenScrollView>
    );
  }

  const header = (
    <View style={styles.header}>
      <StepHeading
        title={t('booking.asset.title')}
        trailing={<TextButton icon="plus" label={t('common.addAsset')} onPress={openAssetForm} />}
      />
      {hasSearch && (
        <SearchField
          label={t('assets.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );

  return (
    <ScreenList
      data={matchingAssets}
      renderItem={({item}) => <AssetOption asset={item} isSelected={item.id === selectedAssetId} />}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatchingAssetsView />}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
