import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];

/** Returns the absolute `modulePaths` that a release bundle must not contain. */
export function findForbiddenModules(modulePaths: string[], projectRoot: string): string[] {
  const prefixes = FORBIDDEN_DIRECTORIES.map(name => path.join(projectRoot, name, path.sep));
  return modulePaths.filter(modulePath => prefixes.some(prefix => modulePath.startsWith(prefix)));
}
