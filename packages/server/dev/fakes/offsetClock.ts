// Real time plus a stored offset, which all servers on the database share.
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { createFakeTables } from './fakeStore.ts';

const OFFSET_POLL_INTERVAL_MS = 100;

export async function startOffsetClock(store: pg.Pool) {
  await createFakeTables(
    store,
    'CREATE TABLE IF NOT EXISTS fakes.clock AS SELECT 0::float8 AS offset_ms'
  );
  let offsetMs = 0;

  async function loadOffset(): Promise<void> {
    const { rows } = await store.query<{ offset_ms: number }>(
      'SELECT offset_ms FROM fakes.clock'
    );
    offsetMs = rows[0]?.offset_ms ?? 0;
  }

  async function pollOffset(): Promise<void> {
    while (!store.ending) {
      // The last known offset applies while the database is unreachable.
      await loadOffset().catch(() => undefined);
      await sleep(OFFSET_POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }

  /** Resolves once the other servers have had time to poll the new offset. */
  async function advanceBy(deltaMs: number): Promise<void> {
    await store.query('UPDATE fakes.clock SET offset_ms = offset_ms + $1', [
      deltaMs,
    ]);
    await sleep(1.5 * OFFSET_POLL_INTERVAL_MS);
    await loadOffset();
  }

  await loadOffset();
  void pollOffset();
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy,
    resetOffset: () => advanceBy(-offsetMs),
  };
}

export type OffsetClock = Awaited<ReturnType<typeof startOffsetClock>>;
