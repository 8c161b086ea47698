import type {ServiceRequest, Slot} from '@permea/domain';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction, type Action} from '../../hooks/useAction';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useNow} from '../../hooks/useClock';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import type {SlotErrorCode} from '../../store/bookingDraft';
import {hideToast, showToast} from '../../utils/showToast';
import {getSlotIssue, type SlotIssue} from './slotAvailability';
import {useSlots} from './useSlots';

type Reschedule = {
  currentSlotId: string | undefined;
  selectedSlot: Slot | undefined;
  slotIssue: SlotIssue | undefined;
  selectSlot: (slotId: string | undefined) => void;
  submission: Action<[Slot]>;
};

/** A request from the back office may lack `slotId`; its slot has the same start and end. */
function getCurrentSlotId(request: ServiceRequest, slots: Slot[] = []): string | undefined {
  const {slotId, slotStart, slotEnd} = request;
  return slotId ?? slots.find(({start, end}) => start === slotStart && end === slotEnd)?.id;
}

export function useReschedule(request: ServiceRequest): Reschedule {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {firebase} = useDependencies();
  const slots = useSlots().data;
  const nowMs = useNow();
  const [slotId, setSlotId] = useState<string>();
  const [slotErrorCode, setSlotErrorCode] = useState<SlotErrorCode>();
  const [submittedSlotId, setSubmittedSlotId] = useState<string>();
  const isCompletedRef = useRef(false);

  // The response and the request's listener both report the move; whichever is first completes it.
  function completeReschedule(): void {
    if (isCompletedRef.current) {
      return;
    }
    isCompletedRef.current = true;
    showToast({variant: 'success', message: t('booking.reschedule.done')});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const onCommitted = useEffectEvent(completeReschedule);
  useEffect(() => {
    if (submittedSlotId !== undefined && request.slotId === submittedSlotId) {
      onCommitted();
    }
  }, [request.slotId, submittedSlotId]);

  async function submitSlot(slot: Slot): Promise<void> {
    isCompletedRef.current = false;
    setSubmittedSlotId(slot.id);
    try {
      await callFunction(firebase, 'rescheduleBooking', {requestId: request.id, slotId: slot.id});
      completeReschedule();
    } catch (error) {
      // A lost response is not a failure once the listener has reported the move.
      if (!isCompletedRef.current) {
        throw error;
      }
    }
  }

  function recordRejection(errorCode: SlotErrorCode): void {
    setSubmittedSlotId(undefined);
    setSlotErrorCode(errorCode);
  }

  const submission = useAction(submitSlot, {
    slot_full: () => recordRejection('slot_full'),
    slot_out_of_range: () => recordRejection('slot_out_of_range'),
  });

  function selectSlot(nextSlotId: string | undefined): void {
    if (submission.isPending) {
      return;
    }
    // A failed submission's Retry would send the previous slot.
    hideToast();
    setSlotId(nextSlotId);
    setSlotErrorCode(undefined);
  }

  const isSubmitted = slotId === submittedSlotId;
  return {
    currentSlotId: getCurrentSlotId(request, slots),
    selectedSlot: slots?.find(({id}) => id === slotId),
    slotIssue: getSlotIssue({slotId, slotErrorCode, isSubmitted}, slots, nowMs),
    selectSlot,
    submission,
  };
}
