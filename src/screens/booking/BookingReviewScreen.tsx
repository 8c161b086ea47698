import {useTranslation} from 'react-i18next';
import {IconLabel} from '../../components/display/IconLabel';
import {Banner} from '../../components/feedback/Banner';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {useAssets} from '../../hooks/useAssets';
import {BookingStep} from './BookingStep';
import {BookingSummary} from './BookingSummary';
import {StepFooter} from './StepFooter';
import {StepHeading} from './StepHeading';
import {useBooking} from './useBooking';
import {useEarliestSlotDefault} from './useEarliestSlotDefault';
import {useSlots} from './useSlots';
import {useSubmitBooking} from './useSubmitBooking';

export function BookingReviewScreen() {
  const {t} = useTranslation();
  const assetsQuery = useAssets();
  const slotsQuery = useSlots();
  const {draft, asset, slot, contact} = useBooking();
  const {serviceType, description} = draft;
  const submission = useSubmitBooking();
  const isComplete = asset && serviceType && slot && contact;
  const hasFailedSubmission = draft.requestId !== undefined && !submission.isPending;
  useEarliestSlotDefault();

  function submitBooking(): void {
    if (isComplete) {
      submission.run({assetId: asset.id, serviceType, description, slotId: slot.id, ...contact});
    }
  }

  return (
    <BookingStep>
      <ScreenScrollView>
        <StepHeading title={t('booking.review.title')} />
        <QueryView query={assetsQuery} skeleton={<ListCardSkeleton rowCount={4} />} isInline>
          {() => <BookingSummary isSubmitting={submission.isPending} />}
        </QueryView>
        <IconLabel icon="information-outline" text={t('booking.review.note')} />
      </ScreenScrollView>
      <StepFooter
        label={t('booking.review.submit')}
        isDisabled={!isComplete}
        isBusy={submission.isPending}
        onPress={submitBooking}
      >
        {slotsQuery.hasError && (
          <Banner
            variant="danger"
            icon="alert-circle-outline"
            message={t('booking.review.slotsFailed')}
            actions={[{label: t('common.retry'), onPress: slotsQuery.retry}]}
          />
        )}
        {hasFailedSubmission && (
          <Banner variant="warning" icon="alert-outline" message={t('booking.review.failed')} />
        )}
      </StepFooter>
    </BookingStep>
  );
}
