// The map view, described in ride terms and independent of any map library.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { PinSymbol } from '@evenfare/shared/design/mapMarkers';
import type { CarPose } from '@evenfare/shared/geo/glide';

export type MapPin = Coordinate & PinSymbol & { label?: string };

export interface MapCar extends CarPose {
  /** A car that keeps its `id` glides to each new position. */
  id: string;
}

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapZoom = 'street' | 'neighborhood' | 'city';

export type MapCamera =
  | { kind: 'center'; center: Coordinate; zoom: MapZoom }
  | { kind: 'fit'; coordinates: readonly Coordinate[] };

/** The map fills its parent view. */
export interface MapViewProps {
  scheme: 'light' | 'dark';
  /** The area's `tilePathTemplate`, or `null` while no area is known. */
  tilePathTemplate: string | null;
  /**
   * The map moves whenever `camera` or `padding` changes by value. `null`
   * leaves it in place, so pass `null` after `onUserPan`.
   */
  camera: MapCamera | null;
  padding?: MapPadding;
  route?: readonly Coordinate[];
  /** Drawn muted, beneath `route`. */
  secondaryRoute?: readonly Coordinate[];
  pins?: readonly MapPin[];
  cars?: readonly MapCar[];
  /** How long a car takes to reach a new position. Defaults to 1000. */
  carGlideMs?: number;
  riderPosition?: Coordinate | null;
  /** `false` makes a static snapshot that ignores touches. */
  isInteractive?: boolean;
  /** `true` moves the camera and the cars without animation. */
  reduceMotion?: boolean;
  accessibilityLabel: string;
  /** Called when a pan or zoom gesture starts. */
  onUserPan?: () => void;
  /** Called with the center of the uncovered area when a gesture has ended. */
  onCenterChange?: (center: Coordinate) => void;
}
