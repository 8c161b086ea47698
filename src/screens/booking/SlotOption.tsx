import {getRemainingCapacity, type Slot} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {RadioCard} from '../../components/controls/RadioCard';
import {AppText} from '../../components/display/AppText';
import {useNow} from '../../hooks/useClock';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme/metrics';
import {getSlotErrorCode} from './slotAvailability';

// In a narrower window, a time range would wrap.
const MIN_TWO_COLUMN_WIDTH = 360;

type Props = {slot: Slot; isSelected: boolean; isCurrent: boolean; onPress: () => void};

export function SlotOption({slot, isSelected, isCurrent, onPress}: Props) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const {formatTimeRange} = useDateFormatter();
  const nowMs = useNow();
  const disabledReason = isCurrent ? 'current' : getSlotErrorCode(slot, nowMs);
  const isDisabled = disabledReason !== undefined;

  return (
    <RadioCard
      isSelected={isSelected && !isDisabled}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.option, width / fontScale >= MIN_TWO_COLUMN_WIDTH && styles.halfWidth]}
    >
      <AppText weight={500} color={isDisabled ? 'neutral' : 'text'} align="center">
        {formatTimeRange(slot.start, slot.end)}
      </AppText>
      {isDisabled && (
        <AppText variant="caption" color="neutral" align="center">
          {t(`booking.slot.disabledReasons.${disabledReason}`)}
        </AppText>
      )}
      {!isDisabled && getRemainingCapacity(slot) === 1 && (
        <AppText variant="caption" color="warning" align="center">
          {t('booking.slot.lastOne')}
        </AppText>
      )}
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  option: {flexGrow: 1, flexBasis: '100%', minHeight: 59, paddingHorizontal: spacing.xs},
  halfWidth: {flexBasis: '40%', maxWidth: '49%'},
});
