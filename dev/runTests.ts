import {findChromium} from './stack/findChromium';
import {LOG_DIRECTORY} from './stack/paths';
import {runCommand} from './stack/runCommand';
import {runScript} from './stack/runScript';
import {openLogFile, runWithBackend} from './stack/runWithBackend';

runScript(async () => {
  // Fails now instead of after the Jest run.
  findChromium();
  console.log(`The emulators and the SMTP server log to ${LOG_DIRECTORY}`);
  // Each runner gets new emulators, because Firestore's slows down with every client it has served.
  await runWithBackend(openLogFile('jest'), ({signal}) => runCommand('jest', [], signal));
  await runWithBackend(openLogFile('playwright'), ({signal}) =>
    runCommand('playwright', ['test'], signal),
  );
});
