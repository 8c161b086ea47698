import {getRouteStackEntry} from '../helpers/routeStack';
import {seedAsset, seedBill, seedNotification, seedRequest} from '../helpers/seed';
import {blockFirestore, denyQueries} from './firestoreRoutes';
import {expect, test} from './fixtures';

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
    await blockFirestore(page);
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
    await denyQueries(page);

    await app.open(user, route);

    await expect(app.getHeading(t('common.loadError.title'))).toBeVisible();
    await captureScreen(`state-error-${screenName}`);
  });
}

const MALFORMED_DOCUMENT_ROUTES = {
  request: async userId => ({
    name: 'RequestDetail',
    params: {requestId: (await seedRequest({userId, serviceType: 'unknown'})).id},
  }),
  bill: async userId => ({
    name: 'BillDetail',
    params: {billId: (await seedBill({userId, status: 'unknown'})).id},
  }),
};

for (const [screenName, seedRoute] of Object.entries(MALFORMED_DOCUMENT_ROUTES)) {
  test(`malformed ${screenName}`, async ({app, user, t, captureScreen}) => {
    await app.open(user, await seedRoute(user.id));

    await expect(app.getHeading(t('common.loadError.title'))).toBeVisible();
    await captureScreen(`state-error-${screenName}`);
  });
}

for (const [screenName, route] of Object.entries({
  bill: DOCUMENT_ROUTES.bill,
  invoice: {...DOCUMENT_ROUTES.bill, name: 'Invoice'},
  reschedule: {...DOCUMENT_ROUTES.request, name: 'Reschedule'},
  article: LIST_ROUTES.article,
})) {
  test(`missing ${screenName}`, async ({app, user, t, captureScreen}) => {
    await app.open(user, route);

    await expect(app.getHeading(t('common.notFound.title'))).toBeVisible();
    await captureScreen(`state-not-found-${screenName}`);
  });
}

for (const screenName of ['asset-detail', 'bills', 'support', 'article', 'notifications']) {
  test(`${screenName} offline with saved data`, async ({
    app,
    page,
    context,
    user,
    t,
    captureScreen,
  }) => {
    const {id: assetId, userId} = await seedAsset({userId: user.id});
    const request = await seedRequest({userId, assetId});
    await seedBill({userId, requestId: request.id});
    await seedNotification({userId});
    await app.open(user, {...LIST_ROUTES[screenName], params: {assetId, articleId: 'ro-leak'}});
    await page.waitForFunction(key => key in localStorage, `user/${userId}/cache/articles?all`);
    await expect(page.getByRole('progressbar')).toBeHidden();

    await context.setOffline(true);

    await expect(app.getText(t('common.offline.title'))).toBeVisible();
    await captureScreen(`state-offline-${screenName}`);
  });
}
