import type {Context} from '../context';

/**
 * The rules deny creating an asset whose id has a tombstone, so a queued create
 * that is sent again cannot restore an asset that was deleted in the meantime.
 */
export async function createAssetTombstone(
  {firestore}: Context,
  {assetId}: {assetId: string},
): Promise<void> {
  await firestore.doc(`assetTombstones/${assetId}`).set({});
}
