import type {ServiceType} from '@permea/domain';
import type {BookingOptions} from '../navigation/routes';
import {
  hasTypedText,
  isDraftResumable,
  readBookingDraft,
  removeBookingDraft,
  updateBookingDraft,
  type BookingDraft,
} from '../store/bookingDraft';
import {useAssets} from './useAssets';
import {getStepsThrough, useBookingNavigation, type BookingStepName} from './useBookingNavigation';
import {useCommittedDraftCleanup} from './useCommittedDraftCleanup';
import {useOpenRequests} from './useRequests';

type BookingEntryPoints = {
  /** Opens step 1, or step 2 when `assetId` is given. */
  startBooking: (options?: {assetId?: string; serviceType?: ServiceType}) => void;
  /** Opens the review step with the earliest slot and the asset's address. */
  startQuickBooking: (assetId: string, serviceType: ServiceType) => void;
  /** Opens the draft's first incomplete step. */
  resumeBooking: () => void;
};

function getFirstIncompleteStep({assetId, serviceType, slotId}: BookingDraft): BookingStepName {
  if (assetId === undefined) {
    return 'BookingAsset';
  }
  if (serviceType === undefined) {
    return 'BookingService';
  }
  return slotId === undefined ? 'BookingSlot' : 'BookingReview';
}

function isSameBooking(draft: BookingDraft, options: BookingOptions): boolean {
  const {assetId = draft.assetId, serviceType = draft.serviceType} = options;
  return assetId === draft.assetId && serviceType === draft.serviceType;
}

/** Returns a function that replaces the draft, without asking, and opens the new booking. */
export function useOpenNewBooking(): (options: BookingOptions) => void {
  const {openSteps} = useBookingNavigation();
  const assets = useAssets().data;
  const openRequests = useOpenRequests().data;

  return ({assetId, serviceType, isQuick}) => {
    const soleAsset = assets?.length === 1 ? assets[0] : undefined;
    removeBookingDraft();
    updateBookingDraft({
      assetId: assetId ?? soleAsset?.id,
      serviceType,
      isEarliestSlotRequested: isQuick,
    });

    // Step 1 explains an open request and links to it.
    if (assetId === undefined || openRequests?.some(request => request.assetId === assetId)) {
      openSteps(['BookingAsset']);
    } else {
      openSteps([isQuick ? 'BookingReview' : 'BookingService']);
    }
  };
}

/** A start resumes a draft of the same booking, and asks before it replaces one with typed text. */
export function useStartBooking(): BookingEntryPoints {
  const {openSteps} = useBookingNavigation();
  const openNewBooking = useOpenNewBooking();
  useCommittedDraftCleanup();

  function resumeBooking(): void {
    openSteps(getStepsThrough(getFirstIncompleteStep(readBookingDraft())), {isRestored: true});
  }

  function startBooking(options: BookingOptions = {}): void {
    const draft = readBookingDraft();
    if (isDraftResumable(draft) && isSameBooking(draft, options)) {
      resumeBooking();
    } else if (hasTypedText(draft)) {
      openSteps(['BookingAsset'], {isRestored: true, replacement: options});
    } else {
      openNewBooking(options);
    }
  }

  return {
    startBooking,
    startQuickBooking: (assetId, serviceType) =>
      startBooking({assetId, serviceType, isQuick: true}),
    resumeBooking,
  };
}
