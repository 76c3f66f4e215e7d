// The map and sheet of a route that is being planned or changed. The pin picker
// replaces `overlay` while it is open.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { findCoveringArea } from '@evenfare/shared/rules/coverage';
import { getWaypointRole } from '@evenfare/shared/rules/waypointRoles';
import { useMemo } from 'react';
import { AreaMap } from '../../../components/map/AreaMap.tsx';
import { CenterPin } from '../../../components/map/CenterPin.tsx';
import {
  MapSheetLayout,
  type MapOverlay,
} from '../../../components/map/MapSheetLayout.tsx';
import { RecenterButton } from '../../../components/map/RecenterButton.tsx';
import { useFollowCamera } from '../../../components/map/useFollowCamera.ts';
import type { Waypoints } from '../../../helpers/waypoints.ts';
import { NEARBY_POLL_INTERVAL_MS } from '../../../hooks/booking/useNearbyCars.ts';
import type { RouteEditor } from '../../../hooks/booking/useRouteEditor.ts';
import { useAreas } from '../../../hooks/useAreas.ts';
import type { MapCamera, MapCar, MapPin } from '../../../ports/mapView.ts';
import { buildPinOverlay } from './buildPinOverlay.tsx';

interface RouteMapLayoutProps {
  editor: RouteEditor;
  overlay: MapOverlay;
  routePolyline: string | undefined;
  cars?: readonly MapCar[];
  riderPosition?: Coordinate | null;
}

function listPins(waypoints: Waypoints): MapPin[] {
  return waypoints.flatMap((place, index) =>
    place ? [{ ...place, ...getWaypointRole(waypoints, index) }] : []
  );
}

function chooseCamera(
  { pin, near }: RouteEditor,
  coordinates: Coordinate[]
): MapCamera | null {
  if (pin.origin) return { kind: 'center', center: pin.origin, zoom: 'street' };
  if (coordinates.length > 1) return { kind: 'fit', coordinates };
  const center = coordinates[0] ?? near;
  return center && { kind: 'center', center, zoom: 'neighborhood' };
}

export function RouteMapLayout({
  editor,
  overlay,
  routePolyline,
  cars,
  riderPosition,
}: RouteMapLayoutProps) {
  const { data: areas = [] } = useAreas();
  const area =
    (editor.near && findCoveringArea(areas, editor.near)) ?? areas[0];
  const route = useMemo(
    () => parseRoutePolyline(routePolyline ?? ''),
    [routePolyline]
  );
  const pins = listPins(editor.waypoints);
  const { camera, hasPanned, releaseCamera, recenterCamera } = useFollowCamera(
    chooseCamera(editor, [...pins, ...route])
  );
  const pinOverlay = buildPinOverlay(editor);
  const isPickingPin = pinOverlay !== null;
  // On its own, a pickup at the rider's position is shown by the rider's dot.
  const isOnlyRider = pins.every(
    ({ lat, lon }) => lat === riderPosition?.lat && lon === riderPosition.lon
  );

  function handleUserPan() {
    releaseCamera();
    editor.pin.setCenter(null);
  }

  return (
    <MapSheetLayout
      {...(pinOverlay ?? overlay)}
      mapControls={
        hasPanned &&
        !isPickingPin && <RecenterButton onPress={recenterCamera} />
      }
      renderMap={padding => (
        <>
          <AreaMap
            accessibilityLabel="Map"
            tilePathTemplate={area?.tilePathTemplate ?? null}
            camera={camera}
            padding={padding}
            route={isPickingPin ? undefined : route}
            pins={isPickingPin || isOnlyRider ? undefined : pins}
            cars={cars}
            carGlideMs={NEARBY_POLL_INTERVAL_MS}
            riderPosition={riderPosition}
            onUserPan={handleUserPan}
            onCenterChange={editor.pin.setCenter}
          />
          {pinOverlay && (
            <CenterPin kind={pinOverlay.pinKind} padding={padding} />
          )}
        </>
      )}
    />
  );
}
