import {formatPostalAddress, normalizeCode} from '@permea/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalAsset} from '../store/localAssets';
import {joinDetails} from '../utils/text';

const MAX_SHORT_LIST_LENGTH = 6;

/** A long list does not fit on one screen, so a picker adds a search field to it. */
export function isLongAssetList(assets: LocalAsset[]): boolean {
  return assets.length > MAX_SHORT_LIST_LENGTH;
}

/** Ignores case, Latin accents, spaces and dashes, so that `nf1354` finds `NF-1354`. */
function normalizeSearchText(text: string): string {
  return normalizeCode(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the assets that contain every word of `searchText` in any of their text fields. */
export function useAssetSearch(assets: LocalAsset[], searchText: string): LocalAsset[] {
  const {t} = useTranslation();
  const isSearching = searchText.trim() !== '';

  const searchIndex = useMemo(
    () =>
      isSearching
        ? assets.map(asset => ({
            asset,
            text: normalizeSearchText(
              joinDetails(
                asset.nickname,
                t(`common.assetTypes.${asset.type}`),
                asset.brand,
                asset.model,
                asset.serialNumber,
                asset.locationNote,
                asset.address && formatPostalAddress(asset.address),
              ),
            ),
          }))
        : undefined,
    [assets, isSearching, t],
  );

  const words = searchText.split(/\s+/).map(normalizeSearchText);
  return (
    searchIndex
      ?.filter(({text}) => words.every(word => text.includes(word)))
      .map(({asset}) => asset) ?? assets
  );
}
