import {DAY_MS} from '@permea/domain';
import type {Route} from '@playwright/test';
import {seedAsset, seedBill, seedGiftCard, seedRequest, updateDocument} from '../helpers/seed';
import {expect, test} from './fixtures';

async function seedBilledVisit(
  userId: string,
  assetFields: object,
  reference: string,
  billFields = {},
) {
  const asset = await seedAsset({userId, ...assetFields});
  const request = await seedRequest({
    userId,
    assetId: asset.id,
    reference,
    status: 'completed',
    slotStart: Date.now() - DAY_MS,
  });
  return seedBill({userId, requestId: request.id, ...billFields});
}

test('Bill detail', async ({app, page, user, sample, t, captureScreen}) => {
  const userId = user.id;
  const bill = await seedBilledVisit(userId, {nickname: sample.nickname}, 'SR-19846', {
    items: [
      {
        description: sample.fitText('Carbon block filter', 'model'),
        qty: 2,
        unitPrice: 20,
        amount: 40,
      },
      {description: 'Tap assembly', qty: 1, unitPrice: 15, amount: 15},
    ],
  });
  await app.open(user, {name: 'BillDetail', params: {billId: bill.id}});
  await expect(app.getText(t('common.viewRequest'))).toBeVisible();
  await captureScreen('bill-unpaid', {includeEnd: true});

  await app.getButton(t('billing.applyGiftCard')).click();
  await expect(app.getField(t('giftCards.code'))).toBeVisible();
  await captureScreen('bill-apply-no-cards');

  await seedGiftCard({userId, expiresAt: '2098-12-31'});
  await seedGiftCard({userId, balance: 100});
  await seedGiftCard({userId, currency: 'EUR'});
  await seedGiftCard({userId, expiresAt: '2020-11-30'});
  await expect(page.getByRole('radio')).toHaveCount(4);
  await captureScreen('bill-apply-choose', {includeEnd: true});

  await app.getButton(t('billing.apply.enterCode')).click();
  await captureScreen('bill-apply-new-code');

  await app.getButton(t('billing.apply.chooseCard')).click();
  await app.getButton(t('billing.apply.confirm', {amount: '$20.00'})).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getText(t('billing.breakdown.giftCardApplied'))).toBeVisible();
  await captureScreen('bill-applied');

  await updateDocument(`bills/${bill.id}`, {status: 'paid'});
  await expect(app.getText(t('billing.notes.paidTitle'))).toBeVisible();
  await captureScreen('bill-paid');

  await updateDocument(`bills/${bill.id}`, {status: 'void'});
  await expect(app.getText(t('billing.notes.voidTitle'))).toBeVisible();
  await captureScreen('bill-void');
});

test('Bill and invoice offline', async ({app, context, user, t, captureScreen}) => {
  const bill = await seedBill({userId: user.id});
  await app.open(user, {name: 'BillDetail', params: {billId: bill.id}});
  await expect(app.getButton(t('billing.openInvoice'))).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(t('billing.apply.offline'))).toBeVisible();
  await captureScreen('bill-offline');

  await app.getButton(t('billing.openInvoice')).click();
  await expect(app.getHeading(t('billing.invoice.offlineTitle'))).toBeVisible();
  await captureScreen('invoice-offline');
});

test('Invoice', async ({app, page, user, sample, t, captureScreen}) => {
  const bill = await seedBilledVisit(user.id, {nickname: sample.nickname}, 'SR-19846');
  const pendingRoute = new Promise<Route>(resolve => page.route('**/getInvoicePdf', resolve));
  await app.open(user, {name: 'Invoice', params: {billId: bill.id}});
  const route = await pendingRoute;
  await captureScreen('invoice-downloading');

  await route.abort();
  await expect(app.getHeading(t('billing.invoice.errorTitle'))).toBeVisible();
  await captureScreen('invoice-failed');

  await page.unroute('**/getInvoicePdf');
  await app.getButton(t('common.retry')).click();
  await expect(page.locator('canvas').first()).toBeVisible();
  await captureScreen('invoice');
});

test('Bill list', async ({app, user, sample, t, captureScreen}) => {
  await app.open(user, {name: 'BillList'});
  await expect(app.getHeading(t('billing.list.emptyTitle'))).toBeVisible();
  await captureScreen('bills-empty');

  await seedBilledVisit(user.id, {nickname: sample.nickname}, 'SR-19846');
  await seedBilledVisit(user.id, {type: 'skid', nickname: 'Plant skid'}, 'SR-58302', {
    status: 'paid',
    serviceCharge: 1240,
    issuedAt: Date.now() - 40 * DAY_MS,
  });
  await seedBilledVisit(
    user.id,
    {type: 'water_dispenser', nickname: 'Office dispenser'},
    'SR-90455',
    {
      status: 'void',
      issuedAt: Date.now() - 400 * DAY_MS,
    },
  );
  await expect(app.getText(/SR-90455/)).toBeVisible();
  await captureScreen('bills');

  await app.getButton(t('billing.export.open')).click();
  await expect(app.getHeading(t('billing.export.title'))).toBeVisible();
  await captureScreen('bills-export');
});
