// The child process of `npm run dev` that serves the browser preview.
import { createServer } from 'vite';
import { PREVIEW_CONFIG_PATH } from './previewBuild.ts';

// The IPC channel closes however the parent ends, so this is never orphaned.
process.on('disconnect', () => process.exit());

const server = await createServer({
  configFile: PREVIEW_CONFIG_PATH,
  server: { port: Number(process.argv[2]) },
  logLevel: 'warn',
  clearScreen: false,
});
await server.listen();
await server.waitForRequestsIdle();
process.send?.('listening');
