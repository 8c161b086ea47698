import notifee, {AndroidImportance} from '@notifee/react-native';
import {i18n} from '../../i18n/i18n';

const CHANNEL_ID = 'service-updates';

/** Creates the Android channel, or renames it to the current language, and returns its id. */
export async function upsertChannel(): Promise<string> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('common.notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return CHANNEL_ID;
}

/** Always false on iOS, which has no channels. */
export function isChannelBlocked(): Promise<boolean> {
  return notifee.isChannelBlocked(CHANNEL_ID);
}
