// Rides as the operations tool sees them, and the events that it sends.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { MAX_STOP_COUNT, placeSchema } from './places.ts';
import {
  clientIdSchema,
  createListSchema,
  createOptionalQuerySchema,
  createTextSchema,
  cursorSchema,
  idParamsSchema,
  uuidSchema,
} from './primitives.ts';
import { driverSchema, rideSchema, rideStatusSchema } from './ride.ts';

export const opsRideSchema = rideSchema
  .omit({ shareToken: true, pin: true, memo: true })
  .extend({
    rider: z.object({
      id: uuidSchema,
      name: z.string().nullable(),
      phone: z.string().nullable(),
    }),
    pinRequired: z.boolean(),
  })
  .meta({ id: 'OpsRide' });
export type OpsRide = z.infer<typeof opsRideSchema>;

const operatorEventSchema = z.object({ id: clientIdSchema });
const driverEventSchema = operatorEventSchema.extend({ driverId: uuidSchema });

const rideEventSchema = z.discriminatedUnion('type', [
  driverEventSchema.extend({
    type: z.literal('assigned'),
    driver: driverSchema,
    rangeKm: z.number().min(0).max(5000).nullish(),
  }),
  driverEventSchema.extend({ type: z.literal('unassigned') }),
  driverEventSchema.extend({ type: z.literal('arrived') }),
  driverEventSchema.extend({
    type: z.literal('started'),
    pin: createTextSchema(0, 20).nullish(),
  }),
  driverEventSchema.extend({
    type: z.literal('stop_reached'),
    index: z
      .number()
      .int()
      .min(0)
      .max(MAX_STOP_COUNT - 1)
      .nullish(),
  }),
  driverEventSchema.extend({
    type: z.literal('completed'),
    endPlace: placeSchema.nullish(),
  }),
  driverEventSchema.extend({ type: z.literal('no_show') }),
  operatorEventSchema.extend({ type: z.literal('late') }),
  operatorEventSchema.extend({
    type: z.literal('cancelled'),
    reason: createTextSchema(1, 500),
  }),
]);
export type RideEvent = z.infer<typeof rideEventSchema>;

export const opsRideEndpoints = {
  listOpsRides: {
    method: 'get',
    path: '/ops/rides',
    access: 'ops',
    summary: 'List rides, newest first',
    query: z.object({
      status: createOptionalQuerySchema(rideStatusSchema),
      cursor: cursorSchema,
    }),
    status: 200,
    response: createListSchema(opsRideSchema),
  },
  getOpsRide: {
    method: 'get',
    path: '/ops/rides/:id',
    access: 'ops',
    summary: 'Get a ride',
    params: idParamsSchema,
    status: 200,
    response: opsRideSchema,
  },
  sendRideEvent: {
    method: 'post',
    path: '/ops/rides/:id/events',
    access: 'ops',
    summary: 'Apply a driver or operator event, once for each id',
    params: idParamsSchema,
    body: rideEventSchema,
    status: 200,
    response: opsRideSchema,
  },
} as const satisfies EndpointTable;
