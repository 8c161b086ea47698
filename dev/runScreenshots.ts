import {runCommand} from './stack/runCommand';
import {runScript} from './stack/runScript';
import {runWithBackend} from './stack/runWithBackend';

runScript(() =>
  runWithBackend(({signal}) =>
    runCommand(
      'playwright',
      ['test', '--config', 'test/screenshots', ...process.argv.slice(2)],
      signal,
    ),
  ),
);
