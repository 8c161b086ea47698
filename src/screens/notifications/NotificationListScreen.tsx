import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListCardSegment} from '../../components/display/Card';
import {SectionHeader} from '../../components/display/SectionHeader';
import {EmptyView} from '../../components/feedback/EmptyView';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenList} from '../../components/layout/ScreenList';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNotifications} from '../../hooks/useNotifications';
import {useTimeZone} from '../../hooks/useProvider';
import {spacing} from '../../theme/metrics';
import {groupByDay, type GroupedNotification} from './groupByDay';
import {MarkAllReadButton} from './MarkAllReadButton';
import {NotificationRow} from './NotificationRow';
import {PushPermissionBanner} from './PushPermissionBanner';

export function NotificationListScreen() {
  const {t} = useTranslation();
  const timeZone = useTimeZone();
  const notificationsQuery = useNotifications();

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.header.notifications')} trailing={<MarkAllReadButton />} />
      }
      savedAt={notificationsQuery.savedAt}
    >
      <QueryView query={notificationsQuery} skeleton={<ListCardSkeleton rowCount={5} />}>
        {notifications => (
          <ScreenList
            data={groupByDay(notifications, timeZone)}
            renderItem={({item}) => <GroupedRow notification={item} />}
            pagination={notificationsQuery.pagination}
            ListHeaderComponent={PushPermissionBanner}
            ListEmptyComponent={
              <EmptyView
                artwork="bell"
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function GroupedRow({notification}: {notification: GroupedNotification}) {
  const {formatRelativeDate} = useDateFormatter();
  const {sentAt, isFirstOfDay, isLastOfDay} = notification;
  return (
    <View style={[styles.row, isLastOfDay && styles.lastRowOfDay]}>
      {isFirstOfDay && <SectionHeader title={formatRelativeDate(sentAt, 'longWeekday')} />}
      <ListCardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <NotificationRow notification={notification} />
      </ListCardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
  lastRowOfDay: {paddingBottom: spacing.md},
});
