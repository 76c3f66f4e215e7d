// One real server for each Playwright worker, on its own database and clock.
import {
  convertToWallClock,
  resolveWallClock,
} from '@evenfare/shared/rules/localTime';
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
import { listUtcOffsets } from '../../packages/server/src/services/areas/utcOffsets.ts';

const TOWN_TIME_ZONE = 'America/New_York';
const DAY_MS = 24 * 3600_000;

function findNextInstantMs(time, nowMs) {
  const utcOffsets = listUtcOffsets(TOWN_TIME_ZONE, new Date(nowMs));
  return [nowMs, nowMs + DAY_MS, nowMs + 2 * DAY_MS]
    .map(instantMs => convertToWallClock(instantMs, utcOffsets).split('T')[0])
    .flatMap(date => resolveWallClock(`${date}T${time}`, utcOffsets))
    .find(instantMs => instantMs > nowMs);
}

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
  const advanceClock = advanceS => callDev('POST', '/dev/clock', { advanceS });
  const getNowMs = async () =>
    Date.parse((await callDev('GET', '/dev/clock')).now);

  return {
    apiUrl: server.url,
    previewUrl: preview.url,
    callOps: server.callOps,
    callDev,
    signUpRider: (options?) => signUpRider(server.url, options),
    readLatestCode: contact => readLatestCode(server.url, contact),
    advanceClock,

    /** Advances to the next `HH:mm` on the town's clocks. */
    async advanceClockTo(time) {
      const nowMs = await getNowMs();
      await advanceClock((findNextInstantMs(time, nowMs) - nowMs) / 1000);
    },

    /** The ISO instant `seconds` from now on the server's clock. */
    async getInstantAfter(seconds) {
      return new Date((await getNowMs()) + seconds * 1000).toISOString();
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
