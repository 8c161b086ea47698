import {addressSchema, errorCodeSchema, serviceTypeSchema} from '@permea/domain';
import * as z from 'zod';
import {persistDraft, readDraft, removeDraft, useDraft} from './draftStore';

const DRAFT_KEY = 'booking';

const slotErrorCodeSchema = errorCodeSchema.extract(['slot_full', 'slot_out_of_range']);
export type SlotErrorCode = z.infer<typeof slotErrorCodeSchema>;

const bookingDraftSchema = z
  .object({
    assetId: z.string(),
    serviceType: serviceTypeSchema,
    description: z.string(),
    slotId: z.string(),
    /** Set by a quick booking until the slots have loaded and `slotId` is filled in. */
    isEarliestSlotRequested: z.boolean(),
    /** Why the server rejected `slotId`. */
    slotErrorCode: slotErrorCodeSchema,
    /** By asset id, so that a change of asset neither loses an address nor sends it for another site. */
    typedAddresses: z.record(z.string(), addressSchema),
    contactPhone: z.string(),
    /** The id that a retry of the unedited draft sends again. */
    requestId: z.string(),
    /** Each id that was sent and not rejected. The server may have committed any of them. */
    submittedRequestIds: z.array(z.string()),
  })
  .partial();
export type BookingDraft = z.infer<typeof bookingDraftSchema>;

export function useBookingDraft(): BookingDraft | undefined {
  return useDraft(DRAFT_KEY, bookingDraftSchema);
}

export function readBookingDraft(): BookingDraft {
  return readDraft(DRAFT_KEY, bookingDraftSchema) ?? {};
}

export function hasTypedText({description, typedAddresses, contactPhone}: BookingDraft): boolean {
  return Boolean(description?.trim() || typedAddresses || contactPhone);
}

/** A draft with only an asset is not worth resuming. */
export function isDraftResumable(draft: BookingDraft): boolean {
  return draft.serviceType !== undefined || hasTypedText(draft);
}

export function isSubmittedRequestId(draft: BookingDraft, requestId: string): boolean {
  return draft.submittedRequestIds?.includes(requestId) ?? false;
}

/** An edit drops `requestId`, because a repeated id would return the booking as it was before. */
export function updateBookingDraft(changes: BookingDraft): void {
  persistDraft(DRAFT_KEY, {...readBookingDraft(), requestId: undefined, ...changes});
}

export function selectBookingAsset(assetId: string): void {
  updateBookingDraft({assetId});
}

export function selectBookingSlot(slotId: string | undefined): void {
  updateBookingDraft({slotId, slotErrorCode: undefined, isEarliestSlotRequested: undefined});
}

export function recordSubmission(requestId: string): void {
  const {submittedRequestIds = []} = readBookingDraft();
  updateBookingDraft({requestId, submittedRequestIds: [...submittedRequestIds, requestId]});
}

export function recordSlotRejection(slotErrorCode: SlotErrorCode): void {
  const {requestId, submittedRequestIds} = readBookingDraft();
  updateBookingDraft({
    slotErrorCode,
    submittedRequestIds: submittedRequestIds?.filter(id => id !== requestId),
  });
}

export function removeBookingDraft(): void {
  removeDraft(DRAFT_KEY);
}
