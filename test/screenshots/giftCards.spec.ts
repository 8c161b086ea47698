import {seedGiftCard} from '../helpers/seed';
import {expect, test} from './fixtures';

const UNKNOWN_CODE = 'ZZZZZZZZZZZZZZZZ';

test('Gift cards', async ({app, context, user, t, captureScreen}) => {
  const userId = user.id;
  await app.open(user, {name: 'GiftCardList'});
  await expect(app.getHeading(t('giftCards.emptyTitle'))).toBeVisible();
  await captureScreen('gift-cards-empty');

  await seedGiftCard({userId, initialValue: 50, balance: 35});
  await seedGiftCard({userId, initialValue: 20, balance: 0, status: 'used_up'});
  await seedGiftCard({userId, initialValue: 25, balance: 4.5, expiresAt: '2025-11-30'});
  await app.getField(t('giftCards.code')).fill('7kq2m9xd41tb');
  await expect(app.getText(t('giftCards.statuses.expired'))).toBeVisible();
  await captureScreen('gift-cards', {includeEnd: true});

  await context.setOffline(true);
  await expect(app.getText(t('giftCards.offline'))).toBeVisible();
  await captureScreen('gift-cards-offline');
});

test('Gift card errors', async ({app, page, user, t, captureScreen}) => {
  const claimedCard = await seedGiftCard({userId: 'other-user'});
  const expiredCard = await seedGiftCard({expiresAt: '2025-11-30'});
  const usedUpCard = await seedGiftCard({balance: 0, status: 'used_up'});
  await app.open(user, {name: 'GiftCardList'});
  await expect(app.getHeading(t('giftCards.emptyTitle'))).toBeVisible();

  async function captureError(name: string, code: string, messageKey: string) {
    await app.getField(t('giftCards.code')).fill(code);
    await app.getButton(t('giftCards.add')).click();
    await expect(app.getText(t(messageKey))).toBeVisible();
    await captureScreen(`gift-cards-${name}`);
  }

  await captureError('bad-format', '7KQ2M9XD', 'validation.invalid_gift_card_code');
  await captureError('unknown', UNKNOWN_CODE, 'errors.gift_card_not_found');
  await captureError('claimed', claimedCard.code, 'errors.gift_card_claimed');
  await captureError('expired', expiredCard.code, 'errors.gift_card_expired');
  await captureError('used-up', usedUpCard.code, 'errors.gift_card_used_up');

  const error = {status: 'RESOURCE_EXHAUSTED', details: {errorCode: 'rate_limited'}};
  await page.route('**/claimGiftCard', route => route.fulfill({status: 429, json: {error}}));
  await captureError('rate-limited', UNKNOWN_CODE, 'errors.rate_limited');
});
