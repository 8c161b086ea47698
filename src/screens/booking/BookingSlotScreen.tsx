import {useTranslation} from 'react-i18next';
import {ActionHint} from '../../components/feedback/ActionHint';
import {selectBookingSlot} from '../../store/bookingDraft';
import {BookingStep} from './BookingStep';
import {SlotIssueBanner} from './SlotIssueBanner';
import {SlotPicker} from './SlotPicker';
import {StepFooter} from './StepFooter';
import {StepHeading} from './StepHeading';
import {useBooking} from './useBooking';
import {useOpenNextStep} from './useOpenNextStep';

export function BookingSlotScreen() {
  const {t} = useTranslation();
  const {slot, slotIssue} = useBooking();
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
        {!slot && !slotIssue && <ActionHint message={t('booking.slot.chooseTime')} />}
      </StepFooter>
    </BookingStep>
  );
}
