// Deletes the datasets of replaced cities and of imports that did not finish.
import { rm } from 'node:fs/promises';
import { literal, Op } from 'sequelize';
import { openDatabase } from '../../db/database.ts';
import type { ServiceContext, StorageContext } from '../context.ts';
import { getDatasetPaths } from './datasetFiles.ts';

// An open map keeps requesting the tiles of the dataset that it loaded with.
const RETENTION_MS = 6 * 3600_000;

// A running import locks its dataset's row.
const UNUSED_DATASET_IDS_SQL = `(
  SELECT id FROM city_datasets
  WHERE id NOT IN (SELECT dataset_id FROM service_areas)
  FOR UPDATE SKIP LOCKED
)`;

/** Does nothing if an area uses the dataset. */
export async function deleteDataset(
  { db, settings }: StorageContext,
  datasetId: string
): Promise<void> {
  await db.sequelize.transaction(async transaction => {
    const dataset = await db.CityDataset.findByPk(datasetId, {
      lock: true,
      skipLocked: true,
      transaction,
    });
    const areaCount = await db.ServiceArea.count({
      where: { datasetId },
      transaction,
    });
    if (dataset && areaCount === 0) {
      const { directory } = getDatasetPaths(settings, datasetId);
      await rm(directory, { recursive: true, force: true });
      await dataset.destroy({ transaction });
    }
  });
}

export async function deleteExpiredDatasets({
  db,
  clock,
  settings,
}: ServiceContext): Promise<void> {
  const now = clock.now();
  await db.CityDataset.update(
    { deleteAt: new Date(now.getTime() + RETENTION_MS) },
    {
      where: {
        deleteAt: null,
        id: { [Op.in]: literal(UNUSED_DATASET_IDS_SQL) },
      },
    }
  );
  const expiredDatasets = await db.CityDataset.findAll({
    where: { deleteAt: { [Op.lte]: now } },
  });
  for (const { id } of expiredDatasets) {
    // Deleting a large city's search rows outlasts the server's query timeout.
    const untimedDb = openDatabase(settings.databaseUrl);
    try {
      await deleteDataset({ db: untimedDb, settings }, id);
    } finally {
      await untimedDb.sequelize.close();
    }
  }
}
