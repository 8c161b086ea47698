import {assetSchema, type Asset, type ServiceRequest} from '@permea/domain';
import type {Context} from '../context';
import {findDocumentsById} from './documents';

/** Maps each request id to its asset, unless that is deleted or belongs to another user. */
export async function findRequestAssets(
  context: Context,
  requests: ServiceRequest[],
): Promise<Map<string, Asset | undefined>> {
  const assetIds = requests.map(request => request.assetId);
  const assets = await findDocumentsById(context, assetSchema, 'assets', assetIds);
  return new Map(
    requests.map(request => {
      const asset = assets.get(request.assetId);
      return [request.id, asset?.userId === request.userId ? asset : undefined];
    }),
  );
}

export async function findRequestAsset(
  context: Context,
  request: ServiceRequest,
): Promise<Asset | undefined> {
  return (await findRequestAssets(context, [request])).get(request.id);
}

/** Prefers the live asset to the copy that the request keeps for after its deletion. */
export function getAssetNickname(
  request: ServiceRequest,
  asset: Asset | undefined,
): string | undefined {
  return asset?.nickname ?? request.assetNickname;
}
