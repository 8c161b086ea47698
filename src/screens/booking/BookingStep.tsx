import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {StepBar} from '../../components/display/StepBar';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {BOOKING_STEPS} from '../../hooks/useBookingNavigation';
import {isDraftResumable, readBookingDraft} from '../../store/bookingDraft';
import {readPersistedRouteStack} from '../../store/routeStack';
import {spacing} from '../../theme/metrics';
import {LeaveBookingGuard} from './LeaveBookingGuard';
import {ReplaceDraftSheet} from './ReplaceDraftSheet';
import {useStepRedirect} from './useStepRedirect';
import {useStepRoute} from './useStepRoute';

type Props = {children: ReactNode};

/** The frame and the navigation rules that the five steps share. */
export function BookingStep({children}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const stepNumber = BOOKING_STEPS.indexOf(useStepRoute().name) + 1;
  const stepCount = BOOKING_STEPS.length;
  useStepRedirect();

  useEffect(() => {
    const isReopenedAfterSignIn = readPersistedRouteStack() !== undefined;
    if (isReopenedAfterSignIn && isDraftResumable(readBookingDraft())) {
      navigation.setParams({isRestored: true});
    }
  }, [navigation]);

  const stepLabel = (
    <AppText variant="caption" color="textMuted" style={styles.inset}>
      {t('booking.step', {stepNumber, stepCount})}
    </AppText>
  );
  const header = (
    <>
      <ScreenHeader title={t('common.bookService')} trailing={stepLabel} />
      <View style={styles.inset}>
        <StepBar
          stepCount={stepCount}
          completedCount={stepNumber}
          color="primary"
          trackColor="surfaceRaised"
        />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      {children}
      <ReplaceDraftSheet />
      <LeaveBookingGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: spacing.xs},
});
