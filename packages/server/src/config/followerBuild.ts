// Locates the follower page's scripts and styles, which Vite builds from web/.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

export const FOLLOWER_ASSETS_PATH = '/follower-assets';
export const FOLLOWER_BUILD_DIRECTORY = path.join(
  import.meta.dirname,
  '../../dist/web'
);
export const FOLLOWER_ENTRY_FILE = 'main.ts';
export const FOLLOWER_MANIFEST_FILE = '.manifest.json';

export interface FollowerAssets {
  scriptPath: string;
  stylesheetPaths: string[];
}

type Manifest = Record<
  typeof FOLLOWER_ENTRY_FILE,
  { file: string; css: string[] }
>;

let cachedAssets: FollowerAssets | undefined;

async function readFollowerAssets(): Promise<FollowerAssets> {
  const manifestPath = path.join(
    FOLLOWER_BUILD_DIRECTORY,
    FOLLOWER_MANIFEST_FILE
  );
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8')) as Manifest;
  const { file, css } = manifest[FOLLOWER_ENTRY_FILE];
  return {
    scriptPath: `${FOLLOWER_ASSETS_PATH}/${file}`,
    stylesheetPaths: css.map(fileName => `${FOLLOWER_ASSETS_PATH}/${fileName}`),
  };
}

export async function getFollowerAssets(): Promise<FollowerAssets> {
  cachedAssets ??= await readFollowerAssets();
  return cachedAssets;
}
