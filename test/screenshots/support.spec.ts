import {darkColors, lightColors} from '../../src/theme/colors';
import {findSeriousViolations} from './accessibility';
import {expect, test} from './fixtures';

test('Support', async ({app, user, t, captureScreen}) => {
  await app.open(user, {name: 'Support'});
  await expect(app.getText('How do I book a service?')).toBeVisible();
  await captureScreen('support', {includeEnd: true});

  await app.getRadio(t('support.sections.troubleshooting')).click();
  await app.getRadio(t('common.assetTypes.ro_system')).click();
  await captureScreen('support-troubleshooting');

  await app.getRadio(t('support.sections.documentation')).click();
  await captureScreen('support-documentation');

  await app.getField(t('support.search.label')).fill('leek');
  await expect(app.getText('The purifier has a leak')).toBeVisible();
  await captureScreen('support-search');

  await app.getField(t('support.search.label')).fill('xylophone');
  await expect(app.getHeading(t('support.search.noResultsTitle'))).toBeVisible();
  await captureScreen('support-no-results');
});

for (const articleId of ['ro-slow-flow', 'faq-notifications']) {
  test(`article ${articleId}`, async ({app, page, user, captureScreen}) => {
    await app.open(user, {name: 'Article', params: {articleId}});
    const articleBody = page.frameLocator('iframe').getByRole('main');
    await expect(articleBody).toBeVisible();
    await articleBody.evaluate(() =>
      Promise.allSettled([...document.fonts].map(font => font.load())),
    );
    await captureScreen(`article-${articleId}`);
  });
}

for (const [colorScheme, colors] of Object.entries({light: lightColors, dark: darkColors})) {
  test(`article has no serious violation, ${colorScheme}`, async ({app, page, context, user}) => {
    await page.emulateMedia({colorScheme});
    await app.open(user, {name: 'Article', params: {articleId: 'ro-leak'}});
    const frame = page.frameLocator('iframe');
    await expect(frame.getByRole('main')).toBeVisible();

    const copy = await context.newPage();
    await copy.setContent(await frame.locator('html').evaluate(root => root.outerHTML));
    await copy.addStyleTag({content: `html {background: ${colors.backgroundTop}}`});

    expect(await findSeriousViolations(copy)).toEqual([]);
  });
}

test('urgent help', async ({app, user, t, captureScreen}) => {
  await app.open(user, {name: 'UrgentHelp'});
  await expect(app.getHeading(t('support.urgent.title'))).toBeVisible();
  await captureScreen('urgent-help', {includeEnd: true});
});
