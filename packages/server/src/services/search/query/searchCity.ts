// Tries every way to read a query in one city.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { findNearest } from '../geometry.ts';
import { COSTS } from '../matching/costs.ts';
import { createTerm } from '../matching/terms.ts';
import type { CitySearch, Suggestion } from './citySearch.ts';
import { findNamedRegion } from './findNamedRegion.ts';
import { parseQuery, tokenizePhrase } from './parseQuery.ts';
import { suggestAddresses } from './suggestAddresses.ts';
import { suggestEntries } from './suggestEntries.ts';
import {
  suggestCommaIntersections,
  suggestIntersections,
} from './suggestIntersections.ts';
import { suggestNearLandmark } from './suggestNearLandmark.ts';
import { suggestPostcode } from './suggestPostcode.ts';

// Between these distances from a region's nearest position, a place passes out of it.
const INSIDE_REGION_M = 500;
const OUTSIDE_REGION_M = 2000;

/** Finds the address in "Unmapped Business, 855 Davie St". */
function suggestFromQualifiers(search: CitySearch): Suggestion[] {
  const query = parseQuery(search.qualifiers.join(), search.city.lexicon);
  const suggestions = suggestAddresses({ ...search, ...query });
  return suggestions.map(suggestion => ({
    ...suggestion,
    score: suggestion.score - COSTS.unusualReading,
    isGuess: true,
  }));
}

function suggestPlaces(search: CitySearch): Suggestion[] {
  const suggestions = [...suggestEntries(search), ...suggestAddresses(search)];
  if (search.allowsUnknownWord) return suggestions;
  // "oak main" is an intersection rather than Oak Pharmacy on Main Street.
  const allowsMissingConnector = suggestions.every(
    ({ isGuess, textScore }) => isGuess || textScore <= -COSTS.locationWord
  );
  const hasOnlyGuesses = suggestions.every(({ isGuess }) => isGuess);
  return [
    ...suggestions,
    ...(hasOnlyGuesses ? suggestNearLandmark(search) : []),
    ...suggestIntersections(search, { allowsMissingConnector }),
    ...suggestCommaIntersections(search),
    ...suggestFromQualifiers(search),
    ...suggestPostcode(search),
  ];
}

function computeRegionCost(positions: Coordinate[], point: Coordinate): number {
  const distanceM = computeDistanceM(
    point,
    findNearest(point, positions) ?? point
  );
  const fraction =
    (distanceM - INSIDE_REGION_M) / (OUTSIDE_REGION_M - INSIDE_REGION_M);
  return COSTS.outsideRegion * Math.min(1, Math.max(0, fraction));
}

/** Moves a city, postcode or country from the front to the end: "Leeds, Park Row". */
function moveLeadingFiller(search: CitySearch): CitySearch | null {
  const { lexicon, names } = search.city;
  if (search.qualifiers.length === 0) return null;
  const sections = [search.subject, ...search.qualifiers];
  const subjectIndex = sections.findIndex((section, index) =>
    tokenizePhrase(lexicon, section, 'required').some(token => {
      const mayBeUnfinished =
        token.mayBeUnfinished && index === sections.length - 1;
      return (
        createTerm(names.vocabulary, { ...token, mayBeUnfinished }).skipCost ===
        Infinity
      );
    })
  );
  if (subjectIndex <= 0) return null;
  const text = [
    ...sections.slice(subjectIndex),
    ...sections.slice(0, subjectIndex),
  ].join();
  return { ...search, ...parseQuery(text, lexicon) };
}

function suggestInRegion(search: CitySearch): Suggestion[] {
  const region = findNamedRegion(search);
  if (!region) return suggestPlaces(search);

  const origin = findNearest(search.origin, region.positions) ?? search.origin;
  return suggestPlaces({ ...search, origin }).map(suggestion => {
    const { label, point } = suggestion.place;
    // "12 West Richmond" names a street, wherever the town of Richmond is.
    const isNamesake = search.city.lexicon
      .tokenize(label)
      .join('')
      .includes(region.name);
    const cost = isNamesake ? 0 : computeRegionCost(region.positions, point);
    return { ...suggestion, score: suggestion.score - cost };
  });
}

export function searchCity(search: CitySearch): Suggestion[] {
  const suggestions = suggestInRegion(search);
  const reorderedSearch = moveLeadingFiller(search);
  if (!reorderedSearch) return suggestions;
  return [
    ...suggestInRegion(reorderedSearch),
    // The town itself may still be meant: "Rogerstone, Gwent".
    ...suggestions.map(suggestion => ({
      ...suggestion,
      score: suggestion.score - COSTS.fillerAsSubject,
    })),
  ];
}
