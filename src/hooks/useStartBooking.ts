import type {ServiceType} from '@permea/domain';
import {selectBookingAsset, updateBookingDraft} from '../store/bookingDraft';
import {useAppNavigation} from './useAppNavigation';

type BookingEntryPoints = {
  /** Opens step 1, or step 2 when `assetId` is given. */
  startBooking: (options?: {assetId?: string; serviceType?: ServiceType}) => void;
  /** Opens the review step with the earliest slot and the asset's address. */
  startQuickBooking: (assetId: string, serviceType: ServiceType) => void;
  /** Opens the draft's first incomplete step. */
  resumeBooking: () => void;
};

export function useStartBooking(): BookingEntryPoints {
  const navigation = useAppNavigation();
  return {
    startBooking: () => navigation.navigate('BookingAsset'),
    startQuickBooking(assetId, serviceType) {
      selectBookingAsset(assetId);
      updateBookingDraft({serviceType});
      navigation.navigate('BookingReview');
    },
    resumeBooking: () => navigation.navigate('BookingAsset'),
  };
}
