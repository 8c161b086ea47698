import {DAY_MS} from '@permea/domain';
import {seedAsset, seedBill, seedRequest} from '../helpers/seed';
import {expect, test} from './fixtures';

test('Home without assets', async ({app, user, t, captureScreen}) => {
  await app.open(user);
  await expect(app.getHeading(t('assets.empty.title'))).toBeVisible();
  await captureScreen('home-empty');
});

test('Home without a booking', async ({app, user, t, captureScreen}) => {
  await seedAsset({userId: user.id, lastMaintenanceAt: Date.now() - 175 * DAY_MS});
  await app.open(user);
  await expect(app.getText(t('home.noAppointment.title'))).toBeVisible();
  await captureScreen('home-no-booking');
});

for (const status of ['requested', 'in_progress']) {
  test(`Home with a request that is ${status}`, async ({app, user, t, captureScreen}) => {
    await seedRequest({userId: user.id, status});
    await app.open(user);
    await expect(app.getHeading(t('home.openRequests'))).toBeVisible();
    await captureScreen(`home-${status}`);
  });
}

test('Home with content', async ({app, context, user, sample, t, captureScreen}) => {
  const userId = user.id;
  const purifier = await seedAsset({userId, nickname: sample.nickname});
  const skid = await seedAsset({userId, type: 'skid', nickname: 'Plant skid'});
  const dispenser = await seedAsset({
    userId,
    type: 'water_dispenser',
    nickname: 'Office dispenser',
  });
  await seedAsset({
    userId,
    type: 'vessel',
    nickname: sample.fitText('Softener vessel', 'nickname'),
    lastMaintenanceAt: Date.now() - 377 * DAY_MS,
  });
  const {slotStart} = await seedRequest({
    userId,
    assetId: purifier.id,
    reference: 'SR-24117',
    status: 'assigned',
    technicianName: sample.technicianName,
  });
  await seedRequest({
    userId,
    assetId: skid.id,
    reference: 'SR-58302',
    slotStart: slotStart + 3 * DAY_MS,
  });
  const billedRequest = await seedRequest({
    userId,
    assetId: dispenser.id,
    reference: 'SR-19846',
    status: 'completed',
  });
  await seedBill({userId, requestId: billedRequest.id});

  await app.open(user);
  await expect(app.getText(/SR-19846/)).toBeVisible();
  await captureScreen('home', {includeEnd: true});

  await context.setOffline(true);
  await expect(app.getText(t('common.offline.title'))).toBeVisible();
  await captureScreen('home-offline');
});
