import type {BuildOptions} from 'esbuild';
import {dependencies} from '../functions/package.json';

type BuildPaths = {entryPoint: string; outputFile: string};

/** Bundles `@permea/domain` in, since the Firebase CLI uploads only the functions directory. */
export function getFunctionsBuildOptions({entryPoint, outputFile}: BuildPaths): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
