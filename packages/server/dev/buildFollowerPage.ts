// Bundles web/ into dist/web.
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Rolldown } from 'vite';
import {
  FOLLOWER_ASSETS_PATH,
  FOLLOWER_BUILD_DIRECTORY,
  FOLLOWER_ENTRY_FILE,
  FOLLOWER_MANIFEST_FILE,
} from '../src/config/followerBuild.ts';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../web');

async function writeAtomically(
  file: Rolldown.OutputChunk | Rolldown.OutputAsset
) {
  const temporaryPath = path.join(FOLLOWER_BUILD_DIRECTORY, `.${randomUUID()}`);
  await writeFile(
    temporaryPath,
    file.type === 'chunk' ? file.code : file.source
  );
  await rename(
    temporaryPath,
    path.join(FOLLOWER_BUILD_DIRECTORY, file.fileName)
  );
}

/**
 * Safe while another server is serving the directory: no file is deleted or
 * partly written, and the manifest is replaced after the files that it names.
 */
export async function buildFollowerPage(): Promise<void> {
  const { output } = (await build({
    configFile: false,
    logLevel: 'error',
    root: SOURCE_DIRECTORY,
    base: `${FOLLOWER_ASSETS_PATH}/`,
    worker: { format: 'es' },
    build: {
      write: false,
      assetsDir: '',
      assetsInlineLimit: 0,
      manifest: FOLLOWER_MANIFEST_FILE,
      reportCompressedSize: false,
      rolldownOptions: {
        input: path.join(SOURCE_DIRECTORY, FOLLOWER_ENTRY_FILE),
      },
    },
  })) as Rolldown.RolldownOutput;

  const assets = output.filter(
    file => file.fileName !== FOLLOWER_MANIFEST_FILE
  );
  const manifests = output.filter(file => !assets.includes(file));
  await mkdir(FOLLOWER_BUILD_DIRECTORY, { recursive: true });
  await Promise.all(assets.map(writeAtomically));
  await Promise.all(manifests.map(writeAtomically));
}
