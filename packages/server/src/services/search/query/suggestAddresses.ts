// Reads the query as a house number on a street.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { selectAddressesByNumber } from '../addressTable.ts';
import { groupBy } from '../../collections.ts';
import { COSTS } from '../matching/costs.ts';
import { computeProminence, selectBest } from '../matching/ranking.ts';
import type { SearchAddress } from '../searchEntry.ts';
import { formatStreetAddress, type HouseNumber } from '../text/houseNumber.ts';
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
  streetAddresses: SearchAddress[],
  { houseNumber, mustBeMapped }: AddressReading
): AddressMatch[] {
  const sameNumber = streetAddresses.filter(
    ({ number }) => number === houseNumber.number
  );
  const exact = sameNumber.find(({ suffix }) => suffix === houseNumber.suffix);
  if (exact) return [{ houseNumber, point: exact, cost: 0 }];
  if (mustBeMapped) return [];
  const cost = COSTS.otherNumberSuffix;
  // "12" offers 12A and 12B, and an unmapped "12C" takes the position of one of them.
  const completions = sameNumber
    .filter(({ suffix }) => suffix.startsWith(houseNumber.suffix))
    .slice(0, MAX_OTHER_SUFFIX_COUNT);
  return completions.length > 0
    ? completions.map(address => ({
        houseNumber: address,
        point: address,
        cost,
      }))
    : sameNumber.slice(0, 1).map(point => ({ houseNumber, point, cost }));
}

async function suggestForReading(
  search: CitySearch,
  reading: AddressReading
): Promise<Suggestion[]> {
  const { db, city, origin } = search;
  const { houseNumber, streetTokens, mustBeMapped } = reading;
  const streetMatches = selectBest(
    matchPhrase(search, streetTokens, { isStreetsOnly: true }),
    CANDIDATE_STREET_COUNT
  );
  if (streetMatches.length === 0) return [];

  const estimatedStreetIds = mustBeMapped
    ? []
    : selectBest(streetMatches, RESULT_COUNT).map(({ entry }) => entry.id);
  const addresses = await selectAddressesByNumber(db, {
    datasetId: city.area.datasetId,
    number: houseNumber.number,
    streetIds: streetMatches.map(({ entry }) => entry.id),
    estimatedStreetIds,
  });
  const addressesByStreetId = groupBy(addresses, address => address.streetId);

  return streetMatches.flatMap(
    ({ entry: street, textScore, isGuess, completionCost }) => {
      const streetAddresses = addressesByStreetId.get(street.id) ?? [];
      const mappedMatches = matchMappedAddresses(streetAddresses, reading);
      const isEstimate =
        mappedMatches.length === 0 && estimatedStreetIds.includes(street.id);
      const matches = isEstimate
        ? [
            {
              houseNumber,
              ...estimateAddress(street, streetAddresses, houseNumber.number),
            },
          ]
        : mappedMatches;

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

export async function suggestAddresses(
  search: CitySearch
): Promise<Suggestion[]> {
  const suggestions = await Promise.all(
    listAddressReadings(search).map(reading =>
      suggestForReading(search, reading)
    )
  );
  return suggestions.flat();
}
