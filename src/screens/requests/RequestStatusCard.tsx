import {isModifiableStatus, type ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {Avatar} from '../../components/display/Avatar';
import {GradientCard} from '../../components/display/GradientCard';
import {IconLabel} from '../../components/display/IconLabel';
import {REQUEST_STATUS_STYLES} from '../../components/display/RequestStatusChip';
import {RequestStepBar} from '../../components/display/RequestStepBar';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme/metrics';
import {AddToCalendarButton} from './AddToCalendarButton';
import {useIsVisitMissed} from './useIsVisitMissed';

type Props = {request: ServiceRequest};

export function RequestStatusCard({request}: Props) {
  const {formatRelativeDate, formatTimeRange} = useDateFormatter();
  const isVisitMissed = useIsVisitMissed(request);
  const {status, slotStart, slotEnd, technicianName} = request;
  const isCancelled = status === 'cancelled';
  const isUpcoming = isModifiableStatus(status) && !isVisitMissed;

  return (
    <GradientCard gradient={isCancelled ? 'cancelled' : 'hero'}>
      <View style={styles.slotRow}>
        <View style={styles.text}>
          <AppText variant="title" color="onGradient">
            {formatRelativeDate(slotStart, 'mediumWeekday')}
          </AppText>
          <AppText variant="strong" color="onGradient" style={isCancelled && styles.cancelled}>
            {formatTimeRange(slotStart, slotEnd)}
          </AppText>
        </View>
        {isUpcoming && <AddToCalendarButton requestId={request.id} />}
      </View>
      {!isCancelled && <RequestStepBar status={status} isOnGradient />}
      {technicianName && !isCancelled ? (
        <TechnicianRow technicianName={technicianName} />
      ) : (
        <StatusLabel request={request} />
      )}
    </GradientCard>
  );
}

function TechnicianRow({technicianName}: {technicianName: string}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.technicianRow}>
      <Avatar fullName={technicianName} isOnGradient />
      <View style={styles.text}>
        <AppText variant="strong" color="onGradient">
          {technicianName}
        </AppText>
        <AppText variant="caption" color="onGradientMuted">
          {t('requests.detail.technician')}
        </AppText>
      </View>
    </View>
  );
}

function StatusLabel({request}: Props) {
  const {t} = useTranslation();
  const isVisitMissed = useIsVisitMissed(request);
  const technician = t('common.unnamedTechnician');
  return isVisitMissed ? (
    <IconLabel
      icon="clock-alert-outline"
      color="onGradient"
      text={t('requests.missedVisit.status')}
    />
  ) : (
    <IconLabel
      icon={REQUEST_STATUS_STYLES[request.status].icon}
      color="onGradient"
      text={t(`common.statusSummaries.${request.status}`, {technician})}
    />
  );
}

const styles = StyleSheet.create({
  slotRow: {flexDirection: 'row', gap: spacing.sm},
  technicianRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  cancelled: {textDecorationLine: 'line-through'},
});
