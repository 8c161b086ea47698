export type PushData = {notificationId: string; requestId: string};

/** `unregistered` means that the token will never be valid again. */
export type PushResult = 'sent' | 'unregistered';

export type PushSender = {
  /** Rejects on a timeout and on any failure other than an unregistered token. */
  send: (token: string, title: string, body: string, data: PushData) => Promise<PushResult>;
};
