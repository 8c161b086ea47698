import {findChromium} from './stack/findChromium';
import {BACKEND_LOG_FILE} from './stack/paths';
import {runCommand} from './stack/runCommand';
import {runScript} from './stack/runScript';
import {runWithBackend} from './stack/runWithBackend';

runScript(async () => {
  // Fails now instead of after the Jest run.
  findChromium();
  console.log(`The emulators and the SMTP server log to ${BACKEND_LOG_FILE}`);
  // Each runner gets new emulators, because Firestore's slows down with every client it has served.
  await runWithBackend(({signal}) => runCommand('jest', [], signal));
  await runWithBackend(({signal}) => runCommand('playwright', ['test'], signal));
});
