import {registerPushToken} from '../../../functions/src/account/pushTokens';
import {handleStatusEvent} from '../../../functions/src/booking/handleStatusEvent';
import {
  getSentNotifications,
  getUser,
  seedProvider,
  seedRequest,
  seedStatusEvent,
} from '../../helpers/seed';
import {createAccountContext} from '../support/context';
import {createUnreachableMailer, startMailServer} from '../support/servers';

const pushTokens = ['phone-token', 'tablet-token'];

let mailServer;

beforeAll(async () => {
  await seedProvider({timeZone: 'America/Chicago'});
  mailServer = await startMailServer();
});
afterAll(() => mailServer.stop());

/** Returns the trigger's parameters. */
async function emitStatusEvent(context, eventFields = {}, requestFields = {}) {
  const {id: requestId} = await seedRequest({
    userId: context.userId,
    reference: 'SR-24117',
    slotStart: Date.parse('2027-01-12T10:00-06:00'),
    technicianName: 'Mei Tan',
    ...requestFields,
  });
  const {id: eventId} = await seedStatusEvent({requestId, status: 'confirmed', ...eventFields});
  await handleStatusEvent(context, {requestId, eventId});
  return {requestId, eventId};
}

async function countDeliveries(context) {
  return {
    recordCount: (await getSentNotifications(context.userId)).length,
    pushCount: context.pushSender.messages.length,
    emailCount: context.mailer.send.mock.calls.length,
  };
}

describe('the record', () => {
  it.each([
    [
      'requested',
      'Visit requested',
      'Kitchen RO, Tue, 12 Jan, 10:00 AM. Waiting for confirmation.',
    ],
    ['confirmed', 'Booking confirmed', 'Kitchen RO, Tue, 12 Jan, 10:00 AM.'],
    [
      'assigned',
      'Technician assigned',
      'Mei Tan will service Kitchen RO on Tue, 12 Jan, 10:00 AM.',
    ],
    [
      'in_progress',
      'Work has started',
      'Mei Tan is working on Kitchen RO, booked for Tue, 12 Jan, 10:00 AM.',
    ],
    [
      'completed',
      'Service completed',
      'Mei Tan finished work on Kitchen RO, booked for Tue, 12 Jan, 10:00 AM.',
    ],
    [
      'cancelled',
      'Booking cancelled',
      'The visit for Kitchen RO on Tue, 12 Jan, 10:00 AM is cancelled.',
    ],
  ])('describes status %s', async (status, title, body) => {
    const context = await createAccountContext();

    const {requestId} = await emitStatusEvent(context, {status});

    expect(await getSentNotifications(context.userId)).toMatchObject([
      {kind: 'status', requestStatus: status, requestId, title, body, read: false},
    ]);
  });

  it('does not confirm the new time of a request that was rescheduled after the event', async () => {
    const context = await createAccountContext();
    const {id: requestId} = await seedRequest({userId: context.userId});
    const event = await seedStatusEvent({requestId, status: 'confirmed'});
    await seedStatusEvent({requestId, status: 'requested', by: 'customer', at: event.at + 1});

    await handleStatusEvent(context, {requestId, eventId: event.id});

    expect(await getSentNotifications(context.userId)).toMatchObject([
      {
        body: 'This was for the previous time. The visit for Kitchen RO has since been rescheduled.',
      },
    ]);
  });

  it('is in Hindi when User.language is hi', async () => {
    const context = await createAccountContext({language: 'hi'});

    await emitStatusEvent(context);

    expect(await getSentNotifications(context.userId)).toMatchObject([
      {title: 'बुकिंग की पुष्टि हो गई', body: 'Kitchen RO, मंगल, 12 जन., सुबह 10:00।'},
    ]);
  });

  it("prefers the asset's current nickname to the request's copy", async () => {
    const context = await createAccountContext();

    await emitStatusEvent(context, {}, {assetNickname: 'Old nickname'});

    expect(await getSentNotifications(context.userId)).toMatchObject([
      {body: 'Kitchen RO, Tue, 12 Jan, 10:00 AM.'},
    ]);
  });
});

it.each([
  ['a customer event', {}, {by: 'customer'}],
  ['a malformed event', {}, {status: 'unknown'}],
  ['a user with status updates off', {notifyStatus: false}, {}],
  ['an account pending deletion', {deletionRequestedAt: Date.now()}, {}],
])('delivers nothing for %s', async (_description, userFields, eventFields) => {
  const context = await createAccountContext({pushTokens, ...userFields});

  await emitStatusEvent(context, eventFields);

  expect(await countDeliveries(context)).toEqual({recordCount: 0, pushCount: 0, emailCount: 0});
});

it('delivers once when the trigger runs twice', async () => {
  const context = await createAccountContext({pushTokens: ['phone-token']});
  const params = await emitStatusEvent(context);

  await handleStatusEvent(context, params);

  expect(await countDeliveries(context)).toEqual({recordCount: 1, pushCount: 1, emailCount: 0});
});

describe('push', () => {
  it('is sent to each token with the notification and request ids', async () => {
    const context = await createAccountContext({pushTokens});

    const {requestId} = await emitStatusEvent(context);

    const [{id: notificationId, title, body}] = await getSentNotifications(context.userId);
    expect(context.pushSender.messages).toEqual(
      pushTokens.map(token => ({token, title, body, data: {notificationId, requestId}})),
    );
  });

  it.each(['timeout', 'rejection'])(
    'logs a %s and still sends to the other token',
    async failure => {
      const context = await createAccountContext({pushTokens});
      context.pushSender.setFailure('phone-token', failure);

      await emitStatusEvent(context);

      expect(context.logger.error).toHaveBeenCalledTimes(1);
      expect(await countDeliveries(context)).toEqual({recordCount: 1, pushCount: 1, emailCount: 0});
    },
  );

  it('removes a token that the gateway reports as unregistered', async () => {
    const context = await createAccountContext({pushTokens});
    context.pushSender.setFailure('phone-token', 'unregistered');

    await emitStatusEvent(context);

    expect(await getUser(context.userId)).toMatchObject({pushTokens: ['tablet-token']});
  });

  it('skips a phone on which a second account has signed in', async () => {
    const context = await createAccountContext({pushTokens: ['shared-token', 'tablet-token']});
    await registerPushToken(await createAccountContext(), {pushToken: 'shared-token'});

    await emitStatusEvent(context);

    expect(context.pushSender.messages).toMatchObject([{token: 'tablet-token'}]);
  });
});

describe('e-mail', () => {
  it('is sent as plain text to a verified account without a token', async () => {
    const email = 'verified@example.com';
    const context = await createAccountContext({email}, {mailer: mailServer.mailer});

    await emitStatusEvent(context, {status: 'in_progress'}, {technicianName: '<b>Mei</b>'});

    const [message] = mailServer.messages;
    expect(message).toMatchObject({
      to: [{address: email}],
      subject: 'Work has started (SR-24117)',
      text: expect.stringContaining('<b>Mei</b> is working on Kitchen RO'),
    });
    expect(message.html).toBeUndefined();
  });

  it('replaces push when no gateway is configured', async () => {
    const context = await createAccountContext({pushTokens});

    await emitStatusEvent({...context, pushSender: undefined});

    expect(await countDeliveries(context)).toEqual({recordCount: 1, pushCount: 0, emailCount: 1});
  });

  it('is not sent to an unverified address', async () => {
    const context = await createAccountContext({emailVerified: false});

    await emitStatusEvent(context);

    expect(await countDeliveries(context)).toEqual({recordCount: 1, pushCount: 0, emailCount: 0});
  });

  it('logs the failure and keeps the record when the SMTP server is down', async () => {
    const context = await createAccountContext({}, {mailer: await createUnreachableMailer()});

    await emitStatusEvent(context);

    expect(context.logger.error).toHaveBeenCalledTimes(1);
    expect(await getSentNotifications(context.userId)).toHaveLength(1);
  });
});
