import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {Banner} from '../../components/feedback/Banner';
import {SplitRow} from '../../components/layout/SplitRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {spacing} from '../../theme/metrics';
import {useStepRoute} from './useStepRoute';

type Props = {title: string; trailing?: ReactNode};

export function StepHeading({title, trailing}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {params} = useStepRoute();
  const startOverAction = {
    label: t('booking.draft.startOver'),
    onPress: () => navigation.setParams({replacement: {}}),
  };

  return (
    <>
      {params?.isRestored && (
        <Banner
          variant="info"
          icon="history"
          message={t('booking.draft.restored')}
          actions={[startOverAction]}
        />
      )}
      <SplitRow trailing={trailing} minContentWidth={160} style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </SplitRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.xs},
});
