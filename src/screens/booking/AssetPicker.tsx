import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../components/controls/TextButton';
import {IconLabel} from '../../components/display/IconLabel';
import {EmptyView} from '../../components/feedback/EmptyView';
import {NoAssetsView} from '../../components/feedback/NoAssetsView';
import {SearchField} from '../../components/forms/SearchField';
import {CardSeparator, ScreenList} from '../../components/layout/ScreenList';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAssetSearch} from '../../hooks/useAssetSearch';
import type {LocalAsset} from '../../store/localAssets';
import {spacing} from '../../theme/metrics';
import {AssetOption} from './AssetOption';
import {StepHeading} from './StepHeading';

const MAX_ASSET_COUNT_WITHOUT_SEARCH = 6;

type Props = {assets: LocalAsset[]; selectedAsset: LocalAsset | null | undefined};

export function AssetPicker({assets, selectedAsset}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const matchingAssets = useAssetSearch(assets, searchText);
  const hasSearch = assets.length > MAX_ASSET_COUNT_WITHOUT_SEARCH || searchText !== '';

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
      {hasSearch && selectedAsset && (
        <IconLabel
          icon="check-circle"
          color="primary"
          text={t('booking.asset.selected', {nickname: selectedAsset.nickname})}
        />
      )}
    </View>
  );

  return (
    <ScreenList
      data={matchingAssets}
      renderItem={({item}) => (
        <AssetOption asset={item} isSelected={item.id === selectedAsset?.id} />
      )}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyView
          artwork="search"
          title={t('assets.search.noResultsTitle')}
          message={t('assets.search.noResultsMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
