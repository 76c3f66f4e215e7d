// Fills the search tables for a newly imported dataset.
import type { Transaction } from 'sequelize';
import type { CityFile } from '../../cities/cityFile.ts';
import type { MapData } from '../../cities/mapData.ts';
import type { StorageContext } from '../../context.ts';
import { buildEntries } from './buildEntries.ts';
import { collectAddresses } from './collectAddresses.ts';
import {
  collectRegionNames,
  collectRegionPositions,
} from './collectRegions.ts';
import { createIndexingContext } from './indexingContext.ts';

const INSERT_BATCH_SIZE = 5000;

const INSERT_ENTRIES_SQL = `
  INSERT INTO search_entries (
    dataset_id, id, category, label, alternative_names, address, localities,
    importance, lat, lon, polylines, crossings
  )
  SELECT $1, * FROM json_to_recordset($2) AS entry (
    id integer, category text, label text, "alternativeNames" text[],
    address text, localities text[], importance real, lat float8, lon float8,
    polylines text[], crossings jsonb
  )`;

const INSERT_ADDRESSES_SQL = `
  INSERT INTO search_addresses (dataset_id, street_id, number, suffix, lat, lon)
  SELECT $1, * FROM json_to_recordset($2) AS address (
    "streetId" integer, number integer, suffix text, lat float8, lon float8
  )
  ON CONFLICT DO NOTHING`;

interface SearchIndexInput {
  datasetId: string;
  cityFile: CityFile;
  mapData: MapData;
}

export async function buildSearchIndex(
  { db }: Pick<StorageContext, 'db'>,
  { datasetId, cityFile, mapData }: SearchIndexInput,
  transaction: Transaction
): Promise<Record<string, number>> {
  async function insertRows(sql: string, rows: object[]): Promise<void> {
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      const batch = JSON.stringify(
        rows.slice(start, start + INSERT_BATCH_SIZE)
      );
      await db.selectRows(sql, [datasetId, batch], transaction);
    }
  }

  const context = createIndexingContext(cityFile, mapData);
  // Addresses come first, because they add the streets that have no way.
  const addresses = collectAddresses(context);
  const entries = buildEntries(context);

  await insertRows(INSERT_ENTRIES_SQL, entries);
  await insertRows(INSERT_ADDRESSES_SQL, addresses);
  await db.selectRows(
    'INSERT INTO search_regions (dataset_id, names, positions) VALUES ($1, $2, $3)',
    [
      datasetId,
      collectRegionNames(mapData),
      JSON.stringify(collectRegionPositions(context)),
    ],
    transaction
  );
  // Without statistics on the new dataset, the planner scans all its addresses.
  await db.selectRows(
    'ANALYZE search_entries, search_addresses',
    [],
    transaction
  );

  const streetCount = context.streetDirectory.streets.length;
  return {
    streets: streetCount,
    addresses: addresses.length,
    places: entries.length - streetCount,
  };
}
