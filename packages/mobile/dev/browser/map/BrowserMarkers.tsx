// DOM markers, which move without repainting the WebGL canvas.
import type { ColorScheme } from '@evenfare/shared/design/colors';
import { buildCarSvg } from '@evenfare/shared/design/mapMarkers';
import type { CarPose } from '@evenfare/shared/geo/glide';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useCarGlide } from '../../../src/native/map/useCarGlide.ts';

function useMarker(map: MapLibreMap, { lat, lon, heading }: CarPose) {
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      rotation: heading,
      subpixelPositioning: true,
    }).setLngLat({ lat, lon })
  );
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  return marker;
}

function renderMarkerSvg(marker: Marker, svg: string, testId: string) {
  return createPortal(
    <div data-testid={testId} dangerouslySetInnerHTML={{ __html: svg }} />,
    marker.getElement()
  );
}

interface StaticMarkerProps {
  map: MapLibreMap;
  lat: number;
  lon: number;
  svg: string;
  testId: string;
}

export function StaticMarker({
  map,
  lat,
  lon,
  svg,
  testId,
}: StaticMarkerProps) {
  const marker = useMarker(map, { lat, lon, heading: 0 });
  useEffect(() => {
    marker.setLngLat({ lat, lon });
  }, [marker, lat, lon]);
  return renderMarkerSvg(marker, svg, testId);
}

interface GlidingMarkerProps {
  map: MapLibreMap;
  pose: CarPose;
  glideMs: number | undefined;
  scheme: ColorScheme;
}

export function GlidingMarker({
  map,
  pose,
  glideMs,
  scheme,
}: GlidingMarkerProps) {
  const marker = useMarker(map, pose);
  useCarGlide(pose, glideMs, ({ lat, lon, heading }) => {
    marker.setRotation(heading).setLngLat({ lat, lon });
  });
  return renderMarkerSvg(marker, buildCarSvg(scheme), 'map-car');
}
