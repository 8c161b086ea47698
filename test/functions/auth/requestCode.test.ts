import {DAY_MS, HOUR_MS, MINUTE_MS} from '@permea/domain';
import {requestCode} from '../../../functions/src/auth/requestCode';
import {calculateHmac} from '../../../functions/src/hmac';
import {adminFirestore} from '../../helpers/admin';
import {createAuthUser, generateDocumentId} from '../../helpers/seed';
import {createFixedClockContext, createTestContext} from '../support/context';
import {countOutcomes, expectErrorCode, ignoreCallableError} from '../support/results';
import {createUnreachableMailer, startMailServer} from '../support/servers';

const NOW_MS = Date.parse('2027-03-01T12:00Z');

let context, email, mailServer;

beforeAll(async () => {
  mailServer = await startMailServer();
});
afterAll(() => mailServer.stop());

beforeEach(() => {
  context = createFixedClockContext(createTestContext(), NOW_MS);
  email = `${generateDocumentId().toLowerCase()}@example.com`;
});

it('sends a 6-digit code by SMTP', async () => {
  await requestCode({...context, mailer: mailServer.mailer}, {email});

  expect(mailServer.messages).toMatchObject([
    {to: [{address: email}], text: expect.stringMatching(/code is \d{6}\./)},
  ]);
});

it('stores only a hash, an attempt count and an expiry', async () => {
  await requestCode(context, {email});

  const snapshot = await adminFirestore.doc(`signInCodes/${calculateHmac(context, email)}`).get();
  expect(snapshot.data()).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.objectContaining({seconds: Date.parse('2027-03-01T12:10Z') / 1000}),
  });
});

it('responds identically for a registered and an unregistered address', async () => {
  const authUser = await createAuthUser();

  const responses = [
    await requestCode(context, {email: authUser.email}),
    await requestCode(context, {email}),
  ];

  expect(responses).toEqual([undefined, undefined]);
  expect(context.mailer.send).toHaveBeenCalledTimes(2);
});

it.each([
  [29_999, {rate_limited: 1}],
  [30_000, {success: 1}],
])('responds to a second request after %i ms with %j', async (delayMs, expectedOutcomes) => {
  await requestCode(context, {email});

  const call = requestCode(createFixedClockContext(context, NOW_MS + delayMs), {email});

  expect(await countOutcomes([call])).toEqual(expectedOutcomes);
});

it.each([
  [DAY_MS - 1, {rate_limited: 1}],
  [DAY_MS, {success: 1}],
])(
  'responds to an 11th request %i ms after the first with %j',
  async (delayMs, expectedOutcomes) => {
    for (let index = 0; index < 10; index++) {
      await requestCode(createFixedClockContext(context, NOW_MS + index * MINUTE_MS), {email});
    }

    const call = requestCode(createFixedClockContext(context, NOW_MS + delayMs), {email});

    expect(await countOutcomes([call])).toEqual(expectedOutcomes);
  },
);

describe('from one IP address', () => {
  function requestCodes(addressCount) {
    return countOutcomes(
      Array.from({length: addressCount}, (_, index) =>
        requestCode(context, {email: `${index}${email}`}),
      ),
    );
  }

  it('sends at most 100 codes', async () => {
    expect(await requestCodes(101)).toEqual({success: 100, rate_limited: 1});
  });

  it.each([
    [HOUR_MS - 1, {rate_limited: 1}],
    [HOUR_MS, {success: 1}],
  ])('responds to a 101st request after %i ms with %j', async (delayMs, expectedOutcomes) => {
    await requestCodes(100);

    const call = requestCode(createFixedClockContext(context, NOW_MS + delayMs), {email});

    expect(await countOutcomes([call])).toEqual(expectedOutcomes);
  });
});

describe('when the SMTP server is down', () => {
  it('rejects with mail_failed', async () => {
    const mailer = await createUnreachableMailer();

    await expectErrorCode(requestCode({...context, mailer}, {email}), 'mail_failed');
  });

  it('logs the cause', async () => {
    const error = new Error('ECONNREFUSED');
    context.mailer.send.mockRejectedValueOnce(error);

    await requestCode(context, {email}).catch(ignoreCallableError);

    expect(context.logger.error).toHaveBeenCalledWith(expect.any(String), error);
  });

  it('allows an immediate retry', async () => {
    context.mailer.send.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await expectErrorCode(requestCode(context, {email}), 'mail_failed');

    await expect(requestCode(context, {email})).resolves.toBeUndefined();
  });
});
