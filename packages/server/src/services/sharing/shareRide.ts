import assert from 'node:assert';
import { buildEndpointPath } from '@evenfare/shared/contract/endpoint';
import { ApiError } from '@evenfare/shared/contract/errors';
import { sharingEndpoints } from '@evenfare/shared/contract/sharing';
import { isFinishedStatus } from '@evenfare/shared/rules/rideTransitions';
import type { ServiceContext } from '../context.ts';
import { changeOwnRide } from '../rides/changeOwnRide.ts';
import type { OwnRideKey } from '../rides/findRides.ts';
import { saveRideChange } from '../rides/saveRideChange.ts';
import { generateShareToken } from './shareToken.ts';

/** Returns the URL of the ride's share link, creating the link on first use. */
export async function shareRide(
  context: ServiceContext,
  key: OwnRideKey
): Promise<string> {
  const { shareToken: token } = await changeOwnRide(
    context,
    key,
    async (ride, transaction) => {
      if (isFinishedStatus(ride.status)) {
        throw new ApiError(
          'invalid_state',
          'This trip has ended, so it can’t be shared.'
        );
      }
      if (ride.shareToken === null) {
        const shareToken = generateShareToken();
        await saveRideChange(context, ride, { shareToken }, transaction);
      }
    }
  );
  assert(token);
  const path = buildEndpointPath(sharingEndpoints.getFollowerPage, { token });
  return context.settings.publicUrl + path;
}
