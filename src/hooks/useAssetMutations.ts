import type {AssetInput} from '@permea/domain';
import {useDependencies} from '../platform/dependencies';
import {generateId} from '../services/firebase';
import {enqueueMutation} from '../store/assetQueueStore';
import type {LocalAsset} from '../store/localAssets';

type AssetMutations = {
  /** Returns the new asset's id. */
  createAsset: (fields: AssetInput) => string;
  updateAsset: (assetId: string, fields: AssetInput, changedKeys: (keyof AssetInput)[]) => void;
  deleteAsset: (asset: LocalAsset) => void;
};

/** Every asset write enters the queue, online too; `useAssetSync` sends it. */
export function useAssetMutations(): AssetMutations {
  const {firebase} = useDependencies();

  return {
    createAsset(fields) {
      const assetId = generateId(firebase);
      enqueueMutation({id: generateId(firebase), kind: 'create', assetId, fields, changedKeys: []});
      return assetId;
    },
    updateAsset(assetId, fields, changedKeys) {
      enqueueMutation({id: generateId(firebase), kind: 'update', assetId, fields, changedKeys});
    },
    deleteAsset({id: assetId, type, nickname}) {
      enqueueMutation({
        id: generateId(firebase),
        kind: 'delete',
        assetId,
        fields: {type, nickname},
        changedKeys: [],
      });
    },
  };
}
