import {isSlotBookable} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {ActionHint} from '../../components/feedback/ActionHint';
import {useNow} from '../../hooks/useClock';
import {selectBookingSlot} from '../../store/bookingDraft';
import {BookingStep} from './BookingStep';
import {SlotIssueBanner} from './SlotIssueBanner';
import {SlotPicker} from './SlotPicker';
import {StepFooter} from './StepFooter';
import {StepHeading} from './StepHeading';
import {useBooking} from './useBooking';
import {useOpenNextStep} from './useOpenNextStep';
import {useSlots} from './useSlots';

export function BookingSlotScreen() {
  const {t} = useTranslation();
  const {slot, slotIssue} = useBooking();
  const nowMs = useNow();
  const hasBookableSlot = useSlots().data?.some(option => isSlotBookable(option, nowMs));
  const openNextStep = useOpenNextStep('BookingContact');

  return (
    <BookingStep>
      <SlotPicker
        header={<StepHeading title={t('booking.slot.title')} />}
        selectedSlot={slot}
        onSelect={selectBookingSlot}
      />
      <StepFooter isDisabled={slot === undefined || slotIssue !== undefined} onPress={openNextStep}>
        {slotIssue && <SlotIssueBanner issue={slotIssue} />}
        {hasBookableSlot && !slot && !slotIssue && (
          <ActionHint message={t('booking.slot.chooseTime')} />
        )}
      </StepFooter>
    </BookingStep>
  );
}
