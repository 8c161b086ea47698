import {findChromium} from './stack/findChromium';
import {BACKEND_LOG_FILE} from './stack/paths';
import {runCommand} from './stack/runCommand';
import {runScript} from './stack/runScript';
import {runWithBackend} from './stack/runWithBackend';

runScript(async () => {
  // Fails now instead of after the Jest run.
  findChromium();
  await runWithBackend(async ({signal}) => {
    console.log(`The emulators and the SMTP server log to ${BACKEND_LOG_FILE}`);
    await runCommand('jest', [], signal);
    await runCommand('playwright', ['test'], signal);
  });
});
