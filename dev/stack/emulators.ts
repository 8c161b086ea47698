import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {LOCAL_HOST, PORTS, PROJECT_ID} from '../settings';
import {ROOT_DIRECTORY} from './paths';

// The ports open before the functions load, so only this message indicates readiness.
const READY_MESSAGE = 'All emulators ready';

const CLI_ENVIRONMENT = {
  // Without a limit, a burst of calls forks one worker process per call.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // `true` makes the CLI read the function list from a temporary file, not from a local server.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // In seconds. The default of 10 expires on a machine under load.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  NO_UPDATE_NOTIFIER: '1',
};

type Emulators = {ready: Promise<void>; exited: Promise<unknown>; stop: () => Promise<void>};

export function startEmulators(log: (message: string) => void): Emulators {
  const args = ['emulators:start', '--config', 'firebase.dev.json', '--project', PROJECT_ID];
  const child = spawn('firebase', [...args, '--only', 'auth,firestore,functions'], {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...CLI_ENVIRONMENT},
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT makes the CLI exit without stopping its Java process. In a separate
    // process group it receives only the one from `stop`, not the terminal's.
    detached: true,
  });
  const exited = once(child, 'exit');

  createInterface(child.stderr).on('line', log);
  const outputLines = createInterface(child.stdout).on('line', log);
  const ready = new Promise<void>(resolve => {
    outputLines.on('line', line => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
  });

  return {
    ready,
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

async function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const url = `http://${LOCAL_HOST}:${PORTS.hub}/functions/${action}`;
  const response = await fetch(url, {method: 'PUT'});
  if (!response.ok) {
    throw new Error(`PUT ${url} failed with status ${response.status}`);
  }
}

/** Writes made by `callback` fire no Firestore trigger. */
export async function runWithTriggersDisabled<Result>(
  callback: () => Promise<Result>,
): Promise<Result> {
  await setTriggersEnabled(false);
  try {
    return await callback();
  } finally {
    await setTriggersEnabled(true);
  }
}
