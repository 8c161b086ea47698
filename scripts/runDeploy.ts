import {spawnSync} from 'node:child_process';
import {program} from 'commander';
import {buildProductionFunctions} from './buildFunctions';

const {project} = program
  .name('npm run deploy --')
  .description('Deploys the Firestore rules, indexes and TTL policies, and the functions.')
  .requiredOption('--project <id>', 'Firebase project id')
  .parse()
  .opts<{project: string}>();

buildProductionFunctions();

const args = ['deploy', '--only', 'firestore,functions', '--project', project];
const {error, status} = spawnSync('firebase', args, {stdio: 'inherit'});
if (error) {
  program.error(`Cannot run the Firebase CLI: ${error.message}`);
}
process.exitCode = status ?? 1;
