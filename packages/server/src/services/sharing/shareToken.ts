// Generates share tokens and resolves them to rides.
import { randomBytes } from 'node:crypto';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { batchIndependentCalls } from '../createBatcher.ts';

const MAX_BATCH_SIZE = 200;
const TOKEN_BYTE_COUNT = 24;
const TOKEN_PATTERN = /^[\da-f]{48}$/;

/** Hexadecimal, because messaging apps cut a trailing "-" or "_" off a link. */
export function generateShareToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

async function findSharedRides({ db }: ServiceContext, shareTokens: string[]) {
  const rides = await db.Ride.findAll({
    where: { shareToken: shareTokens },
    raw: true,
  });
  return new Map(rides.map(ride => [ride.shareToken, ride]));
}

// Batched, so that thousands of reconnecting followers cannot exhaust the pool.
const findSharedRidesInBatch = batchIndependentCalls(
  findSharedRides,
  MAX_BATCH_SIZE
);

export async function findRideByShareToken(
  context: ServiceContext,
  shareToken: string
): Promise<RideAttributes | null> {
  if (!TOKEN_PATTERN.test(shareToken)) {
    return null;
  }
  const ridesByToken = await findSharedRidesInBatch(context, [shareToken]);
  return ridesByToken.get(shareToken) ?? null;
}
