import {isOpenStatus, serviceRequestSchema, type ServiceRequest} from '@permea/domain';
import type {Context} from '../context';
import {findDocument} from '../firestore/documents';
import {findRequestAsset} from '../firestore/requestAssets';

function setLatestRequestId({firestore}: Context, request: ServiceRequest): Promise<void> {
  const requestRef = firestore.doc(`requests/${request.id}`);
  const assetRef = firestore.doc(`assets/${request.assetId}`);

  return firestore.runTransaction(async transaction => {
    const [requestSnapshot, assetSnapshot] = await transaction.getAll(requestRef, assetRef);
    // A request that has closed since it was read must not replace a newer, open one.
    if (assetSnapshot?.exists && isOpenStatus(requestSnapshot?.get('status'))) {
      transaction.update(assetRef, {latestRequestId: request.id});
    }
  });
}

/** For a request that the back office created, writes the fields that `createBooking` would. */
export async function linkRequestToAsset(
  context: Context,
  {requestId}: {requestId: string},
): Promise<void> {
  const requestRef = context.firestore.doc(`requests/${requestId}`);
  const request = await findDocument(context, serviceRequestSchema, requestRef.path);
  const asset = request && (await findRequestAsset(context, request));
  if (!request || !asset) {
    return;
  }

  if (isOpenStatus(request.status) && asset.latestRequestId !== requestId) {
    await setLatestRequestId(context, request);
  }
  if (!request.assetNickname || !request.assetType) {
    await requestRef.update({assetNickname: asset.nickname, assetType: asset.type});
  }
}
