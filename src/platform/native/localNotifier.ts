import notifee, {
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {z} from 'zod';
import {logError} from '../../utils/logError';
import type {LocalNotifier} from '../LocalNotifier';
import type {PushData, PushMessage} from '../PushClient';
import {upsertChannel} from './notificationChannel';

const pushDataSchema = z.object({notificationId: z.string(), requestId: z.string().optional()});

// On Android, Notifee parses text as HTML, and messages contain user input such as a nickname.
function escapeAndroidMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function displayNotification(message: PushMessage): Promise<void> {
  const {notificationId, requestId} = message.data;
  const body = escapeAndroidMarkup(message.body);
  await notifee.displayNotification({
    // A message that is delivered twice replaces its earlier notification.
    id: notificationId,
    title: escapeAndroidMarkup(message.title),
    body,
    // Notifee rejects undefined values.
    data: requestId === undefined ? {notificationId} : {notificationId, requestId},
    android: {
      channelId: await upsertChannel(),
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: body},
      showTimestamp: true,
    },
    ios: {sound: 'default'},
  });
}

export function createLocalNotifier(): LocalNotifier {
  const listeners = new Set<(data: PushData) => void>();
  // Android reports one press both as an event and as the initial notification.
  const pressedNotificationIds = new Set<string>();
  const pendingPresses: PushData[] = [];

  function flushPendingPresses(): void {
    if (listeners.size === 0) {
      return;
    }
    for (const data of pendingPresses.splice(0)) {
      listeners.forEach(listener => listener(data));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const {data} = pushDataSchema.safeParse(notification?.data);
    if (data === undefined || pressedNotificationIds.has(data.notificationId)) {
      return;
    }
    pressedNotificationIds.add(data.notificationId);
    pendingPresses.push(data);
    flushPendingPresses();
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    displayNotification,
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      listeners.add(listener);
      flushPendingPresses();
      // On iOS, the press that launched the app arrives as a foreground event.
      if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(
          initial => handlePress(initial?.notification),
          (error: unknown) => logError('getInitialNotification failed', error),
        );
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
