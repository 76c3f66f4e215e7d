// An in-memory cache of the service areas and vehicle classes. Callers that
// hold a transaction pass it, so that a cache miss needs no second connection.
import type { VehicleClass } from '@evenfare/shared/contract/vehicles';
import type { Transaction } from 'sequelize';
import { batchTransactionCalls } from '../../db/batching/batchTransactionCalls.ts';
import type { Database } from '../../db/database.ts';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { publishChange } from '../../db/publishChange.ts';
import type { ServiceContext } from '../context.ts';
import { createNotFoundError } from '../errors.ts';

interface Catalog {
  areas: ServiceArea[];
  vehicleClasses: VehicleClass[];
}

const cacheEntries = new WeakMap<Database, { catalog?: Catalog }>();
const subscribedDatabases = new WeakSet<Database>();

function subscribeToChanges({ db, changeFeed }: ServiceContext): void {
  if (subscribedDatabases.has(db)) {
    return;
  }
  subscribedDatabases.add(db);
  changeFeed.on('resync', () => cacheEntries.delete(db));
  changeFeed.on('change', change => {
    if (change.kind === 'catalog') {
      cacheEntries.delete(db);
    }
  });
}

async function loadCatalog(
  db: Database,
  transaction?: Transaction
): Promise<Catalog> {
  return {
    areas: await db.ServiceArea.findAll({
      order: ['name', 'id'],
      raw: true,
      transaction,
    }),
    vehicleClasses: await db.VehicleClass.findAll({
      order: ['baseFare', 'perKm', 'id'],
      raw: true,
      transaction,
    }),
  };
}

// The bookings of one group commit all miss the cache at once.
const loadCatalogInBatch = batchTransactionCalls((db, _calls, transaction) =>
  loadCatalog(db, transaction)
);

async function getCatalog(
  context: ServiceContext,
  transaction?: Transaction
): Promise<Catalog> {
  subscribeToChanges(context);
  // An invalidation during the load discards this entry, and the stale result with it.
  const entry = cacheEntries.get(context.db) ?? {};
  cacheEntries.set(context.db, entry);
  entry.catalog ??= await (transaction
    ? loadCatalogInBatch(context.db, null, transaction)
    : loadCatalog(context.db));
  return entry.catalog;
}

/** Runs `writeRows` in a transaction and invalidates every server's cache. */
export async function updateCatalog<Result>(
  db: Database,
  writeRows: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  try {
    return await db.sequelize.transaction(async transaction => {
      const result = await writeRows(transaction);
      await publishChange(db, { kind: 'catalog' }, transaction);
      return result;
    });
  } finally {
    cacheEntries.delete(db);
  }
}

/** Includes closed areas. */
export async function listAreas(
  context: ServiceContext,
  transaction?: Transaction
): Promise<ServiceArea[]> {
  return (await getCatalog(context, transaction)).areas;
}

export async function getArea(
  context: ServiceContext,
  areaId: string,
  transaction?: Transaction
): Promise<ServiceArea> {
  const findArea = ({ areas }: Catalog) =>
    areas.find(({ id }) => id === areaId);
  // Reloads on a miss: another server's notification may still be in transit.
  const area =
    findArea(await getCatalog(context, transaction)) ??
    findArea(await loadCatalog(context.db, transaction));
  if (!area) {
    throw createNotFoundError('service area');
  }
  return area;
}

/** Includes retired classes. Sorted by base fare, lowest first. */
export async function listVehicleClasses(
  context: ServiceContext,
  transaction?: Transaction
): Promise<VehicleClass[]> {
  return (await getCatalog(context, transaction)).vehicleClasses;
}

/** The active classes that are priced in the area's currency. */
export async function listOfferedClasses(
  context: ServiceContext,
  area: Pick<ServiceArea, 'currency'>,
  transaction?: Transaction
): Promise<VehicleClass[]> {
  const vehicleClasses = await listVehicleClasses(context, transaction);
  return vehicleClasses.filter(
    ({ active, currency }) => active && currency === area.currency
  );
}
