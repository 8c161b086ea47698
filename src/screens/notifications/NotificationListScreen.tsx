import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListCard} from '../../components/display/Card';
import {SectionHeader} from '../../components/display/SectionHeader';
import {EmptyView} from '../../components/feedback/EmptyView';
import {QueryView} from '../../components/feedback/QueryView';
import {ListCardSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {CardSeparator, ScreenList} from '../../components/layout/ScreenList';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNotifications} from '../../hooks/useNotifications';
import {useTimeZone} from '../../hooks/useProvider';
import {spacing} from '../../theme/metrics';
import {groupByDay, type NotificationDay} from './groupByDay';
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
            renderItem={({item}) => <DaySection day={item} />}
            pagination={notificationsQuery.pagination}
            ItemSeparatorComponent={CardSeparator}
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

function DaySection({day}: {day: NotificationDay}) {
  const {formatRelativeDate} = useDateFormatter();
  return (
    <View style={styles.day}>
      <SectionHeader title={formatRelativeDate(day.timeMs, 'longWeekday')} />
      <ListCard>
        {day.notifications.map(notification => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {gap: spacing.sm},
});
