// Quotes: one route, priced for every vehicle class.
import { z } from 'zod';
import { distanceUnitSchema } from './areas.ts';
import type { EndpointTable } from './endpoint.ts';
import { routeSchema, tripSchema } from './places.ts';
import {
  centsSchema,
  currencySchema,
  instantSchema,
  uuidSchema,
} from './primitives.ts';

export const fareLineSchema = z.object({
  kind: z.enum([
    'base',
    'distance',
    'time',
    'minimum',
    'stops',
    'cancellation_fee',
  ]),
  amountCents: centsSchema,
});
export type FareLine = z.infer<typeof fareLineSchema>;

const quoteOptionSchema = z.object({
  vehicleClassId: z.string(),
  fareCents: centsSchema,
  fareLines: z.array(fareLineSchema),
  pickupEtaS: z
    .number()
    .int()
    .nullable()
    .describe('null when no free car of the class is nearby'),
});
export type QuoteOption = z.infer<typeof quoteOptionSchema>;

const quoteSchema = z
  .object({
    id: uuidSchema,
    expiresAt: instantSchema,
    areaId: uuidSchema,
    currency: currencySchema,
    distanceUnit: distanceUnitSchema,
    scheduledFor: instantSchema.nullable(),
    ...routeSchema.shape,
    options: z.array(quoteOptionSchema),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;

const quoteRequestSchema = tripSchema.extend({
  scheduledFor: instantSchema.nullish(),
  rideId: uuidSchema
    .nullish()
    .describe('The ride whose route this quote would change'),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const quoteEndpoints = {
  createQuote: {
    method: 'post',
    path: '/quotes',
    access: 'rider',
    summary: 'Price a trip. The quote is valid for 10 minutes.',
    body: quoteRequestSchema,
    status: 201,
    response: quoteSchema,
  },
} as const satisfies EndpointTable;
