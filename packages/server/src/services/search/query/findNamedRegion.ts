// Finds the town, neighborhood or postcode with which a query narrows its subject.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { findMinimum } from '../../collections.ts';
import type { CitySearch } from './citySearch.ts';

const MAX_NAME_WORD_COUNT = 3;
/** A street and its number take this many words before a region can follow. */
const MIN_ADDRESS_WORD_COUNT = 2;

function listPhrases(words: string[]): string[] {
  return words.flatMap((_word, start) =>
    words
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .map((_lastWord, offset) =>
        words.slice(start, start + offset + 1).join('')
      )
  );
}

/** Returns the smallest one, other than the whole city, which may be tagged as "Leeds, UK". */
export function findNamedRegion({
  city: { area, lexicon, regions },
  subject,
  qualifiers,
}: CitySearch): { name: string; positions: Coordinate[] } | undefined {
  const cityName = lexicon.tokenize(area.name).join('');
  const addressEnding = /\d/.test(subject)
    ? lexicon.tokenize(subject).slice(MIN_ADDRESS_WORD_COUNT)
    : [];
  const namedRegions = [
    addressEnding,
    ...qualifiers.map(text => lexicon.tokenize(text)),
  ]
    .flatMap(listPhrases)
    .flatMap(name => {
      const positions = regions.get(name);
      return positions && !name.startsWith(cityName) ? { name, positions } : [];
    });
  return findMinimum(namedRegions, ({ positions }) => positions.length);
}
