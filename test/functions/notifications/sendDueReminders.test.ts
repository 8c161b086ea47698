import {DAY_MS, HOUR_MS, MINUTE_MS} from '@permea/domain';
import {cancelBooking} from '../../../functions/src/booking/cancelBooking';
import {rescheduleBooking} from '../../../functions/src/booking/rescheduleBooking';
import {sendDueReminders} from '../../../functions/src/notifications/sendDueReminders';
import {adminFirestore} from '../../helpers/admin';
import {
  getSentNotifications,
  seedCopies,
  seedProvider,
  seedRequest,
  seedSlot,
  updateDocument,
} from '../../helpers/seed';
import {createAccountContext, createFixedClockContext} from '../support/context';

const WEDNESDAY_MS = Date.parse('2027-03-03T08:00-05:00');
const FRIDAY_MS = Date.parse('2027-03-05T13:00-05:00');

let context;

beforeAll(() => seedProvider({timeZone: 'America/New_York'}));
beforeEach(async () => {
  context = await createAccountContext({pushTokens: ['phone-token']});
});
afterEach(async () => {
  const {docs} = await adminFirestore
    .collection('requests')
    .where('userId', '==', context.userId)
    .get();
  await Promise.all(docs.map(snapshot => snapshot.ref.delete()));
});

function seedVisit(fields = {}) {
  return seedRequest({
    userId: context.userId,
    serviceType: 'repair',
    slotStart: WEDNESDAY_MS,
    ...fields,
  });
}

function runSchedule(time) {
  return sendDueReminders(createFixedClockContext(context, time));
}

async function getReminderTexts() {
  const notifications = await getSentNotifications(context.userId);
  return notifications.map(({title, body}) => `${title}: ${body}`);
}

it.each([
  [DAY_MS + 1, []],
  [DAY_MS, ['Visit tomorrow: Kitchen RO repair, tomorrow 8:00 – 10:00 AM.']],
  [5 * HOUR_MS, ['Visit today: Kitchen RO repair, today 8:00 – 10:00 AM.']],
  [2 * HOUR_MS, ['Visit in 2 hours: Kitchen RO repair, today 8:00 – 10:00 AM.']],
  [30 * MINUTE_MS, ['Visit today: Kitchen RO repair, today 8:00 – 10:00 AM.']],
  [0, []],
])('on a first run %i ms before the slot, sends %j', async (leadTimeMs, expectedTexts) => {
  await seedVisit();

  await runSchedule(WEDNESDAY_MS - leadTimeMs);

  expect(await getReminderTexts()).toEqual(expectedTexts);
});

it.each([
  [
    'en',
    'Visit tomorrow: Kitchen RO repair, tomorrow 8:00 – 10:00 AM. Your technician is Mei Tan.',
  ],
  ['hi', 'आपकी विज़िट: कल: Kitchen RO: मरम्मत, कल सुबह 8:00 – 10:00। आपके तकनीशियन Mei Tan हैं।'],
])('names the assigned technician in language %s', async (language, expectedText) => {
  await updateDocument(`users/${context.userId}`, {language});
  await seedVisit({status: 'assigned', technicianName: 'Mei Tan'});

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(await getReminderTexts()).toEqual([expectedText]);
});

it.each([
  ['requested', 1],
  ['confirmed', 1],
  ['assigned', 1],
  ['in_progress', 0],
  ['completed', 0],
])('for status %s, sends %i reminders', async (status, expectedCount) => {
  await seedVisit({status});

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(await getReminderTexts()).toHaveLength(expectedCount);
});

it('sends nothing to a user with reminders off', async () => {
  await updateDocument(`users/${context.userId}`, {notifyAppointments: false});
  await seedVisit();

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(await getReminderTexts()).toEqual([]);
  expect(context.pushSender.messages).toEqual([]);
});

it('sends one reminder over three runs, two of them concurrent', async () => {
  const request = await seedVisit();

  await Promise.all([120, 115].map(minutes => runSchedule(WEDNESDAY_MS - minutes * MINUTE_MS)));
  await runSchedule(WEDNESDAY_MS - 110 * MINUTE_MS);

  expect(await getSentNotifications(context.userId)).toMatchObject([
    {kind: 'reminder', requestId: request.id},
  ]);
  expect(context.pushSender.messages).toHaveLength(1);
});

it('sends nothing for a cancelled visit', async () => {
  const request = await seedVisit();
  await cancelBooking(context, {requestId: request.id, cancelReason: 'Away that day'});

  await runSchedule(WEDNESDAY_MS - 2 * HOUR_MS);

  expect(await getReminderTexts()).toEqual([]);
});

it('after a reschedule, sends no more for the old slot and both for the new one', async () => {
  const request = await seedVisit();
  const slot = await seedSlot({start: FRIDAY_MS});
  await runSchedule(WEDNESDAY_MS - DAY_MS);
  await rescheduleBooking(createFixedClockContext(context, WEDNESDAY_MS - DAY_MS), {
    requestId: request.id,
    slotId: slot.id,
  });

  await runSchedule(WEDNESDAY_MS - 2 * HOUR_MS);
  await runSchedule(FRIDAY_MS - DAY_MS);
  await runSchedule(FRIDAY_MS - 2 * HOUR_MS);

  expect(await getReminderTexts()).toEqual([
    'Visit tomorrow: Kitchen RO repair, tomorrow 8:00 – 10:00 AM.',
    'Visit tomorrow: Kitchen RO repair, tomorrow 1:00 – 3:00 PM.',
    'Visit in 2 hours: Kitchen RO repair, today 1:00 – 3:00 PM.',
  ]);
});

it.each([
  ['2027-03-13T07:59-05:00', []],
  ['2027-03-13T08:00-05:00', ['Visit tomorrow: Kitchen RO repair, tomorrow 9:00 – 11:00 AM.']],
])('at %s, the day before daylight saving starts, sends %j', async (time, expectedTexts) => {
  await seedVisit({slotStart: Date.parse('2027-03-14T13:00Z')});

  await runSchedule(time);

  expect(await getReminderTexts()).toEqual(expectedTexts);
});

it('pages through more than 500 requests with the same slotStart', async () => {
  const request = await seedVisit();
  await seedCopies(`requests/${request.id}`, 509);

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(context.pushSender.messages).toHaveLength(510);
});

it('logs a malformed request and continues', async () => {
  await seedVisit({id: 'malformed', address: null, slotStart: WEDNESDAY_MS - HOUR_MS});
  const request = await seedVisit();

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(context.logger.error).toHaveBeenCalledWith(expect.stringContaining('requests/malformed'));
  expect(await getSentNotifications(context.userId)).toMatchObject([{requestId: request.id}]);
});

it('sends the next batch after one whose records cannot be written', async () => {
  const request = await seedVisit();
  await seedCopies(`requests/${request.id}`, 12);
  jest.spyOn(context.firestore, 'bulkWriter').mockReturnValueOnce({
    create: () => Promise.reject(new Error('Firestore is unavailable')),
    close: () => Promise.resolve(),
  });

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(context.pushSender.messages).toHaveLength(3);
});

it('sends the reminder of a request whose assetId is not a valid document id', async () => {
  const request = await seedVisit();
  await updateDocument(`requests/${request.id}`, {assetId: 'assets/1'});

  await runSchedule(WEDNESDAY_MS - DAY_MS);

  expect(context.pushSender.messages).toHaveLength(1);
});
