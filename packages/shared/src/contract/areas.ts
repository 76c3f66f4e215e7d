// Service areas and their map tiles.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { coordinateSchema } from './places.ts';
import {
  createListSchema,
  createQueryNumberSchema,
  currencySchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';

const ringsSchema = z.array(z.array(z.array(z.number())));

const areaPolygonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(ringsSchema),
  }),
]);
export type AreaPolygon = z.infer<typeof areaPolygonSchema>;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

const utcOffsetSchema = z.object({
  from: instantSchema,
  minutes: z.number().int(),
});
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

const areaSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    polygon: areaPolygonSchema,
    active: z.boolean(),
    country: z.string(),
    center: coordinateSchema.describe(
      'A central point on a road inside the polygon'
    ),
    timeZone: z.string(),
    utcOffsets: z
      .array(utcOffsetSchema)
      .describe('Covers the next 8 days, oldest first'),
    currency: currencySchema,
    distanceUnit: distanceUnitSchema,
    emergencyNumber: z.string(),
    tilePathTemplate: z
      .string()
      .describe('Path of the vector tiles, with {z}, {x} and {y}'),
  })
  .meta({ id: 'Area' });
export type Area = z.infer<typeof areaSchema>;

const tileIndexSchema = createQueryNumberSchema(
  z
    .number()
    .int()
    .min(0)
    .max(2 ** 22)
);

export const areaEndpoints = {
  listAreas: {
    method: 'get',
    path: '/areas',
    access: 'rider',
    summary: 'List the active service areas',
    status: 200,
    response: createListSchema(areaSchema),
  },
  getMapTile: {
    method: 'get',
    path: '/tiles/:datasetId/:z/:x/:y.mvt',
    access: 'public',
    summary: 'Get one vector map tile, or 204 where there is nothing to draw',
    params: z.object({
      datasetId: uuidSchema,
      z: tileIndexSchema,
      x: tileIndexSchema,
      y: tileIndexSchema,
    }),
    headers: z.object({ 'accept-encoding': z.string().optional() }),
    status: 200,
    contentType: 'application/vnd.mapbox-vector-tile',
  },
  listOpsAreas: {
    method: 'get',
    path: '/ops/areas',
    access: 'ops',
    summary: 'List all service areas, closed ones included',
    status: 200,
    response: createListSchema(areaSchema),
  },
  updateOpsArea: {
    method: 'patch',
    path: '/ops/areas/:id',
    access: 'ops',
    summary: 'Close or reopen a service area',
    params: idParamsSchema,
    body: z.object({ active: z.boolean() }),
    status: 200,
    response: areaSchema,
  },
} as const satisfies EndpointTable;
