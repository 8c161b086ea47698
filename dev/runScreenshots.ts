import {runCommand} from './stack/runCommand';
import {runScript} from './stack/runScript';
import {openLogFile, runWithBackend} from './stack/runWithBackend';

// The projects of test/screenshots/playwright.config.ts.
const PROJECT_NAMES = ['default', 'small', 'hindi'];

runScript(async () => {
  // Each project gets new emulators, because Firestore's slows down with every client it has served.
  for (const projectName of PROJECT_NAMES) {
    const args = ['test', '--config=test/screenshots', `--project=${projectName}`];
    await runWithBackend(openLogFile(`screenshots-${projectName}`), ({signal}) =>
      runCommand('playwright', [...args, ...process.argv.slice(2)], signal),
    );
  }
});
