import {execFileSync} from 'node:child_process';
import which from 'which';
import {PORTS} from './settings';
import {runCommand} from './stack/runCommand';
import {runScript, ScriptError} from './stack/runScript';

const FORWARDED_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.metro];

function runAdb(args: string[]): string {
  return execFileSync('adb', args, {encoding: 'utf8'});
}

function listDeviceSerials(): string[] {
  if (!which.sync('adb', {nothrow: true})) {
    throw new ScriptError("adb not found on PATH. Add the Android SDK's platform-tools directory.");
  }
  const serials = runAdb(['devices']).match(/^\S+(?=\tdevice\b)/gm);
  if (serials === null) {
    throw new ScriptError('adb lists no authorised device. Start an emulator or connect a phone.');
  }
  return serials;
}

runScript(async () => {
  // The Firebase emulators and Metro listen only on the host's loopback interface.
  for (const serial of listDeviceSerials()) {
    for (const port of FORWARDED_PORTS) {
      runAdb(['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
  // `npm run dev` starts Metro.
  const args = ['run-android', '--no-packager', ...process.argv.slice(2)];
  await runCommand('react-native', args, new AbortController().signal);
});
