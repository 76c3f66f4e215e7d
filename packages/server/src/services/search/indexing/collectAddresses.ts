// Reads the house numbers of a map.
import type { SearchAddress } from '../searchEntry.ts';
import { parseHouseNumbers } from '../text/houseNumber.ts';
import type { Street } from './collectStreets.ts';
import type { IndexingContext } from './indexingContext.ts';
import { iterateFeatures, type MapFeature } from './mapFeatures.ts';
import { cleanName } from './readNames.ts';
import type { StreetDirectory } from './streetDirectory.ts';

function resolveStreet(
  directory: StreetDirectory,
  { tags, center }: MapFeature
): Street | undefined {
  const name = cleanName(tags['addr:street'] ?? tags['addr:place']);
  if (!name) return directory.listNearbyStreets(center)[0];
  return (
    directory.findStreet(name, center) ??
    directory.addUnmappedStreet(name, center)
  );
}

/** An address can occur more than once, with the most reliable position first. */
export function collectAddresses({
  mapData,
  cityFile,
  streetDirectory,
  curbLocator,
}: IndexingContext): SearchAddress[] {
  const taggedAddresses: SearchAddress[] = [];
  const inferredAddresses: SearchAddress[] = [];
  for (const feature of iterateFeatures(
    mapData,
    tags => 'addr:housenumber' in tags
  )) {
    const street = resolveStreet(streetDirectory, feature);
    if (!street) continue;
    const { tags, center } = feature;
    const { lat, lon } = curbLocator.findReachablePoint(center, street.label);
    const addresses =
      'addr:street' in tags ? taggedAddresses : inferredAddresses;
    for (const { number, suffix } of parseHouseNumbers(
      tags['addr:housenumber'] ?? '',
      cityFile.country
    )) {
      addresses.push({ streetId: street.id, number, suffix, lat, lon });
    }
  }
  return taggedAddresses.concat(inferredAddresses);
}
