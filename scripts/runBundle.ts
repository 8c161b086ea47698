import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {z} from 'zod';
import {buildBundle, type BundlePlatform} from './buildBundle';
import {findForbiddenModules} from './findForbiddenModules';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLATFORMS: BundlePlatform[] = ['android', 'ios'];

const HOST = `${process.platform}-${process.arch}`;
/** hermes-compiler publishes no binary for Linux on Arm. */
const HERMESC_BINARIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

const sourceMapSchema = z.object({sources: z.array(z.string())});

function assertNoForbiddenModules(platform: BundlePlatform, sourceMapPath: string): void {
  const {sources} = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const modulePaths = findForbiddenModules(sources, PROJECT_ROOT);
  if (modulePaths.length > 0) {
    throw new Error(`The ${platform} bundle has forbidden modules:\n${modulePaths.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string, hermescBinary: string): string {
  // Resolved from react-native, whose Hermes runtime must match the bytecode version.
  const reactNativeRequire = createRequire(require.resolve('react-native'));
  const hermescPath = reactNativeRequire.resolve(`hermes-compiler/hermesc/${hermescBinary}`);
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

function printFileSize(filePath: string): void {
  const megabytes = statSync(filePath).size / 1_000_000;
  console.log(`${path.relative(PROJECT_ROOT, filePath).padEnd(26)}${megabytes.toFixed(2)} MB`);
}

for (const platform of PLATFORMS) {
  const {bundlePath, sourceMapPath} = buildBundle(platform, OUTPUT_DIRECTORY);
  assertNoForbiddenModules(platform, sourceMapPath);
  printFileSize(bundlePath);

  const hermescBinary = HERMESC_BINARIES[HOST];
  if (hermescBinary === undefined) {
    console.log(`Skipped ${platform} bytecode: no hermesc binary for ${HOST}`);
  } else {
    printFileSize(compileBytecode(bundlePath, hermescBinary));
  }
}
