// The other tests use a build of the preview. This one runs `npm run dev` itself.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../packages/server/dev/temporaryStorage.ts';

let storage;
let child;

test.beforeEach(async () => {
  storage = await createTemporaryStorage(
    JSON.parse(process.env.TEMPLATE_STORAGE)
  );
  const env = {
    ...process.env,
    ...storage,
    NODE_ENV: 'development',
    CITY_FILE: '',
    PORT: String(await getPort()),
    PREVIEW_PORT: String(await getPort()),
  };
  child = spawn('npm', ['run', 'dev'], { env });
});

test.afterEach(async () => {
  if (child.kill()) {
    // `close` waits for every process that shares the output pipes.
    await once(child, 'close');
  }
  await deleteTemporaryStorage(storage);
});

test('`npm run dev` serves the app at the address that it prints, with no error', async ({
  page,
}) => {
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  await expect.poll(() => output, { timeout: 90_000 }).toContain('Ctrl-C');

  await page.goto(/Open Evenfare at (\S+)/.exec(output)[1]);

  const app = page.frameLocator('[title="Evenfare app"]');
  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(output).not.toMatch(/error|failed/i);
});
