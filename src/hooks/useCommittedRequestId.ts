import {isSubmittedRequestId, useBookingDraft} from '../store/bookingDraft';
import {useAssetOpenRequest} from './useRequests';

/** Returns the id of the request that the booking draft created, whether or not a response arrived. */
export function useCommittedRequestId(): string | undefined {
  const draft = useBookingDraft() ?? {};
  const request = useAssetOpenRequest(draft.assetId);
  return request && isSubmittedRequestId(draft, request.id) ? request.id : undefined;
}
