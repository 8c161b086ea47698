import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {listFiles} from './nativeFiles';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

describe('autolinking', () => {
  const nativePackages = Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(`node_modules/${packageName}`).some(fileName => fileName.endsWith('.podspec')),
  );
  let config;

  beforeAll(() => {
    config = JSON.parse(execFileSync('npx', ['react-native', 'config'], {encoding: 'utf8'}));
  });

  it('finds both native projects', () => {
    expect(config.project).toMatchObject({
      android: {applicationId: 'com.permea.app', mainActivity: '.MainActivity'},
      ios: {sourceDir: path.resolve('ios')},
    });
  });

  it.each(nativePackages)('links %s on both platforms', packageName => {
    expect(config.dependencies[packageName].platforms).toMatchObject({
      android: {packageInstance: expect.stringMatching(/^new \w+/)},
      ios: {podspecPath: expect.stringMatching(/\.podspec$/)},
    });
  });
});

describe('codegen', () => {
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
});
