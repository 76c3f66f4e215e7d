// A marker drawn from a bitmap. A marker with child views would be rasterized
// again on every frame.
import { memo } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { convertToLatLng } from './convertToLatLng.ts';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const Z_INDEX_BY_LAYER = { rider: 1, pin: 2, car: 3 };

interface ImageMarkerProps {
  layer: keyof typeof Z_INDEX_BY_LAYER;
  image: number;
  lat: number;
  lon: number;
  /** Degrees clockwise from north. */
  heading?: number;
  label?: string;
}

export const ImageMarker = memo(function ImageMarker({
  layer,
  image,
  lat,
  lon,
  heading,
  label,
}: ImageMarkerProps) {
  // Android's native marker has no `icon`, and on iOS `image` adds a child view.
  const imageProps = Platform.OS === 'ios' ? { icon: image } : { image };
  return (
    <Marker
      coordinate={convertToLatLng({ lat, lon })}
      {...imageProps}
      anchor={CENTER_ANCHOR}
      flat={heading !== undefined}
      rotation={heading}
      zIndex={Z_INDEX_BY_LAYER[layer]}
      accessibilityLabel={label}
      tappable={false}
      tracksViewChanges={false}
    />
  );
});
