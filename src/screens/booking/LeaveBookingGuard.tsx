import {
  useNavigationState,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {isBookingRoute} from '../../hooks/useBookingNavigation';
import {isDraftResumable, removeBookingDraft, useBookingDraft} from '../../store/bookingDraft';
import {useStepRoute} from './useStepRoute';

/** Asks whether to keep the draft when the user goes back from the first open step. */
export function LeaveBookingGuard() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const route = useStepRoute();
  const firstStepKey = useNavigationState(({routes}) => routes.find(isBookingRoute)?.key);
  const draft = useBookingDraft() ?? {};
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(route.key === firstStepKey && isDraftResumable(draft), ({data: {action}}) => {
    // Neither a reset nor an action of a screen above this one is the user going back.
    if (action.type === 'RESET' || !navigation.isFocused()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function leaveBooking(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function discardBooking(): void {
    removeBookingDraft();
    leaveBooking();
  }

  return (
    <Sheet
      isVisible={blockedAction !== undefined}
      title={t('booking.draft.leaveTitle')}
      message={t('booking.draft.leaveMessage')}
      onClose={() => setBlockedAction(undefined)}
    >
      <Button label={t('booking.draft.finishLater')} onPress={leaveBooking} />
      <Button
        variant="dangerSecondary"
        label={t('booking.draft.discard')}
        onPress={discardBooking}
      />
    </Sheet>
  );
}
