import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';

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
