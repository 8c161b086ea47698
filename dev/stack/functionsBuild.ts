import path from 'node:path';
import {getFunctionsBuildOptions} from '../../scripts/buildFunctions';
import {ROOT_DIRECTORY} from './paths';

export const DEV_FUNCTIONS_BUILD_OPTIONS = getFunctionsBuildOptions({
  entryPoint: path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
  outputFile: path.join(ROOT_DIRECTORY, 'dev/functions/lib/index.js'),
});
