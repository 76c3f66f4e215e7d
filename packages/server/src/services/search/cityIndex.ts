// Loads a city's streets, places and addresses into memory.
import type { Database } from '../../db/database.ts';
import type { ServiceArea } from '../../db/models/cities/serviceArea.ts';
import { computeBounds, type Bounds } from '../cities/bounds.ts';
import { groupBy } from '../collections.ts';
import { loadAddressTable, type AddressTable } from './addressTable.ts';
import { LocalityIndex } from './localityIndex.ts';
import { NameIndexBuilder, type NameIndex } from './matching/nameIndex.ts';
import {
  decodeLines,
  type RegionPosition,
  type SearchEntry,
} from './searchEntry.ts';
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
  /** Towns, neighborhoods and postcodes, keyed by their words without spaces. */
  regions: Map<string, RegionPosition[]>;
}

/** Other requests are served between pages. */
const PAGE_SIZE = 1000;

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

export async function loadCityIndex(
  db: Database,
  area: ServiceArea
): Promise<CityIndex> {
  const [regions] = await db.selectRows<{
    names: string[];
    positions: RegionPosition[];
  }>('SELECT names, positions FROM search_regions WHERE dataset_id = $1', [
    area.datasetId,
  ]);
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
  const neighborhoods = entries.filter(
    ({ category }) => category === 'neighborhood'
  );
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
    regions: groupBy(
      [...(regions?.positions ?? []), ...neighborhoods],
      ({ label }) => lexicon.tokenize(label).join('')
    ),
  };
}
