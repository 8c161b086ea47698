import {
  countDaysBetween,
  getCalendarDate,
  type AssetType,
  type ServiceRequest,
} from '@permea/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AssetArt} from '../../components/artwork/AssetArt';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {GradientCard} from '../../components/display/GradientCard';
import {Icon} from '../../components/display/Icon';
import {REQUEST_STATUS_STYLES} from '../../components/display/RequestStatusChip';
import {RequestStepBar} from '../../components/display/RequestStepBar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useNow, useToday} from '../../hooks/useClock';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useTimeZone} from '../../hooks/useProvider';
import {useRequestAsset} from '../../hooks/useRequests';
import {spacing} from '../../theme/metrics';
import {joinDetails} from '../../utils/text';

type Props = {
  /** Earliest slot first. */
  openRequests: ServiceRequest[];
};

export function NextAppointmentCard({openRequests}: Props) {
  const {t} = useTranslation();
  const nowMs = useNow();
  const nextRequest =
    openRequests.find(request => request.slotEnd > nowMs) ??
    openRequests.find(request => request.status === 'in_progress');

  if (nextRequest) {
    return <AppointmentCard request={nextRequest} />;
  }
  return (
    <GradientCard>
      <TextWithArt assetType="ro_system">
        <AppText variant="title" color="onGradient">
          {t('home.noAppointment.title')}
        </AppText>
        <AppText color="onGradientMuted">{t('home.noAppointment.message')}</AppText>
      </TextWithArt>
    </GradientCard>
  );
}

function useAppointmentCaption({status, slotStart}: ServiceRequest): string {
  const {t} = useTranslation();
  const dayCount = countDaysBetween(useToday(), getCalendarDate(slotStart, useTimeZone()));
  if (status === 'in_progress') {
    return t('home.appointment.now');
  }
  return joinDetails(
    t('home.appointment.next'),
    dayCount > 0 ? t('home.inDays', {count: dayCount}) : t('home.today'),
  );
}

function AppointmentCard({request}: {request: ServiceRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate, formatTimeRange} = useDateFormatter();
  const asset = useRequestAsset(request);
  const caption = useAppointmentCaption(request);
  const technician = request.technicianName ?? t('common.unnamedTechnician');

  return (
    <Touchable onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}>
      <GradientCard>
        <TextWithArt assetType={asset.type}>
          <AppText variant="caption" color="onGradientMuted">
            {caption}
          </AppText>
          <AppText variant="title" color="onGradient">
            {formatDate(request.slotStart, 'mediumWeekday')}
          </AppText>
          <AppText variant="strong" color="onGradient">
            {formatTimeRange(request.slotStart, request.slotEnd)}
          </AppText>
          <AppText color="onGradientMuted">
            {joinDetails(asset.nickname, t(`common.serviceTypes.${request.serviceType}`))}
          </AppText>
        </TextWithArt>
        <RequestStepBar status={request.status} isOnGradient />
        <View style={styles.statusRow}>
          <Icon name={REQUEST_STATUS_STYLES[request.status].icon} size={20} color="onGradient" />
          <AppText color="onGradient" style={styles.text}>
            {t(`common.statusSummaries.${request.status}`, {technician})}
          </AppText>
          <Icon name="chevron-right" size={20} color="onGradient" />
        </View>
      </GradientCard>
    </Touchable>
  );
}

type TextWithArtProps = {assetType: AssetType | undefined; children: ReactNode};

function TextWithArt({assetType, children}: TextWithArtProps) {
  const {width, fontScale} = useWindowDimensions();
  const artSize = width / fontScale < 360 ? 60 : 92;
  return (
    <View style={styles.textWithArt}>
      <View style={styles.text}>{children}</View>
      {assetType && <AssetArt type={assetType} size={artSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  textWithArt: {flexDirection: 'row', marginRight: -spacing.sm},
  text: {flex: 1, gap: 2},
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
