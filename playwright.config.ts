import {defineConfig} from '@playwright/test';
import {PROVIDER} from './dev/seed/provider';
import {LOCAL_HOST, PORTS} from './dev/settings';
import {findChromium} from './dev/stack/findChromium';

const port = PORTS.testPreview;
const baseURL = `http://${LOCAL_HOST}:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.tmp/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // A function's first call in the emulator starts a new process.
  expect: {timeout: 30_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    timezoneId: PROVIDER.timeZone,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // After a transport error, the Firestore SDK requests an image from a Google host.
      args: ['--disable-gpu', `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOCAL_HOST}`],
    },
  },
  webServer: {
    command: `vite build dev/preview && vite preview dev/preview --host ${LOCAL_HOST} --port ${port} --strictPort`,
    cwd: __dirname,
    url: baseURL,
  },
});
