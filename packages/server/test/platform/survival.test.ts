import { afterAll, expect, test, vi } from 'vitest';
import { startFaultProxy } from '../../bench/survival/faultProxy.ts';
import { runSurvivalTest } from '../../bench/survival/runSurvivalTest.ts';
import { openDatabase } from '../../src/db/database.ts';
import { isConnectivityError } from '../../src/db/isConnectivityError.ts';
import { createLogger } from '../../src/logger.ts';
import { startTestServer } from '../support/testServer.ts';

afterAll(() => proxy.stop());
const server = await startTestServer();
const { settings } = server.context;
const proxy = await startFaultProxy(settings.databaseUrl);
const proxiedServer = await server.startPeer({
  settings: { ...settings, databaseUrl: proxy.databaseUrl },
  logger: createLogger('silent'),
});

test.each(['cutConnections', 'stallConnections'])(
  'after %s, calls get 503 until the database is back',
  async faultName => {
    const rider = await proxiedServer.createRider();
    proxy[faultName]();
    expect((await rider.api.get('/me')).body.code).toBe('unavailable');
    await proxiedServer.anonymous.get('/readyz').expect(503);
    await proxiedServer.anonymous.get('/healthz').expect(200);

    proxy.restoreConnections();
    await vi.waitFor(() => rider.api.get('/me').expect(200), 20_000);
  }
);

test('a connection cut during its setup queries is a connectivity error', async () => {
  const { sequelize } = openDatabase(proxy.databaseUrl);
  proxy.cutConnectionAt('SET TIME ZONE');
  const error = await sequelize.authenticate().catch(error => error);
  await sequelize.close();
  expect(isConnectivityError(error)).toBe(true);
});

test(
  'rides survive killed servers, database faults and lost provider replies',
  { timeout: 300_000 },
  async () => {
    const { intactRideCount } = await runSurvivalTest({
      minRideCount: 10,
      concurrency: 10,
      seed: 7,
    });
    expect(intactRideCount).toBeGreaterThanOrEqual(10);
  }
);
