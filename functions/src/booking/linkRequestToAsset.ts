import {isOpenStatus, OPEN_STATUSES, serviceRequestSchema, type Asset} from '@permea/domain';
import type {Context} from '../context';
import {findDocument} from '../firestore/documents';
import {findRequestAsset} from '../firestore/requestAssets';

function setLatestRequestId(
  {firestore}: Context,
  assetId: string,
  requestId: string,
): Promise<void> {
  const requestRef = firestore.doc(`requests/${requestId}`);
  const assetRef = firestore.doc(`assets/${assetId}`);

  return firestore.runTransaction(async transaction => {
    const [requestSnapshot, assetSnapshot] = await transaction.getAll(requestRef, assetRef);
    // A request that has closed since it was read must not replace a newer, open one.
    if (assetSnapshot?.exists && isOpenStatus(requestSnapshot?.get('status'))) {
      transaction.update(assetRef, {latestRequestId: requestId});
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
    await setLatestRequestId(context, asset.id, requestId);
  }
  if (!request.assetNickname || !request.assetType) {
    await requestRef.update({assetNickname: asset.nickname, assetType: asset.type});
  }
}

/**
 * A customer can book before the back office's request is linked, which leaves two open.
 * Once either closes, the other must block further bookings and the asset's deletion.
 */
export async function linkRemainingRequest(context: Context, asset: Asset): Promise<void> {
  const openRequests = await context.firestore
    .collection('requests')
    .where('userId', '==', asset.userId)
    .where('assetId', '==', asset.id)
    .where('status', 'in', OPEN_STATUSES)
    .limit(1)
    .get();
  const [openRequest] = openRequests.docs;
  if (openRequest) {
    await setLatestRequestId(context, asset.id, openRequest.id);
  }
}
