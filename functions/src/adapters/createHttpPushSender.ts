import type {PushSender} from './PushSender';

const HTTP_STATUS_GONE = 410;

type GatewayOptions = {url: string; secret: string; timeoutMs?: number};

/** Posts each message to a push gateway, in the format that docs/deployment.md describes. */
export function createHttpPushSender({url, secret, timeoutMs = 5_000}: GatewayOptions): PushSender {
  return {
    async send(token, title, body, data) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json'},
        body: JSON.stringify({token, title, body, data}),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // An unread response body holds its connection.
      await response.body?.cancel();

      if (response.status === HTTP_STATUS_GONE) {
        return 'unregistered';
      }
      if (!response.ok) {
        throw new Error(`Push gateway responded with HTTP ${response.status}`);
      }
      return 'sent';
    },
  };
}
