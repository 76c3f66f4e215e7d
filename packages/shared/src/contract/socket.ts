// The JSON frames of the WebSocket at /ws.
import { z } from 'zod';
import { userSchema } from './account.ts';
import { errorBodySchema } from './errors.ts';
import { noticeSchema } from './notices.ts';
import { opsRideSchema } from './opsRides.ts';
import { createTextSchema, uuidSchema } from './primitives.ts';
import { rideSchema } from './ride.ts';
import { sharedTripSchema } from './sharing.ts';
import { messageSchema, opsTicketSchema } from './support.ts';
import { driverLocationSchema } from './tracking.ts';

const credentialSchema = createTextSchema(1, 512);

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: credentialSchema }),
  z.object({ type: z.literal('subscribe'), rideId: uuidSchema }),
  z.object({ type: z.literal('unsubscribe'), rideId: uuidSchema }),
  z.object({ type: z.literal('follow'), token: credentialSchema }),
  z.object({ type: z.literal('ops'), key: credentialSchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('ride'),
    ride: z.union([rideSchema, opsRideSchema]),
  }),
  driverLocationSchema.extend({ type: z.literal('location') }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  z.object({ type: z.literal('message'), message: messageSchema }),
  z.object({ type: z.literal('account'), user: userSchema }),
  z.object({ type: z.literal('trip'), trip: sharedTripSchema }),
  z.object({ type: z.literal('ended') }),
  z.object({ type: z.literal('ticket'), ticket: opsTicketSchema }),
  z.object({ type: z.literal('error'), ...errorBodySchema.shape }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** The frames that a socket authenticated as a rider can receive. */
export type RiderFrame =
  | Exclude<ServerFrame, { type: 'ride' | 'trip' | 'ended' | 'ticket' }>
  | { type: 'ride'; ride: z.infer<typeof rideSchema> };
