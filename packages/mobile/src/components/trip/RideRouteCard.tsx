// The class and places of a ride, and its fare while it is still open.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import { isOpenStatus } from '@evenfare/shared/rules/rideTransitions';
import { listTripPins } from '@evenfare/shared/rules/waypointRoles';
import { DetailCard } from '../ui/DetailCard.tsx';
import { Timeline } from '../ui/Timeline.tsx';

export function RideRouteCard({ ride }: { ride: Ride }) {
  const fare = formatMoney(ride.quotedFareCents, ride.currency);
  return (
    <DetailCard
      title={ride.vehicleClassName}
      figure={isOpenStatus(ride.status) ? fare : undefined}
    >
      <Timeline
        entries={listTripPins(ride).map(({ kind, label }, index) => ({
          marker: kind,
          stopNumber: index,
          title: label,
        }))}
      />
    </DetailCard>
  );
}
