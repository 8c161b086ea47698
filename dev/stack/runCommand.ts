import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT_DIRECTORY} from './paths';
import {ScriptError} from './runScript';

/** Runs `command` with this process's stdio, and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  signal: AbortSignal,
): Promise<void> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    signal,
    // Playwright stops its web server on SIGINT, but not on SIGTERM.
    killSignal: 'SIGINT',
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    const exitStatus = child.exitCode ?? child.signalCode;
    throw new ScriptError(`${command} exited with ${exitStatus}.`, child.exitCode ?? 1);
  }
}
