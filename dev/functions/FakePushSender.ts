import type {PushData, PushResult, PushSender} from '../../functions/src/adapters/PushSender';

type PushMessage = {token: string; title: string; body: string; data: PushData};
type PushFailure = 'timeout' | 'rejection' | 'unregistered';

/** Records messages in memory instead of sending them. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];
  private readonly failures = new Map<string, PushFailure>();
  private readonly onMessage?: (message: PushMessage) => void;

  constructor(onMessage?: (message: PushMessage) => void) {
    this.onMessage = onMessage;
  }

  /** Makes every later `send` to `token` fail. */
  setFailure(token: string, failure: PushFailure): void {
    this.failures.set(token, failure);
  }

  async send(token: string, title: string, body: string, data: PushData): Promise<PushResult> {
    switch (this.failures.get(token)) {
      case 'timeout':
        throw new DOMException(`Push to token ${token} timed out`, 'TimeoutError');
      case 'rejection':
        throw new Error(`Push to token ${token} was rejected`);
      case 'unregistered':
        return 'unregistered';
    }
    const message = {token, title, body, data};
    this.messages.push(message);
    this.onMessage?.(message);
    return 'sent';
  }
}
