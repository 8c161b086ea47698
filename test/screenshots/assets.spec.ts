import {DAY_MS} from '@permea/domain';
import {adminFirestore} from '../helpers/admin';
import {seedAsset, seedRequest} from '../helpers/seed';
import {expect, test} from './fixtures';

function getServiceTimes(dayCount: number) {
  const timeMs = Date.now() - dayCount * DAY_MS;
  return {lastServiceAt: timeMs, lastMaintenanceAt: timeMs};
}

test('asset list', async ({app, user, sample, t, captureScreen}) => {
  const userId = user.id;
  const booked = await seedAsset({
    userId,
    nickname: sample.nickname,
    model: sample.fitText('PureFlow 700', 'model'),
    ...getServiceTimes(170),
  });
  await seedRequest({userId, assetId: booked.id});
  await seedAsset({
    userId,
    type: 'water_dispenser',
    nickname: 'Office dispenser',
    model: 'HC-20',
    ...getServiceTimes(5),
  });
  await seedAsset({
    userId,
    type: 'skid',
    nickname: 'Plant skid',
    model: '1000 LPH',
    address: sample.address,
    ...getServiceTimes(82),
  });
  await seedAsset({userId, type: 'level_controller', nickname: 'Roof tank', model: 'LC-2'});
  await seedAsset({
    userId,
    type: 'vessel',
    nickname: 'Softener vessel',
    model: 'FRP 1354',
    ...getServiceTimes(377),
  });

  await app.open(user, {name: 'Assets'});
  await expect(app.getText(t('assets.statuses.booked'))).toBeVisible();
  await captureScreen('assets-list', {includeEnd: true});

  await app.getField(t('assets.search.label')).fill('boiler');
  await captureScreen('assets-no-results');
});

test('empty asset list', async ({app, user, t, captureScreen}) => {
  await app.open(user, {name: 'Assets'});
  await expect(app.getHeading(t('assets.empty.title'))).toBeVisible();
  await captureScreen('assets-empty');
});

test('asset form', async ({app, page, user, sample, t, captureScreen}) => {
  await app.open(user, {name: 'AssetAdd'});
  await app.getButton(t('assets.form.save')).click();
  await expect(app.getText(t('assets.form.typeRequired'))).toBeVisible();
  await captureScreen('asset-form-errors');

  await page.getByRole('switch').click();
  await app.getField(t('assets.fields.nickname')).fill(sample.nickname);
  await app.getRadio(t('common.assetTypes.ro_system')).click();
  await captureScreen('asset-form', {includeEnd: true});

  await app.getButton(t('common.close')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('asset-form-discard');
});

test('asset detail', async ({app, page, user, sample: {fitText}, t, captureScreen}) => {
  const {id: assetId, userId} = await seedAsset({
    userId: user.id,
    type: 'vessel',
    nickname: fitText('Softener vessel', 'nickname'),
    brand: fitText('Northfield', 'brand'),
    model: fitText('FRP 1354', 'model'),
    serialNumber: fitText('NF135400872', 'serialNumber').replaceAll(' ', '0'),
    locationNote: fitText('Basement plant room', 'locationNote'),
    installDate: '2024-06-16',
    ...getServiceTimes(377),
  });
  await seedRequest({
    userId,
    assetId,
    serviceType: 'repair',
    status: 'completed',
    slotStart: Date.now(),
  });
  await seedRequest({
    userId,
    assetId,
    serviceType: 'inspection',
    status: 'cancelled',
    slotStart: Date.now() - 500 * DAY_MS,
  });

  await app.open(user, {name: 'AssetDetail', params: {assetId}});
  await expect(app.getText(t('common.requestStatuses.completed'))).toBeVisible();
  await captureScreen('asset-detail', {includeEnd: true});

  await app.getButton(t('assets.form.editTitle')).click();
  await app.getButton(t('assets.delete.action')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('asset-delete');
});

test('blocked delete', async ({app, page, user, t, captureScreen}) => {
  const {assetId} = await seedRequest({userId: user.id});
  await app.open(user, {name: 'AssetEdit', params: {assetId}});
  await app.getButton(t('assets.delete.action')).click();
  await expect(page.getByRole('dialog', {name: t('assets.delete.blockedTitle')})).toBeVisible();
  await captureScreen('asset-delete-blocked');
});

test('unsynced edit that is rejected', async ({app, context, user, sample, t, captureScreen}) => {
  const asset = await seedAsset({userId: user.id, nickname: sample.nickname});
  await app.open(user, {name: 'AssetEdit', params: {assetId: asset.id}});
  await app.getField(t('assets.fields.model')).fill('PureFlow 700');
  await context.setOffline(true);
  await app.getButton(t('assets.form.save')).click();
  await expect(app.getText(t('assets.statuses.not_synced'))).toBeVisible();
  await captureScreen('assets-not-synced');

  await adminFirestore.doc(`assets/${asset.id}`).delete();
  await context.setOffline(false);
  await expect(app.getButton(t('assets.rejected.saveAsNew'))).toBeVisible();
  await expect(app.getText(t('assets.rejected.update', {nickname: sample.nickname}))).toHaveCount(
    1,
  );
  await captureScreen('assets-sync-rejected');
});

test('missing asset', async ({app, user, t, captureScreen}) => {
  await app.open(user, {name: 'AssetDetail', params: {assetId: 'missing'}});
  await expect(app.getHeading(t('common.notFound.title'))).toBeVisible();
  await captureScreen('asset-not-found');
});
