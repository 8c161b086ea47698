import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

const smallViewport = {width: 320, height: 568};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../.tmp/playwright',
  use: {...baseConfig.use, deviceScaleFactor: 1.5, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'default', use: {colorSchemes: ['light', 'dark']}},
    {name: 'small', use: {viewport: smallViewport, hasLongText: true}},
    {name: 'hindi', use: {viewport: smallViewport, locale: 'hi-IN'}},
  ],
});
