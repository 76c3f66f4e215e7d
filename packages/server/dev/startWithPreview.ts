// `npm run dev`: the development server and the app's browser preview.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { assertPortAvailable } from '../src/config/assertPortAvailable.ts';
import { readEnvironment } from '../src/config/environment.ts';
import { exitWithStartupError } from '../src/config/startupErrors.ts';
import { startDevServer } from './startDevServer.ts';

const DEFAULT_PREVIEW_PORT = 5173;

// A child process, because Vite's Babel transforms would block the API.
async function startPreview(port: number): Promise<void> {
  const preview = fork(new URL('servePreview.ts', import.meta.url), [
    String(port),
  ]);
  preview.on('exit', exitCode => process.exit(exitCode ?? 0));
  await once(preview, 'message');
}

try {
  const environment = readEnvironment();
  const previewPort = Number(environment.PREVIEW_PORT ?? DEFAULT_PREVIEW_PORT);
  await assertPortAvailable('127.0.0.1', previewPort, 'PREVIEW_PORT');
  await startDevServer(environment);
  await startPreview(previewPort);
  console.log(
    `\nOpen Evenfare at http://localhost:${previewPort}\nPress Ctrl-C to stop.`
  );
} catch (error) {
  exitWithStartupError(error);
}
