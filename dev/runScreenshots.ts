import {runCommand} from './stack/runCommand';
import {runScript} from './stack/runScript';
import {openLogFile, runWithBackend} from './stack/runWithBackend';

runScript(() =>
  runWithBackend(openLogFile('screenshots'), ({signal}) =>
    runCommand(
      'playwright',
      ['test', '--config', 'test/screenshots', ...process.argv.slice(2)],
      signal,
    ),
  ),
);
