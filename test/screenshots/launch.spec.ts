import {blockFirestore} from './firestoreRoutes';
import {expect, test} from './fixtures';

test('splash', async ({app, page, captureScreen}) => {
  await page.route('**/*.js', route => route.abort());
  await app.open();
  await expect(page.locator('#splash')).toBeVisible();
  await captureScreen('splash');
});

test('first load of an account', async ({app, page, user, captureScreen}) => {
  await blockFirestore(page);
  await app.open(user);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('state-loading-account');
});

test('crash', async ({app, page, t, captureScreen}) => {
  await page.addInitScript(() => {
    localStorage.setItem('device/unreadable', '');
    const {getItem} = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'device/unreadable') {
        throw new Error(`key ${key} is unreadable`);
      }
      return getItem.call(this, key);
    };
  });

  await app.open();

  await expect(app.getButton(t('common.crash.restart'))).toBeVisible();
  await captureScreen('state-crash');
});
