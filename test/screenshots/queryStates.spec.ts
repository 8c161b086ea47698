import {PORTS} from '../../dev/settings';
import {getRouteStackEntry} from '../helpers/routeStack';
import {expect, test} from './fixtures';

const FIRESTORE_URL_PATTERN = new RegExp(`:${PORTS.firestore}/`);

const LIST_ROUTES = {
  home: {name: 'Home'},
  assets: {name: 'Assets'},
  'asset-detail': {name: 'AssetDetail', params: {assetId: 'id'}},
  booking: {name: 'BookingAsset'},
  requests: {name: 'Requests'},
  bills: {name: 'BillList'},
  'gift-cards': {name: 'GiftCardList'},
  support: {name: 'Support'},
  article: {name: 'Article', params: {articleId: 'id'}},
  notifications: {name: 'NotificationList'},
};

const DOCUMENT_ROUTES = {
  request: {name: 'RequestDetail', params: {requestId: 'id'}},
  bill: {name: 'BillDetail', params: {billId: 'id'}},
};

for (const [screenName, route] of Object.entries({...LIST_ROUTES, ...DOCUMENT_ROUTES})) {
  test(`${screenName} with nothing saved`, async ({app, page, context, user, t, captureScreen}) => {
    await app.open(user);
    await expect(app.getHeading(t('assets.empty.title'))).toBeVisible();
    await page.route(FIRESTORE_URL_PATTERN, () => {});
    await page.addInitScript(
      ({name, value}) => {
        Object.keys(localStorage)
          .filter(key => /\/cache\/(?!users|settings)/.test(key))
          .forEach(key => localStorage.removeItem(key));
        localStorage.setItem(name, value);
      },
      getRouteStackEntry(user.id, route),
    );

    await app.restart();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(`state-loading-${screenName}`);

    await context.setOffline(true);
    await expect(app.getHeading(t('common.offline.nothingSavedTitle'))).toBeVisible();
    await captureScreen(`state-nothing-saved-${screenName}`);
  });
}

for (const [screenName, route] of Object.entries(LIST_ROUTES)) {
  test(`${screenName} with a failed query`, async ({app, page, user, t, captureScreen}) => {
    // Redirects each collection query to a collection that the rules deny.
    await page.route(FIRESTORE_URL_PATTERN, networkRoute =>
      networkRoute.continue({
        postData: networkRoute
          .request()
          .postData()
          ?.replaceAll(encodeURIComponent('"collectionId":"'), '$&denied'),
      }),
    );

    await app.open(user, route);

    await expect(app.getHeading(t('common.loadError.title'))).toBeVisible();
    await captureScreen(`state-error-${screenName}`);
  });
}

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
