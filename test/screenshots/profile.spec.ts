import {
  createAuthUser,
  createTestUser,
  seedAsset,
  seedGiftCard,
  seedRequest,
} from '../helpers/seed';
import {expect, test} from './fixtures';

const GEOLOCATION_ERROR_CODES = {denied: 1, timeout: 3};

test('profile setup', async ({app, t, captureScreen}) => {
  await app.open(await createAuthUser());
  await expect(app.getHeading(t('profile.setup.title'))).toBeVisible();
  await captureScreen('profile-setup');

  await app.getButton(t('profile.setup.submit')).click();
  await expect(app.getText(t('validation.invalid_phone'))).toBeVisible();
  await captureScreen('profile-setup-errors');
});

test('location pin', async ({app, page, user, t, captureScreen}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (resolvePosition, rejectPosition) =>
      Object.assign(window, {resolvePosition, rejectPosition});
  });
  await app.open(user, {name: 'ProfileEdit'});

  for (const [status, errorCode] of Object.entries(GEOLOCATION_ERROR_CODES)) {
    await app.getButton(t('profile.pin.add')).click();
    await page.evaluate(code => window.rejectPosition({code, PERMISSION_DENIED: 1}), errorCode);
    await app.getText(t(`profile.pin.errors.${status}`)).scrollIntoViewIfNeeded();
    await captureScreen(`profile-pin-${status}`);
  }

  await app.getButton(t('profile.pin.add')).click();
  await expect(app.getButton(t('profile.pin.locating'))).toBeVisible();
  await captureScreen('profile-pin-locating');

  await page.evaluate(() =>
    window.resolvePosition({coords: {latitude: 39.78172, longitude: -89.65015}}),
  );
  await expect(app.getText(t('profile.pin.set'))).toBeVisible();
  await captureScreen('profile-pin-set');
});

test('profile', async ({app, page, user, t, captureScreen}) => {
  await seedGiftCard({userId: user.id, balance: 35});
  await seedRequest({userId: user.id, reference: 'SR-24117'});
  await app.open(user, {name: 'Profile'});
  await expect(app.getText('$35.00')).toBeVisible();
  await captureScreen('profile', {includeEnd: true});

  await app.getText(t('profile.appearance')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('profile-appearance');

  await app.getRadio(t('profile.appearances.system')).click();
  await app.getButton(t('profile.deletion.action')).click();
  await expect(page.getByRole('dialog', {name: t('profile.deletion.title')})).toBeVisible();
  await captureScreen('profile-deletion');
});

test('unverified e-mail address', async ({app, t, captureScreen}) => {
  await app.open(await createTestUser({emailVerified: false}), {name: 'Profile'});
  await expect(app.getText(t('profile.verification.title'))).toBeVisible();
  await captureScreen('profile-unverified');
});

test('sign-out with an unsynced edit', async ({app, page, context, user, t, captureScreen}) => {
  const asset = await seedAsset({userId: user.id});
  await app.open(user, {name: 'AssetEdit', params: {assetId: asset.id}});
  await app.getField(t('assets.fields.model')).fill('PureFlow 700');
  await context.setOffline(true);
  await app.getButton(t('assets.form.save')).click();
  await app.getButton(t('common.header.profile')).click();
  await app.getText(t('profile.preferences.offline')).scrollIntoViewIfNeeded();
  await captureScreen('profile-offline');

  await app.getButton(t('common.signOut')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('profile-sign-out');
});

test('pending deletion', async ({app, t, captureScreen}) => {
  await app.open(await createTestUser({deletionRequestedAt: Date.now()}));
  await expect(app.getHeading(t('profile.deletionPending.title'))).toBeVisible();
  await captureScreen('profile-deletion-pending');
});
