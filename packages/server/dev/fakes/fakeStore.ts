// The fakes' own connection pool and schema (`fakes`). Like a real vendor's
// state, theirs survives a restart and is common to all servers.
import pg from 'pg';
import { addDefaultRole } from '../../src/db/connectionUrl.ts';

export function openFakeStore(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: addDefaultRole(databaseUrl),
    max: 4,
    connectionTimeoutMillis: 8000,
    query_timeout: 8000,
  });
  // The pool discards a failed idle connection; without a listener it would throw.
  pool.on('error', () => undefined);
  return pool;
}

/** Runs idempotent DDL under a lock, so that servers can start concurrently. */
export async function createFakeTables(
  store: pg.Pool,
  ddl: string
): Promise<void> {
  await store.query(`
    SELECT pg_advisory_xact_lock(hashtext('fakes'));
    CREATE SCHEMA IF NOT EXISTS fakes;
    ${ddl}
  `);
}
