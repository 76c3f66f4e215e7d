// Presents rides to operations: with the rider's contact, without their secrets.
import assert from 'node:assert/strict';
import type { OpsRide } from '@evenfare/shared/contract/opsRides';
import type { ServiceContext } from '../services/context.ts';
import {
  findOpsRidesByIds,
  type ListedRide,
} from '../services/rides/findRides.ts';
import { presentRides } from './rides.ts';

export async function presentOpsRides(
  context: ServiceContext,
  rides: ListedRide[]
): Promise<OpsRide[]> {
  const [riderViews, riders] = await Promise.all([
    presentRides(context, rides),
    context.db.selectRows<OpsRide['rider']>(
      'SELECT id, name, phone FROM users WHERE id = ANY($1)',
      [rides.map(ride => ride.userId)]
    ),
  ]);
  const riderById = new Map(riders.map(rider => [rider.id, rider]));

  return riderViews.map(({ shareToken, pin, memo, ...ride }) => {
    const rider = riderById.get(ride.userId);
    return {
      rider: {
        id: ride.userId,
        name: rider?.name ?? null,
        phone: rider?.phone ?? null,
      },
      pinRequired: pin !== null,
      ...ride,
    };
  });
}

export async function presentOpsRide(
  context: ServiceContext,
  ride: ListedRide
): Promise<OpsRide> {
  const [view] = await presentOpsRides(context, [ride]);
  assert(view);
  return view;
}

/** Unknown ids, and rides whose payment was never authorized, are left out. */
export async function presentOpsRidesByIds(
  context: ServiceContext,
  rideIds: string[]
): Promise<OpsRide[]> {
  return presentOpsRides(context, await findOpsRidesByIds(context, rideIds));
}
