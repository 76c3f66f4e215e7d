// The live map. It subscribes to the position itself, so that its parents do
// not re-render when the car moves.
import type { Ride } from '@evenfare/shared/contract/ride';
import { listTripPins } from '@evenfare/shared/rules/waypointRoles';
import { computeFollowBounds } from '@evenfare/shared/tracking/tripCamera';
import { useMemo } from 'react';
import { AreaMap } from '../../components/map/AreaMap.tsx';
import { useApproachRoute } from '../../hooks/useApproachRoute.ts';
import { useArea } from '../../hooks/useAreas.ts';
import { useTrackedTrip } from '../../hooks/useTrackedTrip.ts';
import type { MapPadding } from '../../ports/mapView.ts';

interface TripMapProps {
  ride: Ride;
  padding: MapPadding;
  isFollowing: boolean;
  onUserPan: () => void;
}

export function TripMap({
  ride,
  padding,
  isFollowing,
  onUserPan,
}: TripMapProps) {
  const trip = useTrackedTrip(ride);
  const { location, legs } = trip;
  const area = useArea(ride.areaId);
  const approachRoute = useApproachRoute(ride, location);
  const tripRoute = useMemo(() => legs.flat(), [legs]);
  const pins = useMemo(() => listTripPins(ride), [ride]);

  return (
    <AreaMap
      accessibilityLabel="Map of your ride"
      tilePathTemplate={area?.tilePathTemplate ?? null}
      padding={padding}
      camera={
        isFollowing
          ? {
              kind: 'fit',
              coordinates: computeFollowBounds(trip, approachRoute),
            }
          : null
      }
      route={approachRoute ?? tripRoute}
      secondaryRoute={approachRoute && tripRoute}
      pins={pins}
      cars={location ? [{ ...location, id: ride.id }] : []}
      onUserPan={onUserPan}
    />
  );
}
