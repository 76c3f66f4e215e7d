// Place search and reverse geocoding.
import { placeEndpoints } from '@evenfare/shared/contract/places';
import { reverseGeocode } from '../services/search/reverseGeocode.ts';
import { searchPlaces } from '../services/search/searchPlaces.ts';
import { defineCityDataRoute } from './defineRoute.ts';

export const placeRoutes = [
  defineCityDataRoute(
    placeEndpoints.searchPlaces,
    async (context, { query }) => {
      const { q, lat, lon } = query;
      const position =
        lat === undefined || lon === undefined ? null : { lat, lon };
      return { items: await searchPlaces(context, q, position) };
    }
  ),

  defineCityDataRoute(placeEndpoints.reverseGeocode, (context, { query }) =>
    reverseGeocode(context, query)
  ),
];
