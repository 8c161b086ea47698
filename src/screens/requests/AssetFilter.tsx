import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterPill} from '../../components/controls/FilterPill';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Sheet} from '../../components/overlays/Sheet';
import {useAssets} from '../../hooks/useAssets';
import type {LocalAsset} from '../../store/localAssets';
import {AssetFilterOptions} from './AssetFilterOptions';

type Props = {
  selectedAsset: LocalAsset | undefined;
  /** `assetId` is undefined for all assets. */
  onSelect: (assetId: string | undefined) => void;
};

export function AssetFilter({selectedAsset, onSelect}: Props) {
  const {t} = useTranslation();
  const assetsQuery = useAssets();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selection = selectedAsset?.nickname ?? t('requests.filter.allAssets');

  function handleSelect(assetId: string | undefined): void {
    onSelect(assetId);
    setIsSheetVisible(false);
  }

  return (
    <>
      <FilterPill
        kind="menu"
        label={selection}
        accessibilityLabel={t('requests.filter.label', {selection})}
        isSelected={selectedAsset !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('requests.filter.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryView query={assetsQuery} isInline skeleton={<ListCardSkeleton rowCount={3} />}>
          {assets => (
            <AssetFilterOptions
              assets={assets}
              selectedAssetId={selectedAsset?.id}
              onSelect={handleSelect}
            />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
