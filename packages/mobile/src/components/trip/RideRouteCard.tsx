// The class and places of a ride, and its fare while it is still open.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatLongDay } from '@evenfare/shared/format/dates';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatClockTime } from '@evenfare/shared/format/time';
import { isOpenStatus } from '@evenfare/shared/rules/rideTransitions';
import { listTripPins } from '@evenfare/shared/rules/waypointRoles';
import { formatRouteLength } from '../booking/formatRouteLength.ts';
import { AppText } from '../ui/AppText.tsx';
import { DetailCard } from '../ui/DetailCard.tsx';
import { Timeline } from '../ui/Timeline.tsx';
import { buildWaypointEntry } from './buildWaypointEntry.ts';

export function RideRouteCard({ ride }: { ride: Ride }) {
  const { scheduledFor, utcOffsetMin } = ride;
  const fare = formatMoney(ride.quotedFareCents, ride.currency);
  return (
    <DetailCard
      title={ride.vehicleClassName}
      status={
        <AppText variant="detail" color="muted">
          {scheduledFor === null
            ? formatRouteLength(ride)
            : `${formatLongDay(scheduledFor, utcOffsetMin)} at ${formatClockTime(scheduledFor, utcOffsetMin)}`}
        </AppText>
      }
      figure={isOpenStatus(ride.status) ? fare : undefined}
    >
      <Timeline entries={listTripPins(ride).map(buildWaypointEntry)} />
    </DetailCard>
  );
}
