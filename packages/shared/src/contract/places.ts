// Coordinates, places, trips, and the search and routing endpoints.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  createListSchema,
  createOptionalQuerySchema,
  createQueryNumberSchema,
  createTextSchema,
} from './primitives.ts';

export const MAX_STOP_COUNT = 2;
export const MAX_SEARCH_TEXT_LENGTH = 200;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinateSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Coordinate = z.infer<typeof coordinateSchema>;

export const coordinateQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

// Rounded, because a GPS bearing has a fraction and must not fail its batch.
export const headingSchema = z.number().min(0).max(360).overwrite(Math.round);

export const placeSchema = z
  .object({ label: createTextSchema(1, 300), ...coordinateSchema.shape })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

const placeResultSchema = z
  .object({
    ...placeSchema.shape,
    detail: z
      .string()
      .nullable()
      .describe('A second line that distinguishes results with equal labels'),
    kind: z.enum([
      'address',
      'street',
      'intersection',
      'neighborhood',
      'airport',
      'station',
      'hotel',
      'poi',
    ]),
  })
  .meta({ id: 'PlaceResult' });
export type PlaceResult = z.infer<typeof placeResultSchema>;

export const tripSchema = z.object({
  pickup: placeSchema,
  stops: z
    .array(placeSchema)
    .max(MAX_STOP_COUNT, `A ride can have up to ${MAX_STOP_COUNT} stops`)
    .nullish()
    .transform(stops => stops ?? []),
  destination: placeSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const routeSchema = z.object({
  distanceM: z.number().int(),
  durationS: z.number().int(),
  routePolyline: z.string(),
});
export type Route = z.infer<typeof routeSchema>;

export const placeEndpoints = {
  searchPlaces: {
    method: 'get',
    path: '/places/autocomplete',
    access: 'rider',
    summary: 'Search addresses and places, best first',
    query: z.object({
      q: createTextSchema(0, MAX_SEARCH_TEXT_LENGTH),
      lat: createOptionalQuerySchema(coordinateQuerySchema.shape.lat),
      lon: createOptionalQuerySchema(coordinateQuerySchema.shape.lon),
    }),
    status: 200,
    response: createListSchema(placeResultSchema),
  },
  reverseGeocode: {
    method: 'get',
    path: '/places/reverse',
    access: 'rider',
    summary: 'Name the place at a coordinate',
    query: coordinateQuerySchema,
    status: 200,
    response: placeResultSchema,
  },
  planRoute: {
    method: 'post',
    path: '/routes',
    access: 'rider',
    summary: 'Route a trip through its stops',
    body: tripSchema,
    status: 200,
    response: routeSchema,
  },
} as const satisfies EndpointTable;
