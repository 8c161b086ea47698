import {DAY_MS, HOUR_MS} from '@permea/domain';
import {selectSlot} from '../e2e/slotPicker';
import {adminFirestore} from '../helpers/admin';
import {deleteLabelledSlots, seedLabelledSlot} from '../helpers/labelledSlots';
import {getProviderTime, seedAsset, seedRequest, updateDocument} from '../helpers/seed';
import {blockFirestore, denyQueries} from './firestoreRoutes';
import {test as baseTest, expect} from './fixtures';

const test = baseTest.extend({
  slot: async ({locale}, use, {parallelIndex}) => {
    // Each worker has its own day, so that two slots never share a label.
    const dayOffset = 5 + parallelIndex;
    const language = locale === 'hi-IN' ? 'hi' : 'en';
    const times = {
      start: getProviderTime(dayOffset, '17:00'),
      end: getProviderTime(dayOffset, '19:00'),
    };
    await use(await seedLabelledSlot({...times, capacity: 1}, language));
    await deleteLabelledSlots();
  },
});

test('booking without assets', async ({app, user, sample, t, captureScreen}) => {
  await app.open(user, {name: 'BookingAsset'});
  await expect(app.getHeading(t('assets.empty.title'))).toBeVisible();
  await captureScreen('booking-no-assets');

  await app.getButton(t('common.addAsset')).click();
  await app.getRadio(t('common.assetTypes.ro_system')).click();
  await app.getField(t('assets.fields.nickname')).fill(sample.nickname);
  await app.getButton(t('assets.form.save')).click();
  await expect(app.getButton(t('booking.continue'))).toBeEnabled();
  await captureScreen('booking-asset-added');
});

test('asset step', async ({app, user, sample, t, captureScreen}) => {
  const userId = user.id;
  const booked = await seedAsset({userId, nickname: sample.nickname, model: 'PureFlow 700'});
  await seedRequest({userId, assetId: booked.id});
  await seedAsset({userId, type: 'water_dispenser', nickname: 'Office dispenser', model: 'HC-20'});
  await seedAsset({userId, type: 'skid', nickname: 'Plant skid', address: sample.address});
  await seedAsset({userId, type: 'vessel', nickname: 'Softener vessel', installDate: '2024-06-16'});
  await app.open(user, {name: 'BookingAsset'});

  await app.getRadio(/Kitchen RO/).click();
  await expect(app.getText(t('errors.asset_has_open_request'))).toBeVisible();
  await captureScreen('booking-open-request');

  for (const nickname of ['Tank 1', 'Tank 2', 'Tank 3']) {
    await seedAsset({userId, type: 'level_controller', nickname});
  }
  await expect(app.getField(t('assets.search.label'))).toBeVisible();
  await app.getRadio(/Office dispenser/).click();
  await captureScreen('booking-asset');
});

test('steps 2 to 5', async ({app, page, context, user, slot, sample, t, captureScreen}) => {
  test.slow();
  await updateDocument(`users/${user.id}`, {address: {...sample.address, lat: 39.78, lng: -89.65}});
  const asset = await seedAsset({
    userId: user.id,
    nickname: sample.nickname,
    model: 'PureFlow 700',
  });
  const continueButton = app.getButton(t('booking.continue'));
  await app.open(user, {name: 'AssetDetail', params: {assetId: asset.id}});
  await app.getButton(t('common.bookService')).click();

  await app.getField(t('booking.service.description')).fill(sample.description);
  await app.getRadio(t('common.serviceTypes.repair')).click();
  await captureScreen('booking-service', {includeEnd: true});

  await continueButton.click();
  await expect(app.getButton(t('booking.calendar.nextMonth'))).toBeVisible();
  await captureScreen('booking-calendar');

  await selectSlot(app, slot, t('booking.calendar.nextMonth'));
  await captureScreen('booking-slot');

  await continueButton.click();
  await captureScreen('booking-contact', {includeEnd: true});

  await continueButton.click();
  await expect(app.getHeading(t('booking.review.title'))).toBeVisible();
  await captureScreen('booking-review', {includeEnd: true});

  const pendingCall = new Promise(resolve => page.route('**/createBooking', resolve));
  await app.getButton(t('booking.review.submit')).click();
  await captureScreen('booking-submitting');

  await (await pendingCall).abort();
  // Waits until the toast has stopped moving.
  await app.getButton(t('common.retry')).hover();
  await captureScreen('booking-failed');

  await context.setOffline(true);
  await expect(app.getText(t('common.offline.connectToBook'))).toBeVisible();
  await expect(app.getButton(t('common.retry'))).toBeHidden();
  await captureScreen('booking-offline');
});

test('unfinished booking', async ({app, page, user, slot, sample, t, captureScreen}) => {
  test.slow();
  const asset = await seedAsset({userId: user.id, nickname: sample.nickname});
  await seedAsset({userId: user.id, type: 'skid', nickname: 'Plant skid'});
  await app.open(user, {name: 'AssetDetail', params: {assetId: asset.id}});
  await app.getButton(t('common.bookService')).click();
  await app.getRadio(t('common.serviceTypes.inspection')).click();

  await app.getButton(t('common.back')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('booking-leave');

  await app.getButton(t('booking.draft.finishLater')).click();
  await app.getButton(t('common.back')).click();
  await app.getText(t('home.attention.finishBooking')).scrollIntoViewIfNeeded();
  await captureScreen('home-unfinished-booking');

  await app.getText(t('home.attention.finishBooking')).click();
  await expect(app.getButton(t('booking.calendar.nextMonth'))).toBeVisible();
  await captureScreen('booking-restored');

  await app.getButton(t('booking.draft.startOver')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('booking-start-over');

  await app.getButton(t('booking.draft.keep')).click();
  await selectSlot(app, slot, t('booking.calendar.nextMonth'));
  await updateDocument(`slots/${slot.id}`, {booked: 1});
  await expect(app.getText(t('errors.slot_full'))).toBeVisible();
  await captureScreen('booking-slot-taken');

  await updateDocument(`slots/${slot.id}`, {start: Date.now() + HOUR_MS});
  await expect(app.getText(t('errors.slot_out_of_range'))).toBeVisible();
  await captureScreen('booking-slot-too-soon');

  await adminFirestore.doc(`assets/${asset.id}`).delete();
  await expect(app.getText(t('booking.asset.deleted'))).toBeVisible();
  await captureScreen('booking-asset-deleted');
});

for (const [state, interceptQueries, getIndicator] of [
  ['loading', blockFirestore, app => app.page.getByRole('progressbar')],
  ['error', page => denyQueries(page, 'slots'), (app, t) => app.getButton(t('common.retry'))],
]) {
  test(`slot step in the ${state} state`, async ({app, page, user, t, captureScreen}) => {
    await seedAsset({userId: user.id});
    await app.open(user);
    await expect(app.getButton(t('common.bookService'))).toBeVisible();
    await interceptQueries(page);

    await app.getButton(t('common.bookService')).click();
    await app.getButton(t('booking.continue')).click();
    await app.getRadio(t('common.serviceTypes.repair')).click();
    await app.getButton(t('booking.continue')).click();
    await expect(getIndicator(app, t)).toBeVisible();
    await captureScreen(`state-${state}-slots`);
  });
}

test('no slots', async ({app, page, user, t, captureScreen}) => {
  await seedAsset({userId: user.id, installDate: '2024-06-16'});
  await page.clock.setSystemTime(Date.now() + 400 * DAY_MS);
  await app.open(user);
  await app.getButton(t('home.attention.bookAsset', {nickname: 'Kitchen RO'})).click();
  await expect(app.getHeading(t('booking.slot.emptyTitle'))).toBeVisible();
  await captureScreen('booking-no-slots');
});

test('reschedule', async ({app, user, slot, sample, t, captureScreen}) => {
  const asset = await seedAsset({userId: user.id, nickname: sample.nickname});
  const currentSlot = await seedLabelledSlot({
    start: slot.end,
    end: slot.end + 2 * HOUR_MS,
    booked: 1,
  });
  const request = await seedRequest({
    userId: user.id,
    assetId: asset.id,
    slotId: currentSlot.id,
    status: 'confirmed',
  });
  await app.open(user, {name: 'Reschedule', params: {requestId: request.id}});
  await selectSlot(app, slot, t('booking.calendar.nextMonth'));
  await captureScreen('reschedule');

  await updateDocument(`requests/${request.id}`, {status: 'in_progress'});
  await expect(app.getHeading(t('booking.reschedule.closedTitle'))).toBeVisible();
  await captureScreen('reschedule-work-started');
});
