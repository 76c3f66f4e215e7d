// Readers and assertions common to the checks of both native projects.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { XMLValidator } from 'fast-xml-parser';
import { resolveMobilePath } from '../mobilePackage.mts';

export function readText(filePath: string): string {
  return readFileSync(resolveMobilePath(filePath), 'utf8');
}

/** Throws unless the file is well-formed XML. */
export function readXmlText(filePath: string): string {
  const text = readText(filePath);
  const result = XMLValidator.validate(text);
  if (result !== true)
    assert.fail(`${filePath}:${result.err.line}: ${result.err.msg}`);
  return text;
}

/** Returns the absolute paths of the files below `directory`. */
export function listFiles(directory: string): string[] {
  return readdirSync(resolveMobilePath(directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => resolveMobilePath(entry.parentPath, entry.name));
}

/** Returns the first group of each match. Throws if there is no match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
  assert(captures.length > 0, `Nothing matches ${String(pattern)}`);
  return captures;
}

export function assertPathsExist(baseDirectory: string, paths: string[]): void {
  for (const relativePath of paths) {
    const absolutePath = resolveMobilePath(baseDirectory, relativePath);
    assert(existsSync(absolutePath), `${absolutePath} does not exist`);
  }
}
