import {PORTS} from '../../dev/settings';
import {createTestUser, seedRequest, updateDocument} from '../helpers/seed';
import {expect, test} from './fixtures';

const BACKEND_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

let request;

test.beforeEach(async ({app, page}) => {
  const user = await createTestUser();
  request = await seedRequest({userId: user.id});
  await app.open(user);
  await expect(app.getText('Awaiting confirmation')).toBeVisible();
  await page.waitForFunction(key => key in localStorage, `user/${user.id}/cache/articles?all`);
});

async function expectCachedContent(app) {
  await expect(app.getButton('Book service')).toBeDisabled();

  await app.getTab('Requests').click();
  await expect(app.getText(request.reference)).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();

  await app.getTab('Support').click();
  await expect(app.getText('Offline')).toBeVisible();
  await app.getButton('How do I book a service?').click();
  await expect(app.page.frameLocator('iframe').locator('body')).toContainText('24 hours');
}

test('acceptance 11: cached content shows offline, and booking is disabled', async ({
  app,
  context,
}) => {
  await context.setOffline(true);

  await expectCachedContent(app);
});

test('cached content shows after a restart while offline', async ({app, context}) => {
  await context.setOffline(true);

  await app.restart();

  await expectCachedContent(app);
});

test('screens are live again after a reconnect', async ({app, context}) => {
  await context.setOffline(true);
  await app.restart();
  await expect(app.getText('Offline')).toBeVisible();
  await updateDocument(`requests/${request.id}`, {status: 'confirmed'});

  await context.setOffline(false);

  await expect(app.getText('Your visit is confirmed')).toBeVisible();
  await expect(app.getText('Offline')).toBeHidden();
});

test('a launch with an unresponsive server shows the cached Home and the Offline banner', async ({
  app,
  page,
}) => {
  await page.route(BACKEND_URL_PATTERN, () => {});

  await app.restart();

  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText('Awaiting confirmation')).toBeVisible();
});

test("a callable's timeout shows the Offline banner", async ({app, page}) => {
  await app.getText('Awaiting confirmation').click();
  await page.route(BACKEND_URL_PATTERN, () => {});

  await app.getButton('Add to calendar').click();

  await expect(app.getText('The server is taking too long to answer.')).toBeVisible();
  await expect(app.getText('Offline')).toBeVisible();
});
