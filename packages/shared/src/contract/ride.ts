// The ride entity as its rider sees it.
import { z } from 'zod';
import { distanceUnitSchema } from './areas.ts';
import { ridePaymentStateSchema } from './payments.ts';
import { placeSchema, routeSchema } from './places.ts';
import {
  centsSchema,
  createTextSchema,
  currencySchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';
import { fareLineSchema } from './quotes.ts';
import { driverLocationSchema } from './tracking.ts';
import { bodyStyleSchema } from './vehicles.ts';

export const rideStatusSchema = z.enum([
  'requested',
  'scheduled',
  'matching',
  'driver_assigned',
  'arrived',
  'in_trip',
  'completed',
  'cancelled',
  'no_driver',
]);
export type RideStatus = z.infer<typeof rideStatusSchema>;

export const driverSchema = z
  .object({
    id: uuidSchema,
    firstName: createTextSchema(1, 100),
    rating: z.number().min(0).max(5),
    vehicleModel: createTextSchema(1, 100),
    plate: createTextSchema(1, 40),
    photoUrl: createTextSchema(0, 2000).nullable().default(null),
  })
  .meta({ id: 'Driver' });
export type Driver = z.infer<typeof driverSchema>;

export const ratingSchema = z.object({
  rideId: uuidSchema,
  stars: z.number().int().min(1).max(5),
  comment: z.string().nullable(),
});
export type Rating = z.infer<typeof ratingSchema>;

const cancellationCauseSchema = z.enum([
  'rider',
  'operator',
  'no_show',
  'payment_failed',
  'area_closed',
  'account_blocked',
  'driver_silent',
]);
export type CancellationCause = z.infer<typeof cancellationCauseSchema>;

export const rideSchema = z
  .object({
    id: uuidSchema,
    version: z
      .number()
      .int()
      .describe('Increases with every change. Clients discard a lower one.'),
    userId: uuidSchema,
    areaId: uuidSchema,
    status: rideStatusSchema,
    vehicleClassId: z.string(),
    vehicleClassName: z.string(),
    bodyStyle: bodyStyleSchema,

    pickup: placeSchema,
    stops: z.array(placeSchema),
    destination: placeSchema,
    ...routeSchema.shape,
    stopsReachedAt: z
      .array(instantSchema)
      .describe('One entry for each stop already reached'),

    utcOffsetMin: z
      .number()
      .int()
      .describe('Offset of the pickup’s zone at the pickup time'),
    distanceUnit: distanceUnitSchema,
    emergencyNumber: z.string(),

    createdAt: instantSchema,
    scheduledFor: instantSchema.nullable(),
    editableUntil: instantSchema.nullable(),
    matchingDeadlineAt: instantSchema.nullable(),
    assignedAt: instantSchema.nullable(),
    arrivedAt: instantSchema.nullable(),
    freeWaitUntil: instantSchema.nullable(),
    startedAt: instantSchema.nullable(),
    endedAt: instantSchema.nullable(),
    lateNoticeAt: instantSchema.nullable(),

    driverId: uuidSchema.nullable(),
    driver: driverSchema.nullable(),
    driverDropCount: z
      .number()
      .int()
      .describe('How many drivers have dropped this ride'),
    location: driverLocationSchema.nullable(),

    currency: currencySchema,
    quotedFareCents: centsSchema.describe('The fare last agreed'),
    finalFareCents: centsSchema
      .nullable()
      .describe('For a cancelled ride, its fee'),
    fareLines: z.array(fareLineSchema),
    paymentMethodId: uuidSchema.nullable(),
    ...ridePaymentStateSchema.shape,

    cancellation: z
      .object({ feeCents: centsSchema, freeUntil: instantSchema.nullable() })
      .nullable()
      .describe('null when the ride can no longer be cancelled'),
    cancelReason: z.string().nullable(),
    cancellationCause: cancellationCauseSchema.nullable(),
    shareToken: z.string().nullable(),
    rating: ratingSchema.nullable(),

    pin: z.string().nullable(),
    pickupNote: z.string().nullable(),
    flightNumber: z.string().nullable(),
    memo: z.string().nullable(),
    rangeKm: z.number().nullable(),
    co2AvoidedG: z
      .number()
      .int()
      .nullable()
      .describe('An estimate, once the ride is completed'),
  })
  .meta({ id: 'Ride' });
export type Ride = z.infer<typeof rideSchema>;
