import {isOpenStatus, type ServiceRequest} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {AssetTile} from '../../components/display/AssetTile';
import {Card} from '../../components/display/Card';
import {Divider} from '../../components/display/Divider';
import {IconLabel} from '../../components/display/IconLabel';
import {RequestStatusChip} from '../../components/display/RequestStatusChip';
import {RequestStepBar} from '../../components/display/RequestStepBar';
import {SplitRow} from '../../components/layout/SplitRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useRequestAsset} from '../../hooks/useRequests';
import {spacing} from '../../theme/metrics';

type Props = {request: ServiceRequest};

export function RequestCard({request}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatRelativeDate, formatTimeRange} = useDateFormatter();
  const asset = useRequestAsset(request);
  const isOpen = isOpenStatus(request.status);
  const date = formatRelativeDate(request.slotStart, 'shortWeekday');
  const timeRange = formatTimeRange(request.slotStart, request.slotEnd);

  return (
    <Touchable onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}>
      <Card>
        <View style={styles.heading}>
          <AssetTile type={asset.type} size={48} />
          <SplitRow trailing={<RequestStatusChip status={request.status} />} style={styles.title}>
            <AppText variant="strong">{asset.nickname}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`common.serviceTypes.${request.serviceType}`)}
            </AppText>
          </SplitRow>
        </View>
        {isOpen ? <RequestStepBar status={request.status} /> : <Divider />}
        <View style={styles.details}>
          <View style={styles.date}>
            <IconLabel
              icon="calendar-blank-outline"
              text={isOpen ? `${date}, ${timeRange}` : date}
            />
          </View>
          <AppText variant="label" weight={400} color="textMuted">
            {request.reference}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  date: {maxWidth: '100%'},
});
