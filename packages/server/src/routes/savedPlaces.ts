// Home, Work, starred and recent places.
import { savedPlaceEndpoints } from '@evenfare/shared/contract/savedPlaces';
import { presentSavedPlace } from '../presenters/savedPlaces.ts';
import { getBookingSuggestions } from '../services/savedPlaces/getBookingSuggestions.ts';
import {
  deleteSavedPlace,
  listSavedPlaces,
  savePlace,
} from '../services/savedPlaces/savedPlaces.ts';
import { defineRoute } from './defineRoute.ts';

export const savedPlaceRoutes = [
  defineRoute(
    savedPlaceEndpoints.listSavedPlaces,
    async (context, { userId }) => {
      const places = await listSavedPlaces(context, userId);
      return { items: places.map(presentSavedPlace) };
    }
  ),

  defineRoute(
    savedPlaceEndpoints.savePlace,
    async (context, { userId, body }) =>
      presentSavedPlace(await savePlace(context, userId, body))
  ),

  defineRoute(
    savedPlaceEndpoints.deleteSavedPlace,
    (context, { userId, params }) =>
      deleteSavedPlace(context, userId, params.id)
  ),

  defineRoute(
    savedPlaceEndpoints.getBookingSuggestions,
    (context, { userId }) => getBookingSuggestions(context, userId)
  ),
];
