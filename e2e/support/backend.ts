// One real server for each Playwright worker, on its own database and clock.
import {
  callDevRoute,
  readLatestCode,
  signUpRider,
} from '../../packages/server/dev/devClient.ts';
import { servePreviewBuild } from '../../packages/server/dev/previewBuild.ts';
import { spawnDevServer } from '../../packages/server/dev/serverProcess.ts';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../packages/server/dev/temporaryStorage.ts';

export async function startBackend(environment = {}) {
  const storage = await createTemporaryStorage(
    JSON.parse(process.env.TEMPLATE_STORAGE)
  );
  const server = await spawnDevServer({ ...storage, ...environment });
  const preview = await servePreviewBuild(
    `${storage.DATA_DIR}/preview`,
    server.url
  );
  const callDev = (method, path, body?) =>
    callDevRoute(server.url, method, path, body);

  return {
    apiUrl: server.url,
    previewUrl: preview.url,
    callOps: server.callOps,
    callDev,
    signUpRider: (options?) => signUpRider(server.url, options),
    readLatestCode: contact => readLatestCode(server.url, contact),
    advanceClock: advanceS => callDev('POST', '/dev/clock', { advanceS }),

    /** The ISO instant `seconds` from now on the server's clock. */
    async getInstantAfter(seconds) {
      const { now } = await callDev('GET', '/dev/clock');
      return new Date(Date.parse(now) + seconds * 1000).toISOString();
    },

    /** The provider's books for a ride, as `[op, amountCents]` pairs. */
    async listLedgerEntries(ride) {
      const { items } = await callDev('GET', `/dev/ledger?rideId=${ride.id}`);
      return items.map(({ op, amountCents }) => [op, amountCents]);
    },

    async stop() {
      await Promise.all([preview.stop(), server.stop()]);
      await deleteTemporaryStorage(storage);
    },
  };
}
