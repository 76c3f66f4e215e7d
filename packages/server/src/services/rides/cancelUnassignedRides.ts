// Cancels the rides without a driver in a closed area or of a blocked account.
import { UNASSIGNED_STATUSES } from '@evenfare/shared/rules/rideTransitions';
import { literal, Op, type WhereAttributeHash } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { applyCancellation } from './applyCancellation.ts';
import { sweepRides } from './sweepRides.ts';

/** Call after the transaction that closes the area or blocks the account commits. */
export function cancelUnassignedRides(
  context: ServiceContext,
  scope: WhereAttributeHash<Pick<RideAttributes, 'areaId' | 'userId'>>,
  cause: 'area_closed' | 'account_blocked'
): Promise<void> {
  return sweepRides(
    context,
    { ...scope, status: UNASSIGNED_STATUSES, endedAt: null },
    (ride, transaction) =>
      applyCancellation(context, ride, { cause }, transaction)
  );
}

/**
 * Finds the rides that the direct call missed: after a crash, a booking that
 * raced it, or a driver who dropped a ride later.
 */
export async function sweepUnservableRides(
  context: ServiceContext
): Promise<void> {
  const closedAreaIds = literal(
    '(SELECT id FROM service_areas WHERE NOT active)'
  );
  const blockedUserIds = literal(
    `(SELECT id FROM users WHERE status = 'blocked')`
  );
  await cancelUnassignedRides(
    context,
    { areaId: { [Op.in]: closedAreaIds } },
    'area_closed'
  );
  await cancelUnassignedRides(
    context,
    { userId: { [Op.in]: blockedUserIds } },
    'account_blocked'
  );
}
