// Home's notice about a pickup that is missing or outside every service area.
import type { Area } from '@evenfare/shared/contract/areas';
import { OUTSIDE_AREA_MESSAGE } from '@evenfare/shared/rules/coverage';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { LocationNotice } from '../../../components/booking/LocationNotice.tsx';
import { Banner } from '../../../components/ui/Banner.tsx';
import { PICKUP_INDEX } from '../../../helpers/waypoints.ts';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow.ts';
import { useIsOffline } from '../../../hooks/useIsOffline.ts';

const MAX_NAMED_AREA_COUNT = 2;

function describeCoverage(areas: Area[]): string | undefined {
  if (areas.length === 0) return undefined;
  const areaNames =
    areas.length > MAX_NAMED_AREA_COUNT
      ? 'a city we serve'
      : areas.map(({ name }) => name).join(' or ');
  return `You can still book a ride in ${areaNames}.`;
}

export function PickupNotice({ flow }: { flow: BookingFlow }) {
  const { pickup, areas, area, currentPickup } = flow;
  const isOffline = useIsOffline();
  const editPickup = () => flow.openRouteEntry(PICKUP_INDEX);

  // Offline, no address can be looked up, and the app-wide banner says so.
  if (isOffline) return null;
  if (pickup && areas && !area) {
    return (
      <Banner
        tone="caution"
        icon={MapPinOff}
        title={OUTSIDE_AREA_MESSAGE}
        detail={describeCoverage(areas)}
        action={{ label: 'Choose another pickup', onPress: editPickup }}
      />
    );
  }
  const { status } = currentPickup;
  if (pickup || status === 'locating' || status === 'located') return null;
  return (
    <LocationNotice
      cause={status}
      onEnterPickup={editPickup}
      onConfirmOnMap={flow.openPickupPin}
    />
  );
}
