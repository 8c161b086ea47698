import {Keyboard} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {BookingStepName} from '../../hooks/useBookingNavigation';
import {useStepRoute} from './useStepRoute';

/** Returns a function that opens `nextStep`, or returns to the review step after a change. */
export function useOpenNextStep(nextStep: BookingStepName): () => void {
  const navigation = useAppNavigation();
  const {params} = useStepRoute();
  return () => {
    Keyboard.dismiss();
    if (params?.isEditing) {
      navigation.goBack();
    } else {
      navigation.navigate(nextStep);
    }
  };
}
