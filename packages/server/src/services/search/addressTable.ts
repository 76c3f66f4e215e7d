// A city's house numbers in memory. They are held as columns, because a million
// objects would take several times the space.
import type { Database } from '../../db/database.ts';
import { findLowerBound } from '../collections.ts';
import type { SearchAddress } from './searchEntry.ts';

/** Parallel arrays, sorted by number and then suffix. */
interface StreetAddresses {
  streetId: number;
  numbers: number[];
  suffixes: string[];
  lats: number[];
  lons: number[];
}

/** Keyed by street id. A street with no mapped number is absent. */
export type AddressTable = Map<number, StreetAddresses>;

/** Other requests are served between pages. */
const STREETS_PER_PAGE = 200;

export async function loadAddressTable(
  db: Database,
  datasetId: string,
  streetCount: number
): Promise<AddressTable> {
  const table: AddressTable = new Map();
  for (let firstId = 0; firstId < streetCount; firstId += STREETS_PER_PAGE) {
    const page = await db.selectRows<StreetAddresses>(
      `SELECT street_id AS "streetId",
         json_agg(number ORDER BY number, suffix) AS numbers,
         json_agg(suffix ORDER BY number, suffix) AS suffixes,
         json_agg(lat ORDER BY number, suffix) AS lats,
         json_agg(lon ORDER BY number, suffix) AS lons
       FROM search_addresses
       WHERE dataset_id = $1 AND street_id >= $2 AND street_id < $3
       GROUP BY street_id`,
      [datasetId, firstId, firstId + STREETS_PER_PAGE]
    );
    for (const street of page) table.set(street.streetId, street);
  }
  return table;
}

function readAddress(street: StreetAddresses, index: number): SearchAddress {
  return {
    streetId: street.streetId,
    number: street.numbers[index] as number,
    suffix: street.suffixes[index] as string,
    lat: street.lats[index] as number,
    lon: street.lons[index] as number,
  };
}

/** The addresses that have `number`, with any suffix. */
export function findAddresses(
  table: AddressTable,
  streetId: number,
  number: number
): SearchAddress[] {
  const street = table.get(streetId);
  if (!street) return [];
  const addresses: SearchAddress[] = [];
  let index = findLowerBound(street.numbers, number);
  while (street.numbers[index] === number) {
    addresses.push(readAddress(street, index++));
  }
  return addresses;
}

/**
 * The two neighbors of an unmapped `number` and both ends of its street, in
 * ascending order, among the numbers whose remainder by 2 is `parity`.
 */
export function listSurroundingAddresses(
  table: AddressTable,
  streetId: number,
  number: number,
  parity: number
): SearchAddress[] {
  const street = table.get(streetId);
  if (!street) return [];
  const { numbers } = street;
  return [
    numbers.findIndex(other => other % 2 === parity),
    numbers.findLastIndex(other => other % 2 === parity && other < number),
    numbers.findIndex(other => other % 2 === parity && other > number),
    numbers.findLastIndex(other => other % 2 === parity),
  ]
    .filter(index => index !== -1)
    .map(index => readAddress(street, index));
}
