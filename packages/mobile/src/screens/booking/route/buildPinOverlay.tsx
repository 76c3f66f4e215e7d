// The step in which the rider moves the map under a pin.
import { OUTSIDE_AREA_MESSAGE } from '@evenfare/shared/rules/coverage';
import { getWaypointRole } from '@evenfare/shared/rules/waypointRoles';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { SheetHeading } from '../../../components/booking/SheetHeading.tsx';
import type { MapOverlay } from '../../../components/map/MapSheetLayout.tsx';
import { PIN_PICKER_DETENTS } from '../../../components/map/sheetDetents.ts';
import { Button } from '../../../components/ui/Button.tsx';
import { IconButton } from '../../../components/ui/IconButton.tsx';
import type { PinPicker } from '../../../hooks/booking/usePinPicker.ts';
import type { RouteEditor } from '../../../hooks/booking/useRouteEditor.ts';
import type { MapPin } from '../../../ports/mapView.ts';

function describePin({ place, error, isOutside }: PinPicker): string {
  if (isOutside) return OUTSIDE_AREA_MESSAGE;
  if (error) return 'We couldn’t find the address';
  return place?.label ?? 'Finding the address…';
}

interface PinOverlay extends MapOverlay {
  pinKind: MapPin['kind'];
}

/** Returns null while the pin picker is closed. */
export function buildPinOverlay(editor: RouteEditor): PinOverlay | null {
  const { pin, waypoints, activeIndex, selectPlace } = editor;
  if (!pin.origin || activeIndex === null) return null;
  const { kind } = getWaypointRole(waypoints, activeIndex);

  return {
    pinKind: kind,
    contentKey: 'pin',
    detents: PIN_PICKER_DETENTS,
    topControls: (
      <IconButton
        icon={ArrowLeft}
        label="Back"
        variant="floating"
        onPress={pin.closePicker}
      />
    ),
    children: (
      <SheetHeading
        title={describePin(pin)}
        subtitle="Move the map to adjust the pin."
      />
    ),
    footer: (
      <Button
        label={`Set ${kind} here`}
        isDisabled={!pin.place || pin.isOutside}
        onPress={() => pin.place && selectPlace(pin.place)}
      />
    ),
  };
}
