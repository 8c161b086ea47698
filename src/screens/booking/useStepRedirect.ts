import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BOOKING_STEPS, useBookingNavigation} from '../../hooks/useBookingNavigation';
import {useCommittedRequestId} from '../../hooks/useCommittedRequestId';
import {getFirstInvalidStep, useBooking} from './useBooking';
import {useStepRoute} from './useStepRoute';
import {useCompleteBooking} from './useSubmitBooking';

/** Leaves the current step for the request once that exists, or for an earlier step that is invalid. */
export function useStepRedirect(): void {
  const stepIndex = BOOKING_STEPS.indexOf(useStepRoute().name);
  const isFocused = useIsFocused();
  const committedRequestId = useCommittedRequestId();
  const invalidStep = getFirstInvalidStep(useBooking());
  const completeBooking = useEffectEvent(useCompleteBooking());
  const returnToStep = useEffectEvent(useBookingNavigation().returnToStep);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (committedRequestId !== undefined) {
      completeBooking(committedRequestId);
    } else if (invalidStep !== undefined && BOOKING_STEPS.indexOf(invalidStep) < stepIndex) {
      returnToStep(invalidStep);
    }
  }, [isFocused, committedRequestId, invalidStep, stepIndex]);
}
