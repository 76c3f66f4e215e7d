// Opens the demo town or CITY_FILE, and closes the city of the previous run.
// An unchanged city is left alone, so a restart keeps what operations changed.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { acquireAdvisoryLock } from '../../src/db/advisoryLock.ts';
import type { ServiceArea } from '../../src/db/models/cities/serviceArea.ts';
import { updateCatalog } from '../../src/services/areas/catalog.ts';
import { readCityFile } from '../../src/services/cities/cityFile.ts';
import {
  DATASET_FORMAT_VERSION,
  getDatasetPaths,
} from '../../src/services/cities/datasetFiles.ts';
import { importCity } from '../../src/services/cities/importCity.ts';
import type { StorageContext } from '../../src/services/context.ts';
import { writeDemoTown } from '../demoTown/writeDemoTown.ts';
import { createFakeTables } from '../fakes/fakeStore.ts';
import { listDemoVehicleClasses } from './demoVehicleClasses.ts';

interface SeedRecord {
  area_id: string;
  fingerprint: string;
}

async function computeFingerprint(cityFilePath: string): Promise<string> {
  const { mapPath, ...fields } = await readCityFile(cityFilePath);
  const hash = createHash('sha256').update(
    JSON.stringify([DATASET_FORMAT_VERSION, fields])
  );
  if (existsSync(mapPath)) {
    await pipeline(createReadStream(mapPath), hash);
  }
  return hash.digest('hex');
}

async function openCity(
  context: StorageContext,
  store: pg.Pool,
  cityFilePath: string
): Promise<ServiceArea> {
  const { db, settings } = context;
  await createFakeTables(
    store,
    'CREATE TABLE IF NOT EXISTS fakes.seeded_city (area_id uuid, fingerprint text)'
  );
  const [record] = (
    await store.query<SeedRecord>('SELECT * FROM fakes.seeded_city')
  ).rows;
  const previousArea = await db.ServiceArea.findByPk(record?.area_id, {
    raw: true,
  });
  const fingerprint = await computeFingerprint(cityFilePath);
  if (
    previousArea &&
    record?.fingerprint === fingerprint &&
    existsSync(
      getDatasetPaths(settings, previousArea.datasetId).routingArchivePath
    )
  ) {
    return previousArea;
  }

  console.log('Importing the city…');
  const { area } = await importCity(context, cityFilePath);
  await updateCatalog(db, async transaction => {
    if (previousArea) {
      await db.ServiceArea.update(
        { active: false },
        { where: { id: previousArea.id }, transaction }
      );
    }
    await db.ServiceArea.update(
      { active: true },
      { where: { id: area.id }, transaction }
    );
    await db.VehicleClass.bulkCreate(listDemoVehicleClasses(area.currency), {
      ignoreDuplicates: true,
      transaction,
    });
  });
  await store.query(
    'WITH cleared AS (DELETE FROM fakes.seeded_city) INSERT INTO fakes.seeded_city VALUES ($1, $2)',
    [area.id, fingerprint]
  );
  return area;
}

export function seedCity(
  context: StorageContext,
  store: pg.Pool,
  cityFilePath: string | undefined
): Promise<ServiceArea> {
  const { db, settings } = context;
  // The transaction only holds the lock, for servers that start concurrently.
  return db.sequelize.transaction(async transaction => {
    await acquireAdvisoryLock(db, 'seed-city', transaction);
    const demoTownDirectory = path.join(settings.dataDirectory, 'demo-town');
    return openCity(
      context,
      store,
      cityFilePath ?? (await writeDemoTown(demoTownDirectory))
    );
  });
}
