import {readFile} from 'node:fs/promises';
import {createTestUser, getGiftCard, seedBill, seedGiftCard} from '../helpers/seed';
import {expect, test, type AppPage} from './fixtures';

/** Items 40.00 + 15.00, service charge 10.00, distance fee 5.00, discount 8.00 and tax 10%. */
async function openBill(app: AppPage) {
  const user = await createTestUser();
  const bill = await seedBill({userId: user.id, invoiceNumber: '2027-14'});
  await app.open(user, {name: 'BillDetail', params: {billId: bill.id}});
}

function countDistinctColors(canvas: HTMLCanvasElement) {
  const {data} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return new Set(new Uint32Array(data.buffer)).size;
}

test('acceptance 9: the bill total is 68.20', async ({app, page}) => {
  await openBill(app);

  await expect(page.getByRole('group', {name: /^Total/})).toContainText('$68.20');
});

test('acceptance 10: a gift card of 20.00 leaves 48.20 to pay', async ({app, page}) => {
  const giftCard = await seedGiftCard({balance: 20});
  await openBill(app);

  await app.getButton('Apply gift card').click();
  await app.getField('Gift card code').pressSequentially(giftCard.code);
  await app.getButton('Add gift card').click();
  await app.getButton('Apply $20.00').click();

  await expect(app.getText('$20.00 was paid from your gift card.')).toBeVisible();
  await expect(page.getByRole('group', {name: /^Total/})).toContainText('$48.20');
  expect(await getGiftCard(giftCard.id)).toMatchObject({balance: 0, status: 'used_up'});
});

test('an invoice opens as a rendered page', async ({app, page}) => {
  await openBill(app);

  await app.getButton('Open invoice').click();

  const pdfPage = page.getByRole('document', {name: 'Invoice PDF'}).locator('canvas');
  await expect(pdfPage).toBeVisible();
  expect(await pdfPage.evaluate(countDistinctColors)).toBeGreaterThan(1);
});

test('an invoice is shared as a PDF file', async ({app, page}) => {
  await openBill(app);
  await app.getButton('Open invoice').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Share invoice').click(),
  ]);

  expect(download.suggestedFilename()).toBe('Invoice-2027-14.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
