// Following a ride: share links, what a follower may see, and the car's approach.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';
import { coordinateSchema, routeSchema } from './places.ts';
import { idParamsSchema } from './primitives.ts';
import { rideStatusSchema } from './ride.ts';
import { driverLocationSchema } from './tracking.ts';
import { bodyStyleSchema } from './vehicles.ts';

export const sharedTripSchema = z
  .object({
    status: rideStatusSchema,
    scheduledFor: z.string().nullable(),
    startedAt: z.string().nullable(),
    utcOffsetMin: z.number().int(),
    routePolyline: z.string(),
    pickup: coordinateSchema,
    stops: z.array(coordinateSchema),
    destination: coordinateSchema,
    reachedStopCount: z.number().int(),
    driverDropCount: z.number().int(),
    driverFirstName: z.string().nullable(),
    vehicleModel: z.string().nullable(),
    bodyStyle: bodyStyleSchema,
    plate: z.string().nullable(),
    location: driverLocationSchema.omit({ rideId: true }).nullable(),
  })
  .meta({ id: 'SharedTrip' });
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const sharingEndpoints = {
  shareRide: {
    method: 'post',
    path: '/rides/:id/share',
    access: 'rider',
    summary: 'Get the ride’s share link, creating it on first use',
    params: idParamsSchema,
    status: 200,
    response: z.object({ url: z.string() }),
  },
  revokeShareLink: {
    method: 'delete',
    path: '/rides/:id/share',
    access: 'rider',
    summary: 'Revoke the share link',
    params: idParamsSchema,
    status: 204,
  },
  getApproachRoute: {
    method: 'get',
    path: '/rides/:id/approach',
    access: 'rider',
    summary: 'Route the assigned car from its latest position to the pickup',
    params: idParamsSchema,
    status: 200,
    response: routeSchema,
  },
  getFollowerPage: {
    method: 'get',
    path: '/t/:token',
    access: 'public',
    summary: 'Get the follower page',
    params: z.object({ token: z.string() }),
    status: 200,
    contentType: 'text/html',
  },
} as const satisfies EndpointTable;
