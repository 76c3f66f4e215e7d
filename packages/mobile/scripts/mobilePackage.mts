// Paths in the mobile package, and its React Native command line.
import { createRequire } from 'node:module';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '..');

export function resolveMobilePath(...segments: string[]): string {
  return path.resolve(MOBILE_DIRECTORY, ...segments);
}

export function resolvePackagePath(packageName: string, file: string): string {
  const require = createRequire(import.meta.url);
  return path.join(require.resolve(`${packageName}/package.json`), '..', file);
}

export const REACT_NATIVE_CLI = resolvePackagePath('react-native', 'cli.js');
