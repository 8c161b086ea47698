import type {Notification} from '@permea/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/display/AppText';
import {IconTile} from '../../components/display/IconTile';
import {getNotificationStyle} from '../../components/display/notificationStyles';
import {SplitRow} from '../../components/layout/SplitRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useDependencies} from '../../platform/dependencies';
import {markNotificationRead} from '../../services/notifications';
import {radius, spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';

type Props = {notification: Notification};

export function NotificationRow({notification}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {firebase} = useDependencies();
  const navigation = useAppNavigation();
  const {id, requestId, title, body, sentAt, read: isRead} = notification;
  const time = useDateFormatter().formatTime(sentAt);

  function handlePress(): void {
    if (!isRead) {
      markNotificationRead(firebase, id);
    }
    if (requestId) {
      navigation.navigate('RequestDetail', {requestId});
    }
  }

  return (
    <Touchable
      aria-label={joinDetails(isRead ? undefined : t('notifications.unread'), title, body, time)}
      disabled={isRead && !requestId}
      onPress={handlePress}
      style={styles.row}
    >
      <IconTile {...getNotificationStyle(notification)} />
      <View style={styles.text}>
        <SplitRow
          style={styles.heading}
          trailing={
            <View style={styles.time}>
              <AppText variant="caption" color="textMuted">
                {time}
              </AppText>
              {!isRead && <View style={[styles.unreadDot, {backgroundColor: colors.primary}]} />}
            </View>
          }
        >
          <AppText variant="strong" weight={isRead ? 500 : 600}>
            {title}
          </AppText>
        </SplitRow>
        <AppText variant="label" weight={400} color="textMuted">
          {body}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: 14},
  text: {flex: 1},
  heading: {alignItems: 'flex-start'},
  time: {paddingTop: 2, flexDirection: 'row', alignItems: 'center', gap: 6},
  unreadDot: {width: spacing.sm, height: spacing.sm, borderRadius: radius.pill},
});
