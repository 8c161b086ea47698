import {HOUR_MS} from '@permea/domain';
import {deleteLabelledSlots, seedLabelledSlot} from '../helpers/labelledSlots';
import {
  createTestUser,
  getRequest,
  getSlot,
  getUserRequests,
  getProviderTime,
  seedAsset,
  seedRequest,
} from '../helpers/seed';
import {expect, test, type AppPage} from './fixtures';
import {selectDate, selectSlot} from './slotPicker';

test.afterEach(deleteLabelledSlots);

async function openSlotStep(app: AppPage) {
  await app.getButton('Book service').click();
  await app.getButton('Continue').click();
  await app.getRadio('Routine maintenance').click();
  await app.getButton('Continue').click();
}

test('acceptance 2: an added asset is listed and can be picked in Book service', async ({app}) => {
  await app.open(await createTestUser(), {name: 'Assets'});

  await app.getButton('Add asset').click();
  await app.getRadio('Skid').click();
  await app.getField('Nickname').fill('Plant skid');
  await app.getButton('Save asset').click();
  await expect(app.getText('Plant skid')).toBeVisible();

  await app.getTab('Home').click();
  await app.getButton('Book service').click();
  await app.getRadio(/Plant skid/).click();
  await app.getButton('Continue').click();
  await expect(app.getText('Step 2 of 5')).toBeVisible();
});

test('acceptance 3: a booking 3 days ahead is Requested, with one timeline event', async ({
  app,
  page,
}) => {
  const user = await createTestUser();
  await seedAsset({userId: user.id});
  const slot = await seedLabelledSlot();
  await app.open(user);

  await openSlotStep(app);
  await selectSlot(app, slot);
  await app.getButton('Continue').click();
  await expect(app.getField('Street address')).toHaveValue('18 Lakeview Road');
  await app.getButton('Continue').click();
  await app.getButton('Submit request').click();
  await app.getButton('Not now').click();

  await expect(page.getByRole('listitem')).toHaveText([/Requested/]);
  expect(await getUserRequests(user.id)).toMatchObject([
    {status: 'requested', serviceType: 'maintenance', slotId: slot.id},
  ]);
});

test('acceptance 4: a slot 5 hours ahead is not selectable', async ({app, page}) => {
  const user = await createTestUser();
  await seedAsset({userId: user.id});
  // From 19:30, a slot 5 hours ahead shares its day with a bookable one, so that the day opens.
  const nowMs = getProviderTime(20, '19:30');
  const shortNoticeSlot = await seedLabelledSlot({start: nowMs + 5 * HOUR_MS});
  await seedLabelledSlot({start: nowMs + 26 * HOUR_MS});
  await page.clock.setSystemTime(nowMs);
  await app.open(user);

  await openSlotStep(app);
  await selectDate(app, shortNoticeSlot);

  await expect(app.getRadio(shortNoticeSlot.timePattern)).toBeDisabled();
});

test('acceptance 5: an asset with an open request cannot be booked again', async ({app}) => {
  const user = await createTestUser();
  await seedRequest({userId: user.id});
  await seedAsset({userId: user.id, type: 'skid', nickname: 'Plant skid'});
  await app.open(user);

  await app.getButton('Book service').click();
  await app.getRadio(/Kitchen RO/).click();

  await expect(app.getText('This asset already has an open request')).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
});

test('rescheduling moves a confirmed request to the new slot as Requested', async ({app}) => {
  const user = await createTestUser();
  const oldSlot = await seedLabelledSlot({booked: 1});
  const newSlot = await seedLabelledSlot();
  const request = await seedRequest({userId: user.id, slotId: oldSlot.id, status: 'confirmed'});
  await app.open(user, {name: 'RequestDetail', params: {requestId: request.id}});

  await app.getButton('Reschedule').click();
  await selectSlot(app, newSlot);
  await app.getButton('Confirm new time').click();

  await expect(app.getText('You picked a new time.')).toBeVisible();
  expect(await getRequest(request.id)).toMatchObject({status: 'requested', slotId: newSlot.id});
  expect(await getSlot(oldSlot.id)).toMatchObject({booked: 0});
  expect(await getSlot(newSlot.id)).toMatchObject({booked: 1});
});

test('an overdue asset is booked from Home in two taps', async ({app, page}) => {
  const user = await createTestUser();
  await seedAsset({userId: user.id, installDate: '2024-01-01'});
  // From 22:00, the test's own slot is the earliest bookable one.
  const nowMs = getProviderTime(30, '22:00');
  const slot = await seedLabelledSlot({start: nowMs + 25 * HOUR_MS});
  await page.clock.setSystemTime(nowMs);
  await app.open(user);

  await app.getButton('Book Kitchen RO').click();
  await app.getButton('Submit request').click();

  await expect(app.getText('Booking sent')).toBeVisible();
  expect(await getUserRequests(user.id)).toMatchObject([
    {serviceType: 'maintenance', slotStart: slot.start},
  ]);
});
