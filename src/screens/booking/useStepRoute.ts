import {useRoute, type RouteProp} from '@react-navigation/native';
import type {BookingStepName} from '../../hooks/useBookingNavigation';
import type {MainParamList} from '../../navigation/routes';

/** `useRoute`, for a component inside any of the five steps. */
export const useStepRoute = useRoute<RouteProp<MainParamList, BookingStepName>>;
