// Holds the index of each area. A dataset never changes, so each is loaded once.
import pTimeout from 'p-timeout';
import type { Database } from '../../db/database.ts';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { listAreas } from '../areas/catalog.ts';
import type { ServiceContext } from '../context.ts';
import { loadCityIndex, type CityIndex } from './cityIndex.ts';

interface CacheEntry {
  datasetId: string | null;
  index?: Promise<CityIndex>;
}

/** After this, the area's previous index is used until the new one has loaded. */
const REPLACEMENT_TIMEOUT_MS = 1000;

const cachesByDatabase = new WeakMap<Database, Map<string, CacheEntry>>();

export function getCityIndex(
  db: Database,
  area: ServiceArea
): Promise<CityIndex> {
  const entriesByAreaId =
    cachesByDatabase.get(db) ?? new Map<string, CacheEntry>();
  cachesByDatabase.set(db, entriesByAreaId);
  const cachedEntry = entriesByAreaId.get(area.id);
  if (cachedEntry?.index && cachedEntry.datasetId === area.datasetId)
    return cachedEntry.index;

  const newIndex = loadCityIndex(db, area);
  const servedIndex = pTimeout(newIndex, {
    milliseconds: REPLACEMENT_TIMEOUT_MS,
    fallback: () => cachedEntry?.index ?? newIndex,
  });
  const entry: CacheEntry = { datasetId: area.datasetId, index: servedIndex };
  entriesByAreaId.set(area.id, entry);
  newIndex.then(
    () => {
      entry.index = newIndex;
    },
    () => {
      // The next call loads again, and can still fall back to the previous index.
      entry.datasetId = null;
      entry.index = cachedEntry?.index;
    }
  );
  return servedIndex;
}

export async function listActiveCityIndexes(
  context: ServiceContext
): Promise<CityIndex[]> {
  const areas = await listAreas(context);
  return Promise.all(
    areas
      .filter(area => area.active)
      .map(area => getCityIndex(context.db, area))
  );
}
