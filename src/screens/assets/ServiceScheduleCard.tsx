import {countDaysBetween, getServiceIntervalMonths, type ServiceSchedule} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {AssetStatusChip} from '../../components/display/AssetStatusChip';
import {Card} from '../../components/display/Card';
import {SplitRow} from '../../components/layout/SplitRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useServiceSchedule} from '../../hooks/useServiceSchedule';
import type {LocalAsset} from '../../store/localAssets';
import type {ColorVariant} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';

const BAR_COLORS: Record<ServiceSchedule['status'], ColorVariant> = {
  not_due: 'primary',
  due_soon: 'warning',
  overdue: 'danger',
};

type Props = {asset: LocalAsset};

export function ServiceScheduleCard({asset}: Props) {
  const {t} = useTranslation();
  const schedule = useServiceSchedule(asset);
  return (
    <Card style={styles.card}>
      <SplitRow trailing={<AssetStatusChip asset={asset} />}>
        <AppText variant="strong">
          {t('assets.schedule.title', {count: getServiceIntervalMonths(asset)})}
        </AppText>
      </SplitRow>
      {schedule ? (
        <ScheduleProgress
          schedule={schedule}
          wasMaintained={asset.lastMaintenanceAt !== undefined}
        />
      ) : (
        <AppText variant="caption" color="textMuted">
          {t('assets.schedule.noDueDate')}
        </AppText>
      )}
    </Card>
  );
}

type ScheduleProgressProps = {schedule: ServiceSchedule; wasMaintained: boolean};

function ScheduleProgress({schedule, wasMaintained}: ScheduleProgressProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useDateFormatter();
  const {startDate, dueDate, daysUntilDue, status} = schedule;
  const elapsedPercent = Math.max(
    0,
    100 - (100 * daysUntilDue) / countDaysBetween(startDate, dueDate),
  );

  return (
    <>
      <View style={[styles.track, {backgroundColor: colors.border}]}>
        <View
          style={[
            styles.bar,
            {width: `${elapsedPercent}%`, backgroundColor: colors[BAR_COLORS[status]]},
          ]}
        />
      </View>
      <SplitRow
        trailing={
          <AppText variant="caption" color="textMuted">
            {t('assets.schedule.dueOn', {date: formatDate(dueDate, 'shortDate')})}
          </AppText>
        }
      >
        <AppText variant="caption" color="textMuted">
          {t(wasMaintained ? 'assets.schedule.maintainedOn' : 'assets.schedule.installedOn', {
            date: formatDate(startDate, 'shortDate'),
          })}
        </AppText>
      </SplitRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  track: {borderRadius: radius.pill},
  bar: {height: 6, maxWidth: '100%', borderRadius: radius.pill},
});
