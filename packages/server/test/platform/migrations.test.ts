import { afterAll, expect, test } from 'vitest';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../dev/temporaryStorage.ts';
import { openDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { dumpTables } from '../support/dumpTables.ts';
import { createPopulatedAccount } from '../support/populatedAccount.ts';
import { startTestServer } from '../support/testServer.ts';

// The schema without saved places, PINs, notes, memos, luggage and reminders.
const BASE_SCHEMA_MIGRATION = '0070-support';

const emptyStorage = await createTemporaryStorage();
const oldStorage = await createTemporaryStorage();
afterAll(() =>
  Promise.all([emptyStorage, oldStorage].map(deleteTemporaryStorage))
);
const server = await startTestServer();

/** Copies the test server's rows into the columns that the target schema has. */
async function copyRowsTo(databaseUrl) {
  const db = openDatabase(databaseUrl);
  const { migrations, ...jsonByTableName } = await dumpTables(
    server.context.db
  );
  for (const [table, json] of Object.entries(jsonByTableName)) {
    const [{ columns }] = await db.selectRows(
      `SELECT string_agg(quote_ident(column_name), ',') AS columns FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name = $1 AND is_generated = 'NEVER'`,
      [table]
    );
    if (columns) {
      await db.selectRows(
        `INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM json_populate_recordset(null::${table}, $1)`,
        [json]
      );
    }
  }
  await db.sequelize.close();
}

test('concurrent runs apply each migration once', async () => {
  const results = await Promise.all(
    [1, 2, 3].map(() => migrateDatabase(emptyStorage.DATABASE_URL))
  );
  expect(results.filter(appliedNames => appliedNames.length > 0)).toHaveLength(
    1
  );
});

test('data stored under the base schema is intact after the later migrations', async () => {
  const { rider, ticket } = await createPopulatedAccount(server, 'upgrade');
  await server.context.db.Ride.update(
    { memo: null, pickupNote: null, flightNumber: null },
    { where: {} }
  );
  await migrateDatabase(oldStorage.DATABASE_URL, BASE_SCHEMA_MIGRATION);
  await copyRowsTo(oldStorage.DATABASE_URL);

  expect(await migrateDatabase(oldStorage.DATABASE_URL)).not.toEqual([]);

  const upgradedServer = await server.startPeer({
    settings: {
      ...server.context.settings,
      databaseUrl: oldStorage.DATABASE_URL,
    },
  });
  for (const path of [
    '/me',
    '/rides',
    '/payment-methods',
    '/notices',
    '/tickets',
    `/tickets/${ticket.id}/messages`,
    '/areas',
    '/places/autocomplete?q=hotel',
  ]) {
    const { body: expectedBody } = await rider.api.get(path).expect(200);
    await upgradedServer
      .createClient(rider.token)
      .get(path)
      .expect(200, expectedBody);
  }
});
