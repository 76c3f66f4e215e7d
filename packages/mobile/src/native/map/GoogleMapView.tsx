// The map port on react-native-maps, with Google's map on both platforms.
import { getMapPalette } from '@evenfare/shared/design/mapPalette';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import type { MapViewProps } from '../../ports/mapView.ts';
import { CarMarker } from './CarMarker.tsx';
import { convertToLatLng } from './convertToLatLng.ts';
import { buildGoogleMapStyle } from './googleMapStyle.ts';
import { ImageMarker } from './ImageMarker.tsx';
import { getPinImage, MARKER_IMAGES } from './markerImages.ts';
import { RouteLine } from './RouteLine.tsx';
import {
  CAMERA_MOVE_MS,
  FIT_MARGIN,
  useMapCamera,
  type CameraMove,
} from './useMapCamera.ts';

const MAP_STYLES = {
  light: buildGoogleMapStyle('light'),
  dark: buildGoogleMapStyle('dark'),
};

// Google adds this to `mapPadding`.
const FIT_PADDING = {
  top: FIT_MARGIN,
  right: FIT_MARGIN,
  bottom: FIT_MARGIN,
  left: FIT_MARGIN,
};

function moveCamera(map: MapView, { target, isAnimated }: CameraMove) {
  if (target.kind === 'bounds') {
    const corners = [target.southWest, target.northEast].map(convertToLatLng);
    map.fitToCoordinates(corners, {
      edgePadding: FIT_PADDING,
      animated: isAnimated,
    });
    return;
  }
  const camera: Partial<Camera> = {
    center: convertToLatLng(target.center),
    zoom: target.zoomLevel,
  };
  if (isAnimated) map.animateCamera(camera, { duration: CAMERA_MOVE_MS });
  else map.setCamera(camera);
}

export function GoogleMapView(props: MapViewProps) {
  const { scheme, pins, cars, riderPosition, isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const padding = useMapCamera(props, {
    isReady,
    size,
    moveCamera: move => mapRef.current && moveCamera(mapRef.current, move),
  });

  // The camera's center accounts for `mapPadding`. The event's region may not.
  function reportCenter() {
    mapRef.current?.getCamera().then(
      ({ center }) =>
        props.onCenterChange?.({ lat: center.latitude, lon: center.longitude }),
      // Rejects if the map has been unmounted meanwhile.
      () => undefined
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={MAP_STYLES[scheme]}
        // Google's own dark mode would otherwise follow the system.
        userInterfaceStyle="light"
        mapPadding={padding}
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture) props.onUserPan?.();
        }}
        onRegionChangeComplete={(_region, { isGesture }) => {
          if (isGesture) reportCenter();
        }}
      >
        <RouteLine
          kind="secondaryRoute"
          route={props.secondaryRoute}
          scheme={scheme}
        />
        <RouteLine kind="route" route={props.route} scheme={scheme} />
        {riderPosition && (
          <ImageMarker
            layer="rider"
            image={MARKER_IMAGES.rider[scheme]}
            lat={riderPosition.lat}
            lon={riderPosition.lon}
          />
        )}
        {pins?.map((pin, index) => (
          <ImageMarker
            key={`${pin.kind}-${index}`}
            layer="pin"
            image={getPinImage(pin, scheme)}
            lat={pin.lat}
            lon={pin.lon}
            label={pin.label}
          />
        ))}
        {cars?.map(({ id, lat, lon, heading }) => (
          <CarMarker
            key={id}
            lat={lat}
            lon={lon}
            heading={heading}
            glideMs={props.reduceMotion ? 0 : props.carGlideMs}
            scheme={scheme}
          />
        ))}
      </MapView>
      {/* Hides the initial world view. The map itself stays opaque, because iOS
          reports it ready only when it starts to render tiles. */}
      {!isReady && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: getMapPalette(scheme).land },
          ]}
        />
      )}
    </View>
  );
}
