// What a rider can do with a ride.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import {
  centsSchema,
  clientIdSchema,
  createListSchema,
  createOptionalQuerySchema,
  createTextSchema,
  cursorSchema,
  idParamsSchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';
import { ratingSchema, rideSchema } from './ride.ts';

export const MAX_RATING_COMMENT_LENGTH = 500;
export const MAX_PICKUP_NOTE_LENGTH = 200;
export const MAX_MEMO_LENGTH = 200;

const flightNumberSchema = z
  .string()
  .max(20)
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    /^[A-Z\d]{2}[A-Z]?\d{1,4}[A-Z]?$/,
    'Enter a flight number like BA 117'
  );

const bookingRequestSchema = z.object({
  quoteId: uuidSchema,
  vehicleClassId: clientIdSchema,
  paymentMethodId: uuidSchema.nullish(),
  pickupNote: createTextSchema(0, MAX_PICKUP_NOTE_LENGTH).nullish(),
  flightNumber: flightNumberSchema.nullish(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

const rideUpdateSchema = z
  .object({
    scheduledFor: instantSchema.nullable(),
    quoteId: uuidSchema.nullable(),
    memo: createTextSchema(0, MAX_MEMO_LENGTH).nullable(),
    pickupPin: z.literal(false).describe('Turns the PIN off for this ride'),
  })
  .partial();
export type RideUpdate = z.infer<typeof rideUpdateSchema>;

const cancellationRequestSchema = z.object({
  maxFeeCents: centsSchema.nullish(),
  reason: createTextSchema(0, 500).nullish(),
});
export type CancellationRequest = z.infer<typeof cancellationRequestSchema>;

export const rideEndpoints = {
  bookRide: {
    method: 'post',
    path: '/rides',
    access: 'rider',
    summary: 'Book a quote. A replay of the key returns the same ride.',
    headers: z.object({ 'idempotency-key': clientIdSchema }),
    body: bookingRequestSchema,
    status: 201,
    response: rideSchema,
  },
  listRides: {
    method: 'get',
    path: '/rides',
    access: 'rider',
    summary: 'List rides, newest first',
    query: z.object({
      scope: createOptionalQuerySchema(z.enum(['open', 'past'])),
      order: createOptionalQuerySchema(z.enum(['booking', 'trip'])).describe(
        'Sorts by the time of booking (the default) or of the trip'
      ),
      cursor: cursorSchema,
    }),
    status: 200,
    response: createListSchema(rideSchema),
  },
  getRide: {
    method: 'get',
    path: '/rides/:id',
    access: 'rider',
    summary: 'Get a ride',
    params: idParamsSchema,
    status: 200,
    response: rideSchema,
  },
  updateRide: {
    method: 'patch',
    path: '/rides/:id',
    access: 'rider',
    summary: 'Change the time, route or memo, or turn the PIN off',
    params: idParamsSchema,
    body: rideUpdateSchema,
    status: 200,
    response: rideSchema,
  },
  cancelRide: {
    method: 'post',
    path: '/rides/:id/cancel',
    access: 'rider',
    summary: 'Cancel a ride for at most maxFeeCents',
    params: idParamsSchema,
    body: cancellationRequestSchema,
    status: 200,
    response: rideSchema,
  },
  rateRide: {
    method: 'post',
    path: '/rides/:id/rating',
    access: 'rider',
    summary: 'Rate a completed ride, once',
    params: idParamsSchema,
    body: z.object({
      stars: ratingSchema.shape.stars,
      comment: createTextSchema(0, MAX_RATING_COMMENT_LENGTH).nullish(),
    }),
    status: 201,
    response: ratingSchema,
  },
  getCalendarEvent: {
    method: 'get',
    path: '/rides/:id/calendar.ics',
    access: 'rider',
    summary: 'Download a scheduled ride as a calendar event with an alarm',
    params: idParamsSchema,
    status: 200,
    contentType: 'text/calendar',
  },
  getEmissionsSummary: {
    method: 'get',
    path: '/me/emissions',
    access: 'rider',
    summary: 'Get the estimated CO₂ avoided over all trips, and its factors',
    status: 200,
    response: z.object({
      co2AvoidedG: z.number().int(),
      tripCount: z.number().int(),
      distanceM: z.number().int(),
      petrolGPerKm: z.number(),
      vehicleKwhPerKm: z.number(),
      gridGPerKwh: z.number(),
    }),
  },
} as const satisfies EndpointTable;
