// A static map of a ride's route and places.
import type { Ride } from '@evenfare/shared/contract/ride';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { listTripPins } from '@evenfare/shared/rules/waypointRoles';
import { useMemo } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AreaMap } from '../map/AreaMap.tsx';
import { MapCredit } from '../map/MapCredit.tsx';

interface TripSnapshotProps {
  ride: Ride;
  tilePathTemplate: string | null;
}

export function TripSnapshot({ ride, tilePathTemplate }: TripSnapshotProps) {
  const styles = useStyles();
  const { routePolyline, pickup, stops, destination } = ride;
  const content = useMemo(() => {
    const route = parseRoutePolyline(routePolyline);
    const pins = listTripPins({ pickup, stops, destination });
    const coordinates = [...route, ...pins];
    return { route, pins, camera: { kind: 'fit' as const, coordinates } };
  }, [routePolyline, pickup, stops, destination]);

  return (
    <View style={styles.frame}>
      <AreaMap
        {...content}
        tilePathTemplate={tilePathTemplate}
        isInteractive={false}
        accessibilityLabel="Map of the route"
      />
      <View style={styles.credit}>
        <MapCredit />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }) => ({
  frame: {
    height: 210,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
  },
  credit: { position: 'absolute', right: space.xs, bottom: space.xs },
}));
