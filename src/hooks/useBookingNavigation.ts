import {CommonActions} from '@react-navigation/native';
import type {BookingStepParams} from '../navigation/routes';
import {useAppNavigation} from './useAppNavigation';

export const BOOKING_STEPS = [
  'BookingAsset',
  'BookingService',
  'BookingSlot',
  'BookingContact',
  'BookingReview',
] as const;
export type BookingStepName = (typeof BOOKING_STEPS)[number];

type StackRoute = {name: string; params?: object};

export function isBookingRoute(route: StackRoute): boolean {
  return BOOKING_STEPS.some(step => step === route.name);
}

export function getStepsThrough(lastStep: BookingStepName): BookingStepName[] {
  return BOOKING_STEPS.slice(0, BOOKING_STEPS.indexOf(lastStep) + 1);
}

type BookingNavigation = {
  /** Replaces any open booking screens with new ones for `steps`. */
  openSteps: (steps: BookingStepName[], params?: BookingStepParams) => void;
  /** Shows `step` above the steps before it, reusing those that are open. */
  returnToStep: (step: BookingStepName) => void;
  openBookedRequest: (requestId: string) => void;
};

export function useBookingNavigation(): BookingNavigation {
  const navigation = useAppNavigation();
  // Inside a tab, the stack is the parent navigator.
  const stack = navigation.getParent<typeof navigation | undefined>() ?? navigation;

  function resetStack(routes: StackRoute[]): void {
    stack.dispatch(CommonActions.reset({...stack.getState(), routes, index: routes.length - 1}));
  }

  function replaceBookingRoutes(bookingRoutes: StackRoute[]): void {
    const {routes} = stack.getState();
    const startIndex = routes.findIndex(isBookingRoute);
    resetStack([...(startIndex === -1 ? routes : routes.slice(0, startIndex)), ...bookingRoutes]);
  }

  return {
    openSteps: (steps, params) => replaceBookingRoutes(steps.map(name => ({name, params}))),
    returnToStep(step) {
      const {routes} = stack.getState();
      replaceBookingRoutes(
        getStepsThrough(step).map(name => routes.find(route => route.name === name) ?? {name}),
      );
    },
    openBookedRequest(requestId) {
      resetStack([
        ...stack.getState().routes.filter(route => route.name === 'Tabs'),
        {name: 'RequestDetail', params: {requestId, isJustBooked: true}},
      ]);
    },
  };
}
