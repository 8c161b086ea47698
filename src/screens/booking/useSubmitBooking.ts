import type {CallableInput} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {useAction, type Action} from '../../hooks/useAction';
import {useBookingNavigation} from '../../hooks/useBookingNavigation';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {generateDocumentId} from '../../services/firebase';
import {
  isSubmittedRequestId,
  readBookingDraft,
  recordSlotRejection,
  recordSubmission,
  removeBookingDraft,
} from '../../store/bookingDraft';
import {showToast} from '../../utils/showToast';

type BookingFields = Omit<CallableInput<'createBooking'>, 'requestId'>;

/** The response and the requests listener both report a booking; whichever is first completes it. */
export function useCompleteBooking(): (requestId: string) => void {
  const {t} = useTranslation();
  const {openBookedRequest} = useBookingNavigation();

  return requestId => {
    const draft = readBookingDraft();
    if (!isSubmittedRequestId(draft, requestId)) {
      return;
    }
    removeBookingDraft();
    openBookedRequest(requestId);
    if (requestId !== draft.requestId) {
      showToast({variant: 'info', message: t('booking.review.bookedBeforeEdit')});
    }
  };
}

export function useSubmitBooking(): Action<[BookingFields]> {
  const {firebase} = useDependencies();
  const completeBooking = useCompleteBooking();

  async function submitBooking(fields: BookingFields): Promise<void> {
    const requestId = readBookingDraft().requestId ?? generateDocumentId(firebase);
    recordSubmission(requestId);
    try {
      await callFunction(firebase, 'createBooking', {...fields, requestId});
      completeBooking(requestId);
    } catch (error) {
      // A lost response is not a failure once the listener has completed the booking.
      if (isSubmittedRequestId(readBookingDraft(), requestId)) {
        throw error;
      }
    }
  }

  return useAction(submitBooking, {
    slot_full: () => recordSlotRejection('slot_full'),
    slot_out_of_range: () => recordSlotRejection('slot_out_of_range'),
  });
}
