import {addressSchema, serviceTypeSchema} from '@permea/domain';
import * as z from 'zod';
import {persistDraft, readDraft, removeDraft, useDraft} from './draftStore';

const DRAFT_KEY = 'booking';

const bookingDraftSchema = z
  .object({
    requestId: z.string(),
    assetId: z.string(),
    serviceType: serviceTypeSchema,
    description: z.string(),
    slotId: z.string(),
    address: addressSchema,
    contactPhone: z.string(),
  })
  .partial();
export type BookingDraft = z.infer<typeof bookingDraftSchema>;

export function useBookingDraft(): BookingDraft | undefined {
  return useDraft(DRAFT_KEY, bookingDraftSchema);
}

/** An edit drops `requestId`, because a repeated id would return the booking as it was before. */
export function updateBookingDraft(changes: BookingDraft): void {
  persistDraft(DRAFT_KEY, {
    ...readDraft(DRAFT_KEY, bookingDraftSchema),
    requestId: undefined,
    ...changes,
  });
}

/** The address starts again from the new asset's own. */
export function selectBookingAsset(assetId: string): void {
  updateBookingDraft({assetId, address: undefined});
}

export function removeBookingDraft(): void {
  removeDraft(DRAFT_KEY);
}
