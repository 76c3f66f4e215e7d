import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../dev/temporaryStorage.ts';
import { openDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { getNextDeadlineAt } from '../../src/services/rides/deadlines.ts';
import { dumpTables } from '../support/dumpTables.ts';
import { createPopulatedAccount } from '../support/populatedAccount.ts';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';

// The schema without saved places, PINs, notes, memos, luggage and reminders.
const BASE_SCHEMA_MIGRATION = '0070-support';

const emptyStorage = await createTemporaryStorage();
const oldStorage = await createTemporaryStorage();
afterAll(() =>
  Promise.all([emptyStorage, oldStorage].map(deleteTemporaryStorage))
);
const server = await startTestServer();
const scenarios = createRideScenarios(server);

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
  // Moves every sequence past the copied values.
  await db.selectRows(
    `SELECT setval(oid, 1000000) FROM pg_class WHERE relkind = 'S'`
  );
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

describe('after an upgrade from the base schema', () => {
  let account;
  let bookings;
  let upgradedServer;

  async function scheduleRide(leadS) {
    const rider = await scenarios.createPayingRider();
    return { rider, ride: await scenarios.bookRide(rider, { leadS }) };
  }

  beforeAll(async () => {
    // Once the clock has advanced by 900 s, each notice is due in 300 s.
    bookings = {
      scheduled: await scheduleRide(5700),
      matching: await scheduleRide(1800),
      assigned: await scheduleRide(1800),
    };
    await server.advanceClock(900);
    await scenarios.sendEvent(bookings.assigned.ride, 'assigned').expect(200);
    account = await createPopulatedAccount(server, 'upgrade');
    await server.context.db.Ride.update(
      { memo: null, pickupNote: null, flightNumber: null },
      { where: {} }
    );
    // Under the base schema, no deadline accounts for a reminder or a warning.
    for (const ride of await server.context.db.Ride.findAll()) {
      ride.set({ reminderDueAt: null, warningDueAt: null });
      await ride.update({ nextDeadlineAt: getNextDeadlineAt(ride) });
    }

    await migrateDatabase(oldStorage.DATABASE_URL, BASE_SCHEMA_MIGRATION);
    await copyRowsTo(oldStorage.DATABASE_URL);
    expect(await migrateDatabase(oldStorage.DATABASE_URL)).not.toEqual([]);
    upgradedServer = await server.startPeer({
      settings: {
        ...server.context.settings,
        databaseUrl: oldStorage.DATABASE_URL,
      },
    });
  });

  test('stored data is intact', async () => {
    const { rider, ticket } = account;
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

  describe('a ride booked earlier', () => {
    beforeAll(async () => {
      await createRideScenarios(upgradedServer)
        .sendEvent(bookings.assigned.ride, 'unassigned')
        .expect(200);
      await upgradedServer.advanceClock(300);
    });

    test.each([
      ['scheduled', 'reminder'],
      ['matching', 'no_driver_yet'],
      ['assigned', 'no_driver_yet'],
    ])('that was %s gets its %s notice', async (name, expectedKind) => {
      const api = upgradedServer.createClient(bookings[name].rider.token);
      expect(await scenarios.listNoticeKinds({ api })).toContain(expectedKind);
    });
  });
});
