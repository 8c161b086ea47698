import {DAY_MS} from '@permea/domain';
import {
  assignTechnician,
  completeRequest,
  confirmRequest,
  startRequest,
} from '../../dev/backOffice/requests';
import {adminFirestore} from '../helpers/admin';
import {
  generateDocumentId,
  seedAsset,
  seedBill,
  seedCopies,
  seedRequest,
  seedStatusEvent,
} from '../helpers/seed';
import {expect, test} from './fixtures';

const PAST_SLOT_START = Date.parse('2025-07-14T15:00Z');

function getDetailRoute(requestId: string, isJustBooked = false) {
  return {name: 'RequestDetail', params: {requestId, isJustBooked}};
}

test('Requests without any', async ({app, user, t, captureScreen}) => {
  await app.open(user, {name: 'Requests'});
  await expect(app.getHeading(t('requests.empty.open.title'))).toBeVisible();
  await captureScreen('requests-empty-open', {includeEnd: true});

  await app.getTab(t('requests.list.history')).click();
  await expect(app.getHeading(t('requests.empty.history.title'))).toBeVisible();
  await captureScreen('requests-empty-history');
});

test('Requests with content', async ({app, context, user, sample, t, captureScreen}) => {
  const userId = user.id;
  const rows = [
    ['level_controller', 'Roof tank', 'repair', 'in_progress', 'completed'],
    ['ro_system', sample.nickname, 'maintenance', 'assigned', 'cancelled'],
    ['skid', 'Plant skid', 'consumable_change', 'requested', 'completed'],
  ];
  for (const [index, [type, nickname, serviceType, openStatus, closedStatus]] of rows.entries()) {
    const {id: assetId} = await seedAsset({userId, type, nickname});
    const fields = {userId, assetId, serviceType};
    await seedRequest({...fields, status: openStatus, reference: `SR-2411${index}`});
    await seedRequest({
      ...fields,
      status: closedStatus,
      reference: `SR-1984${index}`,
      slotStart: PAST_SLOT_START - index * 50 * DAY_MS,
    });
  }
  await seedAsset({userId, type: 'vessel', nickname: 'Softener vessel'});

  await app.open(user, {name: 'Requests'});
  await expect(app.getText('SR-24110')).toBeVisible();
  await captureScreen('requests-open', {includeEnd: true});

  await app.getTab(t('requests.list.history')).click();
  await expect(app.getText('SR-19840')).toBeVisible();
  await captureScreen('requests-history');

  await app.getText(t('requests.filter.allAssets')).click();
  await expect(app.getHeading(t('requests.filter.title'))).toBeVisible();
  await captureScreen('requests-filter');

  await app.getRadio(/Softener vessel/).click();
  await expect(app.getHeading(t('requests.noMatch.title'))).toBeVisible();
  await captureScreen('requests-no-match', {includeEnd: true});

  await app.getButton(t('requests.filter.clear')).click();
  await context.setOffline(true);
  await expect(app.getText(t('common.offline.title'))).toBeVisible();
  await captureScreen('requests-offline');
});

test('Requests with many assets and pages', async ({app, page, user, t, captureScreen}) => {
  const {id, assetId} = await seedRequest({
    userId: user.id,
    status: 'cancelled',
    slotStart: PAST_SLOT_START,
  });
  await seedCopies(`requests/${id}`, 30, index => ({reference: `SR-${20_000 + index}`}));
  await seedCopies(`assets/${assetId}`, 31, index => ({
    type: 'skid',
    nickname: `Skid ${index + 1}`,
  }));
  const firstRow = app.getText('Kitchen RO').first();
  await app.open(user, {name: 'Requests'});
  await app.getTab(t('requests.list.history')).click();
  await expect(firstRow).toBeVisible();

  await app.getText(t('requests.filter.allAssets')).click();
  await app.getField(t('assets.search.label')).fill('skid 3');
  await captureScreen('requests-filter-search');
  await app.getButton(t('common.close')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  // Leaves the query for the second page unanswered.
  await page.route(/Firestore\/Listen/, () => {});
  await firstRow.hover();
  const showMoreButton = app.getButton(t('common.showMore'));
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(showMoreButton).toBeInViewport({timeout: 1_000});
  }).toPass();
  await expect(showMoreButton).toHaveAttribute('aria-busy', 'true');
  await captureScreen('requests-loading-more', {includeEnd: true});
});

test('Request detail from booking to bill', async ({app, user, sample, t, captureScreen}) => {
  const {description, address, nickname, technicianName} = sample;
  const userId = user.id;
  const {id: assetId} = await seedAsset({userId, nickname});
  const {id: requestId, reference} = await seedRequest({userId, assetId, description, address});

  await app.open(user, getDetailRoute(requestId));
  await expect(app.getText(t('requests.timeline.customer.booked'))).toBeVisible();
  await captureScreen('request-requested');

  await confirmRequest(adminFirestore, {reference});
  await expect(app.getText(t('requests.timeline.defaultNotes.confirmed'))).toBeVisible();
  await captureScreen('request-confirmed');

  const note = 'Daniel will bring a sediment filter.';
  await assignTechnician(adminFirestore, {reference, technicianName, note});
  await expect(app.getText(note)).toBeVisible();
  await captureScreen('request-assigned', {includeEnd: true});

  await startRequest(adminFirestore, {reference});
  await expect(app.getText(t('requests.timeline.defaultNotes.in_progress'))).toBeVisible();
  await captureScreen('request-in-progress');

  await completeRequest(adminFirestore, {reference});
  await expect(app.getText(t('requests.bills.notIssuedTitle'))).toBeVisible();
  await captureScreen('request-completed');

  await seedBill({userId, requestId, status: 'void', serviceCharge: 25});
  await seedBill({userId, requestId});
  await expect(app.getText(/68\.20/)).toBeVisible();
  await captureScreen('request-billed');
});

test('Request detail after booking', async ({app, user, t, captureScreen}) => {
  const request = await seedRequest({userId: user.id});
  await app.open(user, getDetailRoute(request.id, true));
  await app.getButton(t('notifications.prompt.dismiss')).click();
  await expect(app.getHeading(t('notifications.prompt.title'))).toBeHidden();
  await expect(app.getText(t('requests.timeline.customer.booked'))).toBeVisible();
  await captureScreen('request-just-booked');
});

test('Request detail, rescheduled and offline', async ({app, context, user, t, captureScreen}) => {
  const {id: requestId} = await seedRequest({userId: user.id});
  await seedStatusEvent({requestId, status: 'requested', by: 'customer'});
  await app.open(user, getDetailRoute(requestId));
  await expect(app.getText(t('requests.timeline.rescheduled'))).toBeVisible();
  await captureScreen('request-rescheduled');

  await context.setOffline(true);
  await expect(app.getText(t('requests.actions.connectToChange'))).toBeVisible();
  await captureScreen('request-offline');
});

test('Request detail while cancelling', async ({app, page, user, sample, t, captureScreen}) => {
  const request = await seedRequest({userId: user.id, status: 'assigned'});
  const cancelButton = app.getButton(t('requests.actions.cancel'));
  const confirmButton = page.getByRole('dialog').locator(cancelButton);
  await app.open(user, getDetailRoute(request.id));

  await expect(app.getText(t('requests.timeline.customer.booked'))).toBeVisible();
  await cancelButton.click();
  await confirmButton.click();
  await expect(app.getText(t('requests.cancel.reasonRequired'))).toBeVisible();
  await captureScreen('request-cancel-no-reason');

  await app.getRadio(t('requests.cancel.reasons.other')).click();
  await app
    .getField(t('requests.cancel.otherReasonLabel'))
    .fill(sample.fitText('We are moving house.', 'cancelReason'));
  await captureScreen('request-cancel');

  await confirmButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getText(t('requests.timeline.customer.cancelled'))).toBeVisible();
  await captureScreen('request-cancelled');
});

test('Request detail when work starts while cancelling', async ({app, user, t, captureScreen}) => {
  const {id, reference} = await seedRequest({userId: user.id, status: 'assigned'});
  await app.open(user, getDetailRoute(id));
  await app.getButton(t('requests.actions.cancel')).click();
  await startRequest(adminFirestore, {reference});
  await expect(app.getHeading(t('requests.cancel.workStartedTitle'))).toBeVisible();
  await captureScreen('request-cancel-work-started');
});

test('Request detail after its slot has passed', async ({app, user, t, captureScreen}) => {
  const request = await seedRequest({
    userId: user.id,
    status: 'confirmed',
    slotStart: PAST_SLOT_START,
  });
  await app.open(user, getDetailRoute(request.id));
  await expect(app.getText(t('requests.timeline.customer.booked'))).toBeVisible();
  await captureScreen('request-slot-passed');
});

test('Request detail of a deleted asset', async ({app, user, sample, t, captureScreen}) => {
  const request = await seedRequest({
    userId: user.id,
    status: 'cancelled',
    assetId: generateDocumentId(),
    assetNickname: sample.nickname,
    assetType: 'ro_system',
  });
  await app.open(user, getDetailRoute(request.id));
  await expect(app.getText(t('requests.timeline.customer.booked'))).toBeVisible();
  await captureScreen('request-asset-deleted', {includeEnd: true});
});

test('Request detail, not found', async ({app, user, t, captureScreen}) => {
  await app.open(user, getDetailRoute(generateDocumentId()));
  await expect(app.getHeading(t('common.notFound.title'))).toBeVisible();
  await captureScreen('request-not-found');
});
