import type { Coordinate } from '@evenfare/shared/contract/places';
import type { ColorScheme } from '@evenfare/shared/design/colors';
import {
  getMapPalette,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
} from '@evenfare/shared/design/mapPalette';
import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import { convertToLatLng } from './convertToLatLng.ts';

const BASE_Z_INDEX_BY_KIND = { secondaryRoute: 0, route: 2 };

interface RouteLineProps {
  kind: keyof typeof BASE_Z_INDEX_BY_KIND;
  route: readonly Coordinate[] | undefined;
  scheme: ColorScheme;
}

export const RouteLine = memo(function RouteLine({
  kind,
  route = [],
  scheme,
}: RouteLineProps) {
  // On iOS, a polyline given no coordinates keeps its previous path.
  if (route.length < 2) return null;

  const palette = getMapPalette(scheme);
  const coordinates = route.map(convertToLatLng);
  const strokes = [
    { color: palette.routeCasing, width: ROUTE_CASING_WIDTH },
    { color: palette[kind], width: ROUTE_WIDTH },
  ];
  return strokes.map(({ color, width }, index) => (
    <Polyline
      key={index}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={BASE_Z_INDEX_BY_KIND[kind] + index}
    />
  ));
});
