export type PushPermissionStatus = 'undetermined' | 'granted' | 'denied';

export type PushData = {notificationId: string; requestId?: string};

export type PushMessage = {title: string; body: string; data: PushData};

export interface PushClient {
  /** Reads the status without showing the system prompt. */
  getPermissionStatus(): Promise<PushPermissionStatus>;
  requestPermission(): Promise<PushPermissionStatus>;
  /** Opens the app's notification page in the system settings. */
  openSettings(): Promise<void>;
  /** Resolves to null when the build has no push vendor. */
  getToken(): Promise<string | null>;
  /** Subscribes to the signed-in user's new messages. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
