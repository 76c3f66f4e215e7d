// Loads a city's streets, places and addresses into memory. A dataset never changes, so each is loaded once.
import type { Database } from '../../db/database.ts';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { listAreas } from '../areas/catalog.ts';
import { computeBounds, type Bounds } from '../cities/bounds.ts';
import type { ServiceContext } from '../context.ts';
import { loadAddressTable, type AddressTable } from './addressTable.ts';
import { LocalityIndex } from './localityIndex.ts';
import { NameIndexBuilder, type NameIndex } from './matching/nameIndex.ts';
import { decodeLines, type SearchEntry } from './searchEntry.ts';
import { SpatialIndex } from './spatialIndex.ts';
import { listFillerWords } from './text/fillerWords.ts';
import { Lexicon } from './text/lexicon.ts';

export interface CityIndex {
  area: Omit<ServiceArea, 'active'>;
  lexicon: Lexicon;
  names: NameIndex;
  addresses: AddressTable;
  shapes: SpatialIndex<SearchEntry>;
  localities: LocalityIndex;
}

/** Other requests are served between pages. */
const PAGE_SIZE = 1000;

const indexCachesByDatabase = new WeakMap<
  Database,
  Map<string, Promise<CityIndex>>
>();

async function* readEntryPages(db: Database, datasetId: string) {
  for (let firstId = 0; ; firstId += PAGE_SIZE) {
    const page = await db.selectRows<SearchEntry>(
      `SELECT id, category, label, alternative_names AS "alternativeNames",
         address, localities, importance, lat, lon, polylines, crossings
       FROM search_entries
       WHERE dataset_id = $1 AND id >= $2 AND id < $3
       ORDER BY id`,
      [datasetId, firstId, firstId + PAGE_SIZE]
    );
    yield page;
    if (page.length < PAGE_SIZE) return;
  }
}

async function loadCityIndex(
  db: Database,
  area: ServiceArea
): Promise<CityIndex> {
  const [regions] = await db.selectRows<{ names: string[] }>(
    'SELECT names FROM search_regions WHERE dataset_id = $1',
    [area.datasetId]
  );
  const lexicon = new Lexicon(area.languages);
  const builder = new NameIndexBuilder(
    lexicon,
    listFillerWords(lexicon, area, regions?.names ?? [])
  );
  const entries: SearchEntry[] = [];
  const entryBounds: Bounds[] = [];
  for await (const page of readEntryPages(db, area.datasetId)) {
    for (const entry of page) {
      builder.addEntry(entry);
      entries.push(entry);
      entryBounds.push(computeBounds(decodeLines(entry).flat()));
    }
  }
  const names = await builder.buildIndex();
  return {
    area,
    lexicon,
    names,
    addresses: await loadAddressTable(
      db,
      area.datasetId,
      names.streetIds.size()
    ),
    shapes: new SpatialIndex(entries, ({ id }) => entryBounds[id] as Bounds),
    localities: new LocalityIndex(entries, area.name),
  };
}

/** Returns the indexes of the areas that satisfy `predicate`, and frees replaced ones. */
export async function loadCityIndexes(
  context: ServiceContext,
  predicate: (area: ServiceArea) => boolean
): Promise<CityIndex[]> {
  const { db } = context;
  const areas = await listAreas(context);
  const cache =
    indexCachesByDatabase.get(db) ?? new Map<string, Promise<CityIndex>>();
  indexCachesByDatabase.set(db, cache);
  for (const datasetId of cache.keys()) {
    if (!areas.some(area => area.datasetId === datasetId))
      cache.delete(datasetId);
  }

  return Promise.all(
    areas.filter(predicate).map(area => {
      const index =
        cache.get(area.datasetId) ??
        loadCityIndex(db, area).catch((error: unknown) => {
          cache.delete(area.datasetId);
          throw error;
        });
      cache.set(area.datasetId, index);
      return index;
    })
  );
}

export function loadActiveCityIndexes(
  context: ServiceContext
): Promise<CityIndex[]> {
  return loadCityIndexes(context, area => area.active);
}
