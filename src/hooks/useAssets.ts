import {createContext, use, useMemo} from 'react';
import {getAssetsQuery} from '../services/queries/definitions';
import {useAssetQueueStore} from '../store/assetQueueStore';
import {applyMutations, type LocalAsset} from '../store/localAssets';
import {useCachedQuery, type QueryResult} from './useCachedQuery';
import {useSession} from './useSession';

/** Holds the result of `useAssetsQuery`, so that the list is merged and sorted once for all screens. */
export const AssetsContext = createContext<QueryResult<LocalAsset[]> | null>(null);

export function useAssetsQuery(): QueryResult<LocalAsset[]> {
  const {userId} = useSession();
  const result = useCachedQuery(useMemo(() => getAssetsQuery(userId), [userId]));
  const pendingMutations = useAssetQueueStore(state => state.pendingMutations);

  return useMemo(() => {
    const assets = applyMutations(result.data ?? [], pendingMutations);
    // Assets created offline show even when the server's list was never cached.
    const hasData = result.data !== undefined || assets.length > 0;
    return {...result, data: hasData ? assets : undefined};
  }, [result, pendingMutations]);
}

/** Returns the user's assets with their unsynced edits, sorted by nickname. */
export function useAssets(): QueryResult<LocalAsset[]> {
  const result = use(AssetsContext);
  if (result === null) {
    throw new Error('useAssets was called outside AssetsContext');
  }
  return result;
}

export function useAsset(assetId: string | undefined): QueryResult<LocalAsset | null> {
  const result = useAssets();
  return {
    ...result,
    data: result.data && (result.data.find(asset => asset.id === assetId) ?? null),
    skippedCount: 0,
  };
}
