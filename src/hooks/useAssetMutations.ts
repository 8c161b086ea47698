import type {AssetInput} from '@permea/domain';
import {useDependencies} from '../platform/dependencies';
import {generateDocumentId} from '../services/firebase';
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
      const assetId = generateDocumentId(firebase);
      enqueueMutation({
        id: generateDocumentId(firebase),
        kind: 'create',
        assetId,
        fields,
        changedKeys: [],
      });
      return assetId;
    },
    updateAsset(assetId, fields, changedKeys) {
      enqueueMutation({
        id: generateDocumentId(firebase),
        kind: 'update',
        assetId,
        fields,
        changedKeys,
      });
    },
    deleteAsset({id: assetId, type, nickname}) {
      enqueueMutation({
        id: generateDocumentId(firebase),
        kind: 'delete',
        assetId,
        fields: {type, nickname},
        changedKeys: [],
      });
    },
  };
}
