import which from 'which';
import {ScriptError} from './runScript';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable in `CHROMIUM_PATH`, else of Chromium on `PATH`. */
export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new ScriptError(
      `${commands[0]} not found. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
