import type {Asset} from '@permea/domain';
import type {AssetMutation} from '../services/assets';

/** An asset with its pending mutations applied. */
export type LocalAsset = Omit<Asset, 'userId' | 'createdAt' | 'updatedAt'> & {isSynced: boolean};

const nicknameCollator = new Intl.Collator(undefined, {numeric: true});

/** Returns the assets as they will be once `mutations` commit, sorted by nickname. */
export function applyMutations(assets: Asset[], mutations: AssetMutation[]): LocalAsset[] {
  const assetsById = new Map<string, LocalAsset>(
    assets.map(asset => [asset.id, {...asset, isSynced: true}]),
  );

  for (const {kind, assetId, fields, changedKeys} of mutations) {
    const asset = assetsById.get(assetId);
    if (kind === 'delete') {
      assetsById.delete(assetId);
    } else if (kind === 'create') {
      assetsById.set(assetId, {...fields, id: assetId, isSynced: false});
    } else if (asset !== undefined) {
      const patch = Object.fromEntries(changedKeys.map(key => [key, fields[key]]));
      assetsById.set(assetId, {...asset, ...patch, isSynced: false});
    }
  }

  return [...assetsById.values()].sort((first, second) =>
    nicknameCollator.compare(first.nickname, second.nickname),
  );
}
