import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', '__tests__', 'bench', 'e2e'];

/** Returns the sources of a source map, relative to the project directory. */
function listSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source =>
    path.relative(
      PROJECT_DIRECTORY,
      path.resolve(path.dirname(sourceMapPath), source)
    )
  );
}

/** Throws if the source maps list any of our development or test files. */
export function assertProductionSources(sourceMapPaths: string[]): void {
  const ownSources = sourceMapPaths
    .flatMap(listSources)
    .filter(source => !source.split(path.sep).includes('node_modules'));
  assert(
    ownSources.some(source => source.split(path.sep).includes('src')),
    'The source maps list none of our source files'
  );

  const nonProductionSources = ownSources.filter(source =>
    source
      .split(path.sep)
      .some(segment => NON_PRODUCTION_DIRECTORIES.includes(segment))
  );
  assert(
    nonProductionSources.length === 0,
    `The build contains development or test code: ${nonProductionSources.join(', ')}`
  );
}
