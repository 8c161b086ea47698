import type {PushData, PushMessage} from './PushClient';

/** Displays system notifications. */
export interface LocalNotifier {
  displayNotification(message: PushMessage): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Subscribes to presses on a notification. A press that preceded the
   * subscription, such as the one that launched the app, is delivered once.
   * Returns the unsubscribe function.
   */
  onPress(listener: (data: PushData) => void): () => void;
}
