import type {Page} from '@playwright/test';
import {createInstance} from 'i18next';
import {en} from '../../src/i18n/locales/en';
import {hi} from '../../src/i18n/locales/hi';
import {test as baseTest, expect} from '../e2e/fixtures';
import {createTestUser} from '../helpers/seed';
import {findSeriousViolations} from './accessibility';
import {createSampleText} from './sampleText';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SCROLL_OFFSET = 100_000;

/** Scrolls every scroll view to `top`, and returns the greatest resulting offset. */
function scrollViewsTo(page: Page, top: number) {
  return page.locator('div:not([aria-hidden=true] *)').evaluateAll((elements, scrollTop) => {
    const scrollViews = elements.filter(element => getComputedStyle(element).overflowY === 'auto');
    scrollViews.forEach(scrollView => scrollView.scrollBy(0, scrollTop - scrollView.scrollTop));
    return Math.max(0, ...scrollViews.map(scrollView => scrollView.scrollTop));
  }, top);
}

export const test = baseTest.extend({
  colorSchemes: [['light'], {option: true}],
  hasLongText: [false, {option: true}],

  sample: async ({hasLongText}, use) => use(createSampleText(hasLongText)),

  /** Translates as the app does in this project. */
  t: async ({locale}, use) =>
    use(
      await createInstance().init({
        lng: locale,
        resources: {en: {translation: en}, hi: {translation: hi}},
        interpolation: {escapeValue: false},
      }),
    ),

  user: async ({sample: {fullName, address}}, use) =>
    use(await createTestUser({fullName, address})),

  /** Saves the current state as `name` in each colour scheme, and in the default project checks it with axe. */
  captureScreen: async ({page, colorSchemes}, use, {project}) => {
    const saveImage = (colorScheme: string, name: string) =>
      page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${project.name}-${colorScheme}/${name}.png`,
        animations: 'disabled',
        style: '.system-notification {display: none} * {outline: none !important}',
      });

    await use(async (name: string, {includeEnd = false} = {}) => {
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({colorScheme});
        await saveImage(colorScheme, name);
        if (project.name === 'default') {
          expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
      }
      if (includeEnd && (await scrollViewsTo(page, MAX_SCROLL_OFFSET)) > 0) {
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({colorScheme});
          // The dark theme's borders make the content taller.
          await scrollViewsTo(page, MAX_SCROLL_OFFSET);
          await saveImage(colorScheme, `${name}-end`);
        }
        await scrollViewsTo(page, 0);
      }
    });
  },
});

export {expect};
