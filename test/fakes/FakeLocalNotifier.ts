import type {LocalNotifier} from '../../src/platform/LocalNotifier';
import type {PushData, PushMessage} from '../../src/platform/PushClient';

export class FakeLocalNotifier implements LocalNotifier {
  displayedMessages: PushMessage[] = [];
  private listener?: (data: PushData) => void;
  private pendingPress?: PushData;

  async displayNotification(message: PushMessage) {
    this.displayedMessages.push(message);
  }

  async cancelAllNotifications() {
    this.displayedMessages = [];
  }

  onPress(listener: (data: PushData) => void) {
    this.listener = listener;
    if (this.pendingPress) {
      listener(this.pendingPress);
      this.pendingPress = undefined;
    }
    return () => {
      this.listener = undefined;
    };
  }

  /** Before the app renders, this is the press that launches it. */
  emitPress(data: PushData) {
    if (this.listener) {
      this.listener(data);
    } else {
      this.pendingPress = data;
    }
  }
}
