import {once} from 'node:events';
import {createWriteStream, mkdirSync} from 'node:fs';
import {constants} from 'node:os';
import path from 'node:path';
import type {Writable} from 'node:stream';
import {build} from 'esbuild';
import {seedProviderData} from '../seed/seedProviderData';
import {PORTS} from '../settings';
import {connectToEmulators, type AdminClients} from './adminClients';
import {startEmulators} from './emulators';
import {DEV_FUNCTIONS_BUILD_OPTIONS} from './functionsBuild';
import {LOG_DIRECTORY} from './paths';
import {assertCommandsInstalled, assertPortsAvailable} from './prerequisites';
import {ScriptError} from './runScript';
import {startSmtpServer} from './smtpServer';

export type Backend = AdminClients & {
  /** Aborts on a termination signal, and when the emulators exit. */
  signal: AbortSignal;
};

/** Opens `<name>.log` in `LOG_DIRECTORY`, and empties it. */
export function openLogFile(name: string): Writable {
  mkdirSync(LOG_DIRECTORY, {recursive: true});
  return createWriteStream(path.join(LOG_DIRECTORY, `${name}.log`));
}

function createLogger(logStream: Writable, prefix: string): (message: string) => void {
  return message => {
    for (const line of message.split('\n').filter(text => text.trim())) {
      logStream.write(`[${prefix}] ${line}\n`);
    }
  };
}

function abortOnTerminationSignal(controller: AbortController): void {
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    const exitCode = 128 + constants.signals[name];
    process.on(name, () => controller.abort(new ScriptError(`Stopped by ${name}.`, exitCode)));
  }
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

/**
 * Builds the functions, starts the emulators and the SMTP server, seeds the provider's data and
 * runs `callback`. Stops the servers when `callback` settles or the process is interrupted.
 * The servers log to `logStream`.
 */
export async function runWithBackend<Result>(
  logStream: Writable,
  callback: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const {auth, firestore, functions, hub, smtp} = PORTS;
  assertCommandsInstalled();
  await assertPortsAvailable({auth, firestore, functions, hub, smtp});
  await build(DEV_FUNCTIONS_BUILD_OPTIONS);

  const clients = connectToEmulators();
  const smtpServer = await startSmtpServer(createLogger(logStream, 'mail'));
  const emulators = startEmulators(createLogger(logStream, 'firebase'));

  const controller = new AbortController();
  abortOnTerminationSignal(controller);
  emulators.exited.then(() =>
    controller.abort(new ScriptError('The emulators exited. See firebase-debug.log.')),
  );

  async function runCallback(): Promise<Result> {
    await emulators.ready;
    await seedProviderData(clients.firestore, Date.now());
    return callback({...clients, signal: controller.signal});
  }

  try {
    return await Promise.race([runCallback(), rejectOnAbort(controller.signal)]);
  } finally {
    await emulators.stop();
    smtpServer.close();
  }
}
