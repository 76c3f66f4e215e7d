// Reads the query as a house number on a street.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { findAddresses } from '../addressTable.ts';
import { COSTS } from '../matching/costs.ts';
import { computeProminence, selectBest } from '../matching/ranking.ts';
import type { SearchAddress } from '../searchEntry.ts';
import {
  formatStreetAddress,
  normalizeSuffix,
  type HouseNumber,
} from '../text/houseNumber.ts';
import {
  matchPhrase,
  RESULT_COUNT,
  type CitySearch,
  type Suggestion,
} from './citySearch.ts';
import { estimateAddress } from './estimateAddress.ts';
import {
  listAddressReadings,
  type AddressReading,
} from './listAddressReadings.ts';

interface AddressMatch {
  houseNumber: HouseNumber;
  point: Coordinate;
  cost: number;
}

/** How many of the best matching streets are checked for the number. */
const CANDIDATE_STREET_COUNT = 60;
const MAX_OTHER_SUFFIX_COUNT = 3;
const ESTIMATE_NOTE = 'Approximate location';

function matchMappedAddresses(
  sameNumber: SearchAddress[],
  { houseNumber, mustBeMapped }: AddressReading
): AddressMatch[] {
  const typedSuffix = normalizeSuffix(houseNumber.suffix);
  const exact = sameNumber.find(
    ({ suffix }) => normalizeSuffix(suffix) === typedSuffix
  );
  if (exact) return [{ houseNumber: exact, point: exact, cost: 0 }];
  if (mustBeMapped) return [];
  const cost = COSTS.otherNumberSuffix;
  // "12" offers 12A and 12B, and an unmapped "12C" takes the position of one of them.
  const completions = sameNumber
    .filter(({ suffix }) => normalizeSuffix(suffix).startsWith(typedSuffix))
    .slice(0, MAX_OTHER_SUFFIX_COUNT);
  return completions.length > 0
    ? completions.map(address => ({
        houseNumber: address,
        point: address,
        cost,
      }))
    : sameNumber.slice(0, 1).map(point => ({ houseNumber, point, cost }));
}

function suggestForReading(
  search: CitySearch,
  reading: AddressReading
): Suggestion[] {
  const { city, origin } = search;
  const { houseNumber, streetTokens, mustBeMapped } = reading;
  const { number } = houseNumber;
  const streetMatches = matchPhrase(search, streetTokens, {
    entryIds: city.names.streetIds,
    matchCount: CANDIDATE_STREET_COUNT,
  });
  const estimatedStreets = mustBeMapped
    ? []
    : selectBest(streetMatches, RESULT_COUNT).map(({ entry }) => entry);

  return streetMatches.flatMap(
    ({ entry: street, textScore, isGuess, completionCost }) => {
      const matches = matchMappedAddresses(
        findAddresses(city.addresses, street.id, number),
        reading
      );
      const isEstimate =
        matches.length === 0 && estimatedStreets.includes(street);
      if (isEstimate) {
        matches.push({
          houseNumber,
          ...estimateAddress(city.addresses, street, number),
        });
      }

      return matches.map(match => ({
        score:
          textScore -
          reading.cost -
          match.cost +
          computeProminence(
            street.importance,
            computeDistanceM(origin, match.point)
          ),
        textScore,
        isGuess: isGuess || isEstimate || reading.cost > 0,
        completionCost,
        place: {
          city,
          kind: 'address',
          label: formatStreetAddress(
            match.houseNumber,
            street.label,
            city.area.country
          ),
          point: match.point,
          note: isEstimate ? ESTIMATE_NOTE : null,
        },
      }));
    }
  );
}

export function suggestAddresses(search: CitySearch): Suggestion[] {
  return listAddressReadings(search).flatMap(reading =>
    suggestForReading(search, reading)
  );
}
