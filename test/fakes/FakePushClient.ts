import type {PushClient, PushMessage, PushPermissionStatus} from '../../src/platform/PushClient';

export class FakePushClient implements PushClient {
  permissionStatus: PushPermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  promptResult: PushPermissionStatus = 'granted';
  token: string | null = null;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  getPermissionStatus = async () => this.permissionStatus;
  requestPermission = jest.fn(async () => (this.permissionStatus = this.promptResult));
  openSettings = jest.fn(async () => {});
  getToken = async () => this.token;

  onMessage(listener: (message: PushMessage) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitMessage(message: PushMessage) {
    this.listeners.forEach(listener => listener(message));
  }
}
