// The inputs and lookups that the steps of indexing share.
import type { CityFile } from '../../cities/cityFile.ts';
import type { MapData } from '../../cities/mapData.ts';
import { Lexicon } from '../text/lexicon.ts';
import { collectStreets } from './collectStreets.ts';
import { CurbLocator } from './curbLocator.ts';
import { StreetDirectory } from './streetDirectory.ts';

export function createIndexingContext(cityFile: CityFile, mapData: MapData) {
  const lexicon = new Lexicon(cityFile.languages);
  return {
    cityFile,
    mapData,
    lexicon,
    curbLocator: new CurbLocator(mapData),
    streetDirectory: new StreetDirectory(
      collectStreets(mapData.ways, lexicon),
      lexicon
    ),
  };
}

export type IndexingContext = ReturnType<typeof createIndexingContext>;
