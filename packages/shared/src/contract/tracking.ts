// Driver positions, as operations report them and subscribers receive them.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { coordinateSchema, headingSchema } from './places.ts';
import { instantSchema, uuidSchema } from './primitives.ts';

const MAX_ETA_S = 7 * 24 * 3600;

export const driverLocationSchema = z.object({
  rideId: uuidSchema,
  ...coordinateSchema.shape,
  heading: headingSchema,
  etaS: z
    .number()
    .min(0)
    .max(MAX_ETA_S)
    .overwrite(Math.round)
    .describe(
      'To the pickup until the car arrives, then to the final drop-off'
    ),
  at: instantSchema,
});
export type DriverLocation = z.infer<typeof driverLocationSchema>;

const locationReportSchema = driverLocationSchema.extend({
  driverId: uuidSchema,
});
export type LocationReport = z.infer<typeof locationReportSchema>;

export const trackingEndpoints = {
  reportLocations: {
    method: 'post',
    path: '/ops/locations',
    access: 'ops',
    summary:
      'Report driver positions. Stale, future and other drivers’ positions are dropped.',
    body: z.object({ items: z.array(locationReportSchema).max(1000) }),
    status: 200,
    response: z.object({ acceptedCount: z.number().int() }),
  },
} as const satisfies EndpointTable;
