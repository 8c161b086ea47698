import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {listFiles} from './nativeFiles';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'permea-codegen-'));
});

afterEach(() => rmSync(outputDirectory, {recursive: true}));

it.each([
  ['android', 'NativeRNBootSplashSpec.java'],
  ['ios', 'RNBootSplashSpec.h'],
])('generates the %s bindings', (platform, expectedFileName) => {
  const args = ['--path=.', `--targetPlatform=${platform}`, `--outputPath=${outputDirectory}`];

  // Without --forceOutputPath, the script writes React Native's own bindings into node_modules.
  execFileSync(process.execPath, [CODEGEN_SCRIPT, ...args, '--forceOutputPath'], {stdio: 'pipe'});

  const filePaths = listFiles(outputDirectory, /Spec\.\w+$/);
  expect(filePaths.map(filePath => path.basename(filePath))).toContain(expectedFileName);
});
