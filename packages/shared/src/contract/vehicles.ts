// Vehicle classes, their rates, and the positions of free cars.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  coordinateQuerySchema,
  coordinateSchema,
  headingSchema,
} from './places.ts';
import {
  centsSchema,
  clientIdSchema,
  createListSchema,
  createTextSchema,
  currencySchema,
} from './primitives.ts';

export const bodyStyleSchema = z.enum(['sedan', 'fastback', 'suv', 'van']);
export type BodyStyle = z.infer<typeof bodyStyleSchema>;

const ratesSchema = z.object({
  baseFare: centsSchema,
  perKm: centsSchema,
  perMin: centsSchema,
  minFare: centsSchema,
  stopFee: centsSchema,
});
export type Rates = z.infer<typeof ratesSchema>;

const vehicleClassSchema = z
  .object({
    id: clientIdSchema,
    displayName: createTextSchema(1, 60),
    seats: z.number().int().min(1).max(20),
    ...ratesSchema.shape,
    currency: currencySchema,
    active: z.boolean(),
    bodyStyle: bodyStyleSchema,
    luggageCount: z
      .number()
      .int()
      .min(0)
      .max(20)
      .nullable()

      .describe('Large suitcases that fit'),
  })
  .meta({ id: 'VehicleClass' });
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

const vehicleClassUpdateSchema = vehicleClassSchema
  .omit({ id: true })
  .partial({ currency: true, bodyStyle: true, luggageCount: true });
export type VehicleClassUpdate = z.infer<typeof vehicleClassUpdateSchema>;

const nearbyVehicleSchema = z.object({
  id: clientIdSchema,
  vehicleClassId: clientIdSchema,
  ...coordinateSchema.shape,
  heading: headingSchema,
});
export type NearbyVehicle = z.infer<typeof nearbyVehicleSchema>;

const vehicleReportSchema = nearbyVehicleSchema.extend({
  available: z.boolean(),
});
export type VehicleReport = z.infer<typeof vehicleReportSchema>;

export const vehicleEndpoints = {
  listVehicleClasses: {
    method: 'get',
    path: '/vehicle-classes',
    access: 'rider',
    summary: 'List the active vehicle classes',
    status: 200,
    response: createListSchema(vehicleClassSchema),
  },
  listNearbyVehicles: {
    method: 'get',
    path: '/vehicles/nearby',
    access: 'rider',
    summary: 'List free cars near a coordinate',
    query: coordinateQuerySchema,
    status: 200,
    response: createListSchema(nearbyVehicleSchema),
  },
  reportVehicles: {
    method: 'put',
    path: '/ops/vehicles',
    access: 'ops',
    summary: 'Report the positions and availability of cars',
    body: z.object({ items: z.array(vehicleReportSchema).max(5000) }),
    status: 204,
  },
  saveVehicleClass: {
    method: 'put',
    path: '/ops/vehicle-classes/:id',
    access: 'ops',
    summary:
      'Create, reprice or retire a vehicle class. An omitted field keeps its value.',
    params: z.object({ id: clientIdSchema }),
    body: vehicleClassUpdateSchema,
    status: 200,
    response: vehicleClassSchema,
  },
} as const satisfies EndpointTable;
