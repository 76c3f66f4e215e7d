// Home, Work, starred and recent places.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { placeSchema } from './places.ts';
import { createListSchema, idParamsSchema, uuidSchema } from './primitives.ts';

const savedPlaceSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum(['home', 'work', 'starred']),
    place: placeSchema,
  })
  .meta({ id: 'SavedPlace' });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

const bookingSuggestionsSchema = z.object({
  recentPlaces: z.array(placeSchema),
  lastVehicleClassId: z.string().nullable(),
});
export type BookingSuggestions = z.infer<typeof bookingSuggestionsSchema>;

export const savedPlaceEndpoints = {
  listSavedPlaces: {
    method: 'get',
    path: '/saved-places',
    access: 'rider',
    summary: 'List Home, Work and starred places',
    status: 200,
    response: createListSchema(savedPlaceSchema),
  },
  savePlace: {
    method: 'post',
    path: '/saved-places',
    access: 'rider',
    summary: 'Star a place, or replace Home or Work',
    body: savedPlaceSchema.omit({ id: true }),
    status: 201,
    response: savedPlaceSchema,
  },
  deleteSavedPlace: {
    method: 'delete',
    path: '/saved-places/:id',
    access: 'rider',
    summary: 'Remove a saved place',
    params: idParamsSchema,
    status: 204,
  },
  getBookingSuggestions: {
    method: 'get',
    path: '/me/booking-suggestions',
    access: 'rider',
    summary: 'Get recent destinations and the last booked class',
    status: 200,
    response: bookingSuggestionsSchema,
  },
} as const satisfies EndpointTable;
