import {DAY_MS, MINUTE_MS} from '@permea/domain';
import {seedNotification, seedRequest} from '../helpers/seed';
import {expect, test} from './fixtures';

test('notification list', async ({app, page, user, sample, t, captureScreen}) => {
  const {nickname, technicianName} = sample;
  const nowMs = Date.now();
  const notifications = [
    {
      requestStatus: 'assigned',
      title: 'Technician assigned',
      body: `${technicianName} will service ${nickname} on Tue, 12 Jan, 10:00 AM.`,
    },
    {
      kind: 'reminder',
      title: 'Visit in 2 hours',
      body: 'Roof tank repair, today 8:00 – 10:00 AM.',
      sentAt: nowMs - MINUTE_MS,
    },
    {requestStatus: 'confirmed', sentAt: nowMs - DAY_MS, read: true},
    {
      requestStatus: 'completed',
      title: 'Service completed',
      body: 'Mei Tan finished work on Office dispenser, booked for Mon, 4 Jan, 8:00 AM.',
      sentAt: nowMs - 5 * DAY_MS,
      read: true,
    },
    {
      requestStatus: 'in_progress',
      title: 'Work has started',
      body: 'Mei Tan is working on Office dispenser, booked for Mon, 4 Jan, 8:00 AM.',
      sentAt: nowMs - 5 * DAY_MS - 40 * MINUTE_MS,
      read: true,
    },
  ];
  await Promise.all(notifications.map(fields => seedNotification({userId: user.id, ...fields})));
  await page.addInitScript(() => localStorage.setItem('preview/pushPermission', 'denied'));

  await app.open(user, {name: 'NotificationList'});
  await expect(app.getText(t('notifications.denied.message'))).toBeVisible();
  await captureScreen('notifications-denied');

  await app.getButton(t('notifications.denied.action')).click();
  await expect(app.getText(t('notifications.denied.message'))).toBeHidden();
  await captureScreen('notifications', {includeEnd: true});
});

test('no notifications, permission not requested', async ({app, user, t, captureScreen}) => {
  await app.open(user, {name: 'NotificationList'});
  await expect(app.getText(t('notifications.undetermined.message'))).toBeVisible();
  await captureScreen('notifications-empty');
});

test('permission sheet', async ({app, user, t, captureScreen}) => {
  const {id: requestId} = await seedRequest({userId: user.id});
  await app.open(user, {name: 'RequestDetail', params: {requestId, isJustBooked: true}});
  await expect(app.getHeading(t('notifications.prompt.title'))).toBeVisible();
  await captureScreen('notifications-permission-sheet');
});
