// The map port on MapLibre and our own tiles.
import { buildPinSvg, buildRiderSvg } from '@evenfare/shared/design/mapMarkers';
import { getMapPalette } from '@evenfare/shared/design/mapPalette';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CAMERA_MOVE_MS,
  FIT_MARGIN,
  useMapCamera,
  type CameraMove,
} from '../../../src/native/map/useMapCamera.ts';
import type { MapViewProps } from '../../../src/ports/mapView.ts';
import './browserMap.css';
import { GlidingMarker, StaticMarker } from './BrowserMarkers.tsx';
import { useMapLibre } from './useMapLibre.ts';

function moveCamera(
  map: MapLibreMap,
  { target, padding, isAnimated }: CameraMove
) {
  const { top, right, bottom, left } = padding;
  const duration = isAnimated ? CAMERA_MOVE_MS : 0;
  map.resize();
  if (target.kind === 'center') {
    map.easeTo({
      center: target.center,
      // MapLibre's tiles are 512 points wide, so its zoom is one level lower.
      zoom: target.zoomLevel - 1,
      offset: [(left - right) / 2, (top - bottom) / 2],
      duration,
    });
  } else {
    map.fitBounds([target.southWest, target.northEast], {
      padding: {
        top: top + FIT_MARGIN,
        right: right + FIT_MARGIN,
        bottom: bottom + FIT_MARGIN,
        left: left + FIT_MARGIN,
      },
      linear: true,
      duration,
    });
  }
}

export function BrowserMapView(props: MapViewProps) {
  const { scheme, pins, cars, riderPosition } = props;
  const { map, attachMap } = useMapLibre(props);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const padding = useMapCamera(props, {
    isReady: map !== null,
    size,
    moveCamera: move => map && moveCamera(map, move),
  });

  const handleGestureStart = useEffectEvent(() => props.onUserPan?.());
  const handleGestureEnd = useEffectEvent((movedMap: MapLibreMap) => {
    const { clientWidth, clientHeight } = movedMap.getContainer();
    const center = movedMap.unproject([
      (clientWidth + padding.left - padding.right) / 2,
      (clientHeight + padding.top - padding.bottom) / 2,
    ]);
    props.onCenterChange?.({ lat: center.lat, lon: center.lng });
  });

  useEffect(() => {
    if (!map) return;
    // Screenshots wait for data-map-idle="true".
    const setIdle = (isIdle: boolean) =>
      map.getContainer().setAttribute('data-map-idle', String(isIdle));
    const subscriptions = [
      map.on('movestart', event => event.originalEvent && handleGestureStart()),
      map.on('moveend', event => event.originalEvent && handleGestureEnd(map)),
      map.on('render', () => setIdle(false)),
      map.on('idle', () => setIdle(true)),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [map]);

  return (
    <View
      role="img"
      aria-label={props.accessibilityLabel}
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <div
        ref={attachMap}
        aria-hidden
        style={{ height: '100%', background: getMapPalette(scheme).land }}
      />
      {map && (
        <>
          {riderPosition && (
            <StaticMarker
              map={map}
              lat={riderPosition.lat}
              lon={riderPosition.lon}
              svg={buildRiderSvg(scheme)}
              testId="map-rider"
            />
          )}
          {pins?.map((pin, index) => (
            <StaticMarker
              key={index}
              map={map}
              lat={pin.lat}
              lon={pin.lon}
              svg={buildPinSvg(pin, scheme)}
              testId={`map-pin-${pin.kind}`}
            />
          ))}
          {cars?.map(car => (
            <GlidingMarker
              key={car.id}
              map={map}
              pose={car}
              glideMs={props.reduceMotion ? 0 : props.carGlideMs}
              scheme={scheme}
            />
          ))}
        </>
      )}
    </View>
  );
}
