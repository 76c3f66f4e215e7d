// Builds a city's dataset beside the current one, then switches to it in one commit.
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { updateCatalog } from '../areas/catalog.ts';
import type { StorageContext } from '../context.ts';
import { buildRoutingArchive } from '../routing/buildRoutingArchive.ts';
import { getRouter } from '../routing/router.ts';
import { buildSearchIndex } from '../search/indexing/buildSearchIndex.ts';
import { buildMapTiles } from '../tiles/buildMapTiles.ts';
import { readCityFile } from './cityFile.ts';
import { DATASET_FORMAT_VERSION, getDatasetPaths } from './datasetFiles.ts';
import { deleteDataset } from './deleteDatasets.ts';
import { readMapData } from './osm/readMapData.ts';
import { saveArea } from './saveArea.ts';
import {
  findTrialRoute,
  listTrialTrips,
  type TrialRoute,
} from './trialRoute.ts';

export type ImportStep = 'extract' | 'routing' | 'mapTiles' | 'search';

interface ImportOptions {
  /** `fraction` is the completed part of `step`, from 0 to 1. */
  onProgress?: (step: ImportStep, fraction: number) => void;
}

export interface ImportResult {
  area: ServiceArea;
  isNewArea: boolean;
  /** Keyed by plural noun. */
  counts: Record<string, number>;
  trialRoute: TrialRoute;
}

/** Rejects bad input with a CityImportError, leaving the current city unchanged. */
export async function importCity(
  context: StorageContext,
  cityFilePath: string,
  { onProgress }: ImportOptions = {}
): Promise<ImportResult> {
  const { db, settings } = context;
  const cityFile = await readCityFile(cityFilePath);
  const { mapPath, drivingSide, ...areaFields } = cityFile;
  const mapData = await readMapData(mapPath, fraction =>
    onProgress?.('extract', fraction)
  );
  const trialTrips = listTrialTrips(cityFile.polygon, mapData);

  // Committed first, so that the cleanup job finds the files of a killed import.
  const { id: datasetId } = await db.CityDataset.create({
    formatVersion: DATASET_FORMAT_VERSION,
  });
  const paths = getDatasetPaths(settings, datasetId);
  try {
    return await updateCatalog(db, async transaction => {
      // Locks the row against the cleanup job.
      await db.CityDataset.update(
        { deleteAt: null },
        { where: { id: datasetId }, transaction }
      );

      onProgress?.('routing', 0);
      await buildRoutingArchive(mapData, drivingSide, paths.routingArchivePath);
      const trialRoute = await findTrialRoute(
        await getRouter(settings, datasetId),
        trialTrips
      );

      onProgress?.('mapTiles', 0);
      const tileCount = await buildMapTiles(mapData, paths.mapTileDirectory);

      onProgress?.('search', 0);
      const searchCounts = await buildSearchIndex(
        context,
        { datasetId, cityFile, mapData },
        transaction
      );

      const { lat, lon } = trialRoute.origin;
      return {
        ...(await saveArea(
          db,
          { ...areaFields, datasetId, center: { lat, lon } },
          transaction
        )),
        counts: { ...searchCounts, 'map tiles': tileCount },
        trialRoute,
      };
    });
  } catch (error) {
    // If this fails too, the cleanup job deletes the dataset later.
    await deleteDataset(context, datasetId).catch(() => undefined);
    throw error;
  }
}
