import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { insertRow, updateRow } from '../../src/db/batching/batchedWrites.ts';
import { createBatchedQuery } from '../../src/db/batching/createBatchedQuery.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { db } = server.context;

afterEach(() => vi.restoreAllMocks());

function runInOneTransaction(items, action) {
  return db.sequelize.transaction(transaction =>
    Promise.all(items.map(item => action(item, transaction)))
  );
}

function updateUsers(changes) {
  return runInOneTransaction(changes, (change, transaction) =>
    updateRow(db, db.User, change, transaction)
  );
}

function getUser({ id }) {
  return db.User.findByPk(id, { raw: true });
}

test('each call of a batched query receives only its own rows', async () => {
  const selectSeries = createBatchedQuery(`
    SELECT input.ordinality, value
    FROM unnest($1::int[], $2::int[]) WITH ORDINALITY AS input (low, high),
      generate_series(low, high) value`);

  const results = await runInOneTransaction(
    [
      [1, 2],
      [9, 8],
      [5, 5],
      [1, 2],
    ],
    (bind, transaction) => selectSeries(db, bind, transaction)
  );

  expect(results.map(rows => rows.map(row => row.value))).toEqual([
    [1, 2],
    [],
    [5],
    [1, 2],
  ]);
});

test('concurrent writes share one statement', async () => {
  const riders = [await server.createRider(), await server.createRider()];
  const selectRows = vi.spyOn(db, 'selectRows');

  await updateUsers([
    { id: riders[0].id, name: 'Grace' },
    { id: riders[1].id, phone: null },
  ]);

  expect(selectRows).toHaveBeenCalledOnce();
});

test('concurrent updates change only their own columns', async () => {
  const riders = [await server.createRider(), await server.createRider()];
  const [first, second] = await Promise.all(riders.map(getUser));

  await updateUsers([
    { id: first.id, name: 'Grace', phone: undefined },
    { id: second.id, phone: null },
  ]);

  expect(await getUser(first)).toEqual({ ...first, name: 'Grace' });
  expect(await getUser(second)).toEqual({ ...second, phone: null });
});

test('concurrent updates of one row are rejected', async () => {
  const { id } = await server.createRider();
  await expect(
    updateUsers([
      { id, name: 'Grace' },
      { id, phone: null },
    ])
  ).rejects.toThrow('Concurrent updates have the same id');
});

test('an insert stores text, dates and JSON unchanged', async () => {
  const user = {
    id: randomUUID(),
    name: `O'Neil "$1" $$ \\u0000 {null}\n🚗`,
    createdAt: new Date('2027-03-10T10:00:00.123Z'),
    notifications: { rideUpdates: false },
  };
  await db.sequelize.transaction(transaction =>
    insertRow(db, db.User, user, transaction)
  );
  expect(await getUser(user)).toMatchObject(user);
});

test('a write that is still queued at a rollback is never sent', async () => {
  const { id } = await server.createRider();
  let writes;

  const result = db.sequelize.transaction(async transaction => {
    writes = Promise.allSettled([
      db.selectRows('SELECT pg_sleep(0.05)', [], transaction),
      updateRow(db, db.User, { id, name: 'Grace' }, transaction),
    ]);
    throw new Error('Concurrent action failed');
  });

  await expect(result).rejects.toThrow('Concurrent action failed');
  await writes;
  expect((await getUser({ id })).name).toBe('Ada Rider');
});

test('concurrent queries in a transaction avoid the deprecated queue of pg', async () => {
  const emitWarning = vi.spyOn(process, 'emitWarning');
  await runInOneTransaction([1, 2, 3], (value, transaction) =>
    db.selectRows('SELECT $1::int', [value], transaction)
  );
  expect(emitWarning).not.toHaveBeenCalled();
});
