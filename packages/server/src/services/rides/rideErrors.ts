import { ApiError } from '@evenfare/shared/contract/errors';
import type { RideStatus } from '@evenfare/shared/contract/ride';

const MESSAGE_BY_STATUS: Record<RideStatus, string> = {
  requested: 'We’re still confirming the payment for this ride.',
  scheduled: 'This ride is scheduled for later.',
  matching: 'We’re still finding a driver for this ride.',
  driver_assigned: 'A driver is on the way to this pickup.',
  arrived: 'The driver is waiting at the pickup.',
  in_trip: 'This trip has already started.',
  completed: 'This trip has already ended.',
  cancelled: 'This ride was cancelled.',
  no_driver: 'This ride ended because no driver was available.',
};

/** An `invalid_state` error. The default message describes the ride's status. */
export function createRideStateError(
  { status }: { status: RideStatus },
  message = MESSAGE_BY_STATUS[status]
): ApiError {
  return new ApiError('invalid_state', message, { status });
}
