import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/controls/TextButton';
import {useAction} from '../../hooks/useAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUnreadCountText} from '../../hooks/useNotifications';
import {useSession} from '../../hooks/useSession';
import {useDependencies} from '../../platform/dependencies';
import {markAllNotificationsRead} from '../../services/notifications';

/** Renders nothing while no notification is unread. */
export function MarkAllReadButton() {
  const {t} = useTranslation();
  const {firebase} = useDependencies();
  const {userId} = useSession();
  const isOnline = useIsOnline();
  const hasUnread = useUnreadCountText() !== undefined;
  const markAllRead = useAction(() => markAllNotificationsRead(firebase, userId));

  return (
    hasUnread && (
      <TextButton
        label={t('notifications.markAllRead')}
        isDisabled={!isOnline || markAllRead.isPending}
        onPress={markAllRead.run}
      />
    )
  );
}
