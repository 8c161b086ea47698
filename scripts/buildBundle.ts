import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';

export type BundlePlatform = 'android' | 'ios';

type BundleFiles = {bundlePath: string; sourceMapPath: string};

/** Builds the minified release bundle of index.js, and its source map, into `outputDirectory`. */
export function buildBundle(platform: BundlePlatform, outputDirectory: string): BundleFiles {
  const bundlePath = path.resolve(outputDirectory, `${platform}.bundle.js`);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.resolve(outputDirectory, `${platform}-assets`)}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  return {bundlePath, sourceMapPath};
}
