import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/display/IconTile';
import {ListRow} from '../../components/display/ListRow';
import {NOTIFICATION_KIND_STYLES} from '../../components/display/notificationStyles';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {usePushPermission} from '../../hooks/usePushPermission';

const NOTIFICATION_KINDS = ['status', 'reminder'] as const;

/** Explains the system's permission prompt. Visible only while the permission is undetermined. */
export function PushPermissionSheet() {
  const {t} = useTranslation();
  const {status, requestPermission} = usePushPermission();
  const [isDismissed, setIsDismissed] = useState(false);

  return (
    <ConfirmSheet
      isVisible={status === 'undetermined' && !isDismissed}
      variant="primary"
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
      confirmLabel={t('notifications.prompt.allow')}
      cancelLabel={t('notifications.prompt.dismiss')}
      onConfirm={requestPermission}
      onClose={() => setIsDismissed(true)}
    >
      <View>
        {NOTIFICATION_KINDS.map(kind => (
          <ListRow
            key={kind}
            leading={<IconTile {...NOTIFICATION_KIND_STYLES[kind]} />}
            title={t(`notifications.prompt.${kind}.title`)}
            subtitle={t(`notifications.prompt.${kind}.subtitle`)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
