// Generates share tokens and resolves them to rides.
import { randomBytes } from 'node:crypto';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';

const TOKEN_BYTE_COUNT = 24;
const TOKEN_PATTERN = /^[\da-f]{48}$/;

/** Hexadecimal, because messaging apps cut a trailing "-" or "_" off a link. */
export function generateShareToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export async function findRideByShareToken(
  { db }: ServiceContext,
  shareToken: string
): Promise<RideAttributes | null> {
  return TOKEN_PATTERN.test(shareToken)
    ? db.Ride.findOne({ where: { shareToken }, raw: true })
    : null;
}
