import {createHttpPushSender} from '../../../functions/src/adapters/createHttpPushSender';
import {startPushGateway} from '../support/servers';

const data = {notificationId: 'notification-1', requestId: 'request-1'};

let gateway;

beforeEach(async () => {
  gateway = await startPushGateway();
});
afterEach(() => gateway.stop());

function sendPush(path, timeoutMs) {
  const pushSender = createHttpPushSender({
    url: `${gateway.url}/${path}`,
    secret: 'test-secret',
    timeoutMs,
  });
  return pushSender.send('phone-token', 'Title', 'Body', data);
}

it('posts the message as JSON with the bearer secret', async () => {
  await sendPush(200);

  expect(gateway.requests).toMatchObject([
    {
      method: 'POST',
      headers: {authorization: 'Bearer test-secret', 'content-type': 'application/json'},
      body: {token: 'phone-token', title: 'Title', body: 'Body', data},
    },
  ]);
});

it.each([
  [200, 'sent'],
  [204, 'sent'],
  [410, 'unregistered'],
])('resolves HTTP %i to %s', async (status, expectedResult) => {
  expect(await sendPush(status)).toBe(expectedResult);
});

it.each([401, 404, 500])('rejects on HTTP %i', async status => {
  await expect(sendPush(status)).rejects.toThrow(`HTTP ${status}`);
});

it('rejects when the gateway does not respond within timeoutMs', async () => {
  await expect(sendPush('timeout', 100)).rejects.toMatchObject({name: 'TimeoutError'});
});
