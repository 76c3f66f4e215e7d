// Creates a MapLibre map in a container and keeps its style current.
import { MAP_FONT_FAMILY } from '@evenfare/shared/design/mapLayers/labelLayers';
import { buildMapStyle } from '@evenfare/shared/design/mapStyle';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useCallback, useEffect, useState } from 'react';
import type { MapViewProps } from '../../../src/ports/mapView.ts';

setWorkerUrl(workerUrl);
// MapLibre caches the glyphs of whichever font is available at first use.
await document.fonts.load(`12px ${MAP_FONT_FAMILY}`);

export function useMapLibre({
  scheme,
  tilePathTemplate,
  route,
  secondaryRoute,
  isInteractive = true,
}: MapViewProps) {
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = new MapLibreMap({
        container,
        interactive: isInteractive,
        minZoom: 8,
        maxZoom: 18,
        dragRotate: false,
        touchPitch: false,
        fadeDuration: 0,
        // The app shows the credit itself, above the sheet.
        attributionControl: false,
      });
      createdMap.touchZoomRotate.disableRotation();
      // Like the phone's map, it is one image to assistive technology.
      createdMap.getCanvas().removeAttribute('tabindex');
      setMap(createdMap);
      return () => createdMap.remove();
    },
    [isInteractive]
  );

  useEffect(() => {
    const tileUrlTemplate =
      tilePathTemplate && location.origin + tilePathTemplate;
    map?.setStyle(
      buildMapStyle({ scheme, tileUrlTemplate, route, secondaryRoute })
    );
  }, [map, scheme, tilePathTemplate, route, secondaryRoute]);

  return { map, attachMap };
}
