import path from 'node:path';
import metroConfig from '../../metro.config';
import {findForbiddenModules} from '../../scripts/findForbiddenModules';

describe('findForbiddenModules', () => {
  it.each([
    '/home/dev/permea/dev/settings.ts',
    '/home/dev/permea/test/fakes/FakePushClient.ts',
    '/home/dev/permea/node_modules/react-native-web/dist/index.js',
  ])('reports %s', modulePath => {
    expect(findForbiddenModules([modulePath], '/home/dev/permea')).toEqual([modulePath]);
  });

  it.each([
    '/home/dev/permea/src/App.tsx',
    '/home/dev/permea/node_modules/library/dev/index.js',
    '/home/dev/permea/node_modules/react-native-webview/index.js',
  ])('allows %s', modulePath => {
    expect(findForbiddenModules([modulePath], '/home/dev/permea')).toEqual([]);
  });
});

describe("Metro's blockList", () => {
  it.each([
    ['.tmp/mailbox/message.json', true],
    ['build/ios.bundle.js', true],
    ['functions/lib/index.js', true],
    ['dev/functions/lib/index.js', true],
    ['dev/phone/index.tsx', false],
    ['node_modules/library/build/index.js', false],
  ])('matches %s: %p', (relativePath, isExpectedToMatch) => {
    const {blockList} = metroConfig.resolver;

    expect(blockList.some(pattern => pattern.test(path.resolve(relativePath)))).toBe(
      isExpectedToMatch,
    );
  });
});
