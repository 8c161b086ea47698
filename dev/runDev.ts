import {MINUTE_MS} from '@permea/domain';
import {concurrently} from 'concurrently';
import * as esbuild from 'esbuild';
import waitOn from 'wait-on';
import {sendDueReminders} from '../functions/src/notifications/sendDueReminders';
import {createDevContext} from './functions/createDevContext';
import {seedTestAccounts} from './seed/seedTestAccounts';
import {GIFT_CARD_CODES, TEST_ACCOUNTS} from './seed/testAccounts';
import {LOCAL_HOST, PORTS} from './settings';
import {DEV_FUNCTIONS_BUILD_OPTIONS} from './stack/functionsBuild';
import {assertPortsAvailable} from './stack/prerequisites';
import {runScript, ScriptError} from './stack/runScript';
import {runWithBackend, type Backend} from './stack/runWithBackend';

const BUNDLER_COMMANDS = [
  {
    name: 'metro',
    command: `react-native start --no-interactive --host ${LOCAL_HOST} --port ${PORTS.metro}`,
  },
  {
    name: 'preview',
    command: `vite dev/preview --host ${LOCAL_HOST} --port ${PORTS.preview} --strictPort`,
  },
];

/** The Functions emulator does not run scheduled functions. */
function scheduleReminders(): void {
  const context = createDevContext();
  setInterval(() => sendDueReminders(context).catch(console.error), MINUTE_MS);
}

async function runBundlers(signal: AbortSignal): Promise<void> {
  signal.throwIfAborted();
  const {commands, result} = concurrently(BUNDLER_COMMANDS);
  signal.addEventListener('abort', () => commands.forEach(command => command.kill()));
  try {
    await result;
  } catch {
    throw new ScriptError('Metro and the preview exited.');
  }
}

async function printSummaryWhenReady(): Promise<void> {
  await waitOn({resources: [`tcp:${LOCAL_HOST}:${PORTS.preview}`]});
  const {populated, empty} = TEST_ACCOUNTS;
  console.log(`
Permea is running. Press Ctrl-C to stop it.

  Preview        http://${LOCAL_HOST}:${PORTS.preview}
  Test login     ${populated.email} / ${populated.password}
  Empty account  ${empty.email} / ${empty.password}
  Gift card      ${GIFT_CARD_CODES.unclaimed}
  Service team   npm run back-office -- --help
`);
}

async function serveApp(backend: Backend): Promise<void> {
  await seedTestAccounts(backend, Date.now());
  scheduleReminders();
  await Promise.all([runBundlers(backend.signal), printSummaryWhenReady()]);
}

runScript(async () => {
  await assertPortsAvailable({metro: PORTS.metro, preview: PORTS.preview});
  const buildContext = await esbuild.context(DEV_FUNCTIONS_BUILD_OPTIONS);
  await buildContext.watch();
  await runWithBackend(process.stdout, serveApp);
});
