import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

async function getStartFailure(overrides) {
  const env = { ...process.env, PORT: String(await getPort()), ...overrides };
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'packages/server/dev/startServerOnly.ts'],
    { env }
  ).catch(error => error);
}

test('an unreachable PostgreSQL is reported in one line with the remedy', async () => {
  const { code, stderr } = await getStartFailure({
    DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/evenfare`,
  });
  expect(code).toBe(1);
  expect(stderr).toMatch(/^PostgreSQL is unreachable.*DATABASE_URL.*\n$/);
});

test('a port in use is reported in one line with the remedy', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => occupant.close());
  await once(occupant, 'listening');
  const { stderr } = await getStartFailure({
    PORT: String(occupant.address().port),
  });
  expect(stderr).toMatch(/^Port \d+ is in use.*PORT.*\n$/);
});
