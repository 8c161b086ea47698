import type {RequestStatus, ServiceRequest, StatusEvent} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/display/AppText';
import {Card} from '../../components/display/Card';
import {Icon, type IconName} from '../../components/display/Icon';
import {IconLabel} from '../../components/display/IconLabel';
import {REQUEST_STATUS_STYLES} from '../../components/display/RequestStatusChip';
import {SectionHeader} from '../../components/display/SectionHeader';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {SplitRow} from '../../components/layout/SplitRow';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useStatusEvents} from '../../hooks/useRequests';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {describeStatusEvent, type EventDescription} from './describeStatusEvent';
import {OfflineSection} from './OfflineSection';

const CLOSED_STATUS_ICONS: Partial<Record<RequestStatus, IconName>> = {
  completed: 'check-circle',
  cancelled: 'close-circle',
};

type Props = {request: ServiceRequest};

export function RequestTimeline({request: {id, cancelReason}}: Props) {
  const {t} = useTranslation();
  const eventsQuery = useStatusEvents(id);
  const isOnline = useIsOnline();
  return (
    <>
      <SectionHeader title={t('requests.timeline.title')} />
      {!isOnline && eventsQuery.data === undefined ? (
        <OfflineSection message={t('requests.timeline.connectToLoad')} />
      ) : (
        <QueryView
          query={eventsQuery}
          isInline
          skeleton={<ListCardSkeleton rowCount={3} tileSize={24} />}
        >
          {events => <TimelineCard events={events} cancelReason={cancelReason} />}
        </QueryView>
      )}
    </>
  );
}

type TimelineCardProps = {events: StatusEvent[]; cancelReason: string | undefined};

function TimelineCard({events, cancelReason}: TimelineCardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      {events.length === 0 ? (
        <IconLabel icon="clock-outline" text={t('requests.timeline.empty')} />
      ) : (
        <View role="list">
          {events.map((event, index) => (
            <TimelineRow
              key={event.id}
              event={event}
              description={describeStatusEvent(t, event, {isFirstEvent: index === 0, cancelReason})}
              isLatest={index === events.length - 1}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

type TimelineRowProps = {event: StatusEvent; description: EventDescription; isLatest: boolean};

function TimelineRow({event: {status, at}, description, isLatest}: TimelineRowProps) {
  const {formatRelativeDate, formatTime} = useDateFormatter();
  return (
    <View accessible role="listitem" style={styles.row}>
      {isLatest ? (
        <Icon
          name={CLOSED_STATUS_ICONS[status] ?? 'record-circle-outline'}
          size={24}
          color={REQUEST_STATUS_STYLES[status].variant}
        />
      ) : (
        <PastEventMarker />
      )}
      <View style={[styles.text, !isLatest && styles.pastEventText]}>
        <SplitRow
          minContentWidth={96}
          trailing={
            <AppText variant="caption" color="textMuted">
              {`${formatRelativeDate(at, 'dayMonth')}, ${formatTime(at)}`}
            </AppText>
          }
        >
          <AppText variant="strong">{description.title}</AppText>
        </SplitRow>
        {description.lines.map((line, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function PastEventMarker() {
  const {colors} = useTheme();
  return (
    <View style={styles.marker}>
      <Icon name="check-circle" size={24} color="primary" />
      <View style={[styles.connector, {backgroundColor: colors.primary}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  marker: {alignItems: 'center'},
  connector: {flex: 1, width: 2, borderRadius: 1},
  text: {flex: 1},
  pastEventText: {paddingBottom: spacing.lg},
});
