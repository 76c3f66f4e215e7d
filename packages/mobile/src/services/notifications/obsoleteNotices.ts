// Finds notices that are no longer true, such as an arrival after the trip ended.
import type { Notice } from '@evenfare/shared/contract/notices';
import type { RideStatus } from '@evenfare/shared/contract/ride';
import { useRideStore } from '../../stores/rideStore.ts';
import { refreshRide } from '../rides.ts';

/** The statuses in which a progress notice holds. Other kinds always hold. */
const STATUSES_BY_PROGRESS_KIND: Partial<Record<Notice['kind'], RideStatus[]>> =
  {
    reminder: ['scheduled'],
    no_driver_yet: ['matching'],
    driver_dropped: ['matching'],
    driver_assigned: ['driver_assigned'],
    driver_arrived: ['arrived'],
    late: ['scheduled', 'matching', 'driver_assigned', 'arrived'],
  };

export function isProgressNotice({ kind }: Notice): boolean {
  return kind in STATUSES_BY_PROGRESS_KIND;
}

export function matchesRideStatus({ kind, rideId }: Notice): boolean {
  const ride = rideId && useRideStore.getState().ridesById[rideId];
  return Boolean(
    ride && STATUSES_BY_PROGRESS_KIND[kind]?.includes(ride.status)
  );
}

/** Returns the obsolete unread ones among `notices`, which are newest first. */
export async function findObsoleteNotices(
  notices: Notice[]
): Promise<Notice[]> {
  const progressNotices = notices.filter(isProgressNotice);
  const unreadNotices = progressNotices.filter(notice => !notice.readAt);
  const latestNotices = unreadNotices.filter(
    notice =>
      notice === progressNotices.find(({ rideId }) => rideId === notice.rideId)
  );
  await Promise.allSettled(
    latestNotices.flatMap(({ rideId }) => rideId ?? []).map(refreshRide)
  );
  return unreadNotices.filter(
    notice => !latestNotices.includes(notice) || !matchesRideStatus(notice)
  );
}
