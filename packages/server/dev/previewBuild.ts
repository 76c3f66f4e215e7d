// Builds the browser preview and serves that build, for tests and benchmarks.
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build, preview } from 'vite';
import { PROJECT_DIRECTORY } from '../src/config/environment.ts';

export const PREVIEW_CONFIG_PATH = path.join(
  PROJECT_DIRECTORY,
  'packages/mobile/dev/vite.config.mts'
);

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    configFile: PREVIEW_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}

export async function servePreviewBuild(
  outputDirectory: string,
  apiUrl: string
) {
  // The Vite config proxies the API to PORT.
  process.env.PORT = new URL(apiUrl).port;
  const server = await preview({
    configFile: PREVIEW_CONFIG_PATH,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: { port: 0 },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
