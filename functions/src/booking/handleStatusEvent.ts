import {isOpenStatus, serviceRequestSchema, statusEventSchema} from '@permea/domain';
import type {Context} from '../context';
import {findDocument} from '../firestore/documents';
import {findRequestAsset} from '../firestore/requestAssets';
import {sendStatusNotification} from '../notifications/sendStatusNotification';
import {linkRemainingRequest} from './linkRequestToAsset';
import {recordCompletedService} from './recordCompletedService';

export async function handleStatusEvent(
  context: Context,
  {requestId, eventId}: {requestId: string; eventId: string},
): Promise<void> {
  const [request, event] = await Promise.all([
    findDocument(context, serviceRequestSchema, `requests/${requestId}`),
    findDocument(context, statusEventSchema, `requests/${requestId}/statusEvents/${eventId}`),
  ]);
  if (!request || !event) {
    return;
  }
  const asset = await findRequestAsset(context, request);

  if (asset && event.status === 'completed') {
    await recordCompletedService(context, request, event.at);
  }
  if (asset && !isOpenStatus(event.status)) {
    await linkRemainingRequest(context, asset);
  }
  if (event.by === 'service_team') {
    await sendStatusNotification(context, {request, asset, event});
  }
}
