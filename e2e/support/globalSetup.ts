// Builds the preview and a template database with the demo town, once a run.
import { buildFollowerPage } from '../../packages/server/dev/buildFollowerPage.ts';
import { buildPreview } from '../../packages/server/dev/previewBuild.ts';
import { spawnDevServer } from '../../packages/server/dev/serverProcess.ts';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../packages/server/dev/temporaryStorage.ts';

export default async function createTemplateStorage() {
  const storage = await createTemporaryStorage();
  const [seedingServer] = await Promise.all([
    spawnDevServer(storage),
    buildPreview(`${storage.DATA_DIR}/preview`),
    buildFollowerPage(),
  ]);
  await seedingServer.stop();

  process.env.TEMPLATE_STORAGE = JSON.stringify(storage);
  return () => deleteTemporaryStorage(storage);
}
