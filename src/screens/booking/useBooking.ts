import {descriptionSchema, type ServiceRequest, type Slot} from '@permea/domain';
import {useAsset} from '../../hooks/useAssets';
import type {BookingStepName} from '../../hooks/useBookingNavigation';
import {useNow} from '../../hooks/useClock';
import {useCommittedRequestId} from '../../hooks/useCommittedRequestId';
import {useProfile} from '../../hooks/useProfile';
import {useAssetOpenRequest} from '../../hooks/useRequests';
import {useBookingDraft, type BookingDraft} from '../../store/bookingDraft';
import type {LocalAsset} from '../../store/localAssets';
import {contactSchema, getBookingContact, type BookingContact} from './bookingContact';
import {getSlotIssue, type SlotIssue} from './slotAvailability';
import {useSlots} from './useSlots';

type Booking = {
  draft: BookingDraft;
  /** Undefined while the assets load; null when none is selected or it was deleted. */
  asset: LocalAsset | null | undefined;
  /** The asset's open request, unless this draft created it. */
  conflictingRequest: ServiceRequest | undefined;
  slot: Slot | undefined;
  slotIssue: SlotIssue | undefined;
  contact: BookingContact | undefined;
};

/** Resolves the booking draft against the live assets, requests and slots. */
export function useBooking(): Booking {
  const draft = useBookingDraft() ?? {};
  const profile = useProfile();
  const asset = useAsset(draft.assetId).data;
  const openRequest = useAssetOpenRequest(draft.assetId);
  const committedRequestId = useCommittedRequestId();
  const slots = useSlots().data;
  const nowMs = useNow();
  const isSubmitted = Boolean(draft.submittedRequestIds?.length);

  return {
    draft,
    asset,
    conflictingRequest: committedRequestId === undefined ? openRequest : undefined,
    slot: slots?.find(({id}) => id === draft.slotId),
    slotIssue: getSlotIssue({...draft, isSubmitted}, slots, nowMs),
    contact: asset ? getBookingContact(draft, asset, profile) : undefined,
  };
}

/** A step whose data is still loading counts as valid. */
export function getFirstInvalidStep(booking: Booking): BookingStepName | undefined {
  const {draft, asset, conflictingRequest, slotIssue, contact} = booking;
  if (asset === null || asset?.isSynced === false || conflictingRequest !== undefined) {
    return 'BookingAsset';
  }
  if (draft.serviceType === undefined || !descriptionSchema.safeParse(draft.description).success) {
    return 'BookingService';
  }
  if (slotIssue !== undefined) {
    return 'BookingSlot';
  }
  return contact && !contactSchema.safeParse(contact).success ? 'BookingContact' : undefined;
}
