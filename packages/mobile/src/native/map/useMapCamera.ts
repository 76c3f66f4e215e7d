// Turns the `camera` and `padding` props into camera moves, for any map library.
import type { Coordinate } from '@evenfare/shared/contract/places';
import {
  computeDistanceM,
  interpolateCoordinate,
} from '@evenfare/shared/geo/distance';
import { useEffect, useEffectEvent, useRef } from 'react';
import type {
  MapCamera,
  MapPadding,
  MapViewProps,
  MapZoom,
} from '../../ports/mapView.ts';

export const CAMERA_MOVE_MS = 800;

/** Keeps the pins at the ends of a fitted route clear of the padding. */
export const FIT_MARGIN = 40;

// Zoom levels for 256-point tiles, as Google Maps counts them.
const ZOOM_LEVELS: Record<MapZoom, number> = {
  street: 17,
  neighborhood: 15,
  city: 12.5,
};
// Fitting a smaller area would zoom in past street level.
const MIN_FIT_DIAGONAL_M = 150;
const MIN_UNCOVERED_HEIGHT = 2 * FIT_MARGIN + 40;
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

type CameraTarget =
  | { kind: 'center'; center: Coordinate; zoomLevel: number }
  | { kind: 'bounds'; southWest: Coordinate; northEast: Coordinate };

function resolveCameraTarget(camera: MapCamera): CameraTarget | null {
  if (camera.kind === 'center') {
    const { lat, lon } = camera.center;
    const zoomLevel = ZOOM_LEVELS[camera.zoom];
    return { kind: 'center', center: { lat, lon }, zoomLevel };
  }
  if (camera.coordinates.length === 0) return null;

  const lats = camera.coordinates.map(({ lat }) => lat);
  const lons = camera.coordinates.map(({ lon }) => lon);
  const southWest = { lat: Math.min(...lats), lon: Math.min(...lons) };
  const northEast = { lat: Math.max(...lats), lon: Math.max(...lons) };
  if (computeDistanceM(southWest, northEast) < MIN_FIT_DIAGONAL_M) {
    const center = interpolateCoordinate(southWest, northEast, 0.5);
    return { kind: 'center', center, zoomLevel: ZOOM_LEVELS.street };
  }
  return { kind: 'bounds', southWest, northEast };
}

/** Google Maps on Android throws if the padding leaves no area to fit into. */
function clampPadding(padding: MapPadding, mapHeight: number): MapPadding {
  const maxCoveredHeight = Math.max(0, mapHeight - MIN_UNCOVERED_HEIGHT);
  const excess = Math.max(0, padding.top + padding.bottom - maxCoveredHeight);
  // Both sides are reduced, so the subject stays centered in the visible strip.
  const top = Math.min(Math.max(0, padding.top - excess / 2), maxCoveredHeight);
  const bottom = Math.min(padding.bottom, maxCoveredHeight - top);
  return { ...padding, top: Math.round(top), bottom: Math.round(bottom) };
}

export interface CameraMove {
  target: CameraTarget;
  padding: MapPadding;
  isAnimated: boolean;
}

interface MapState {
  isReady: boolean;
  /** 0 until the map has been laid out. */
  size: { width: number; height: number };
  moveCamera: (move: CameraMove) => void;
}

/** Returns the padding in effect, which is reduced on a short map. */
export function useMapCamera(props: MapViewProps, map: MapState): MapPadding {
  const { camera, isInteractive = true, reduceMotion = false } = props;
  const target = camera && resolveCameraTarget(camera);
  const padding = clampPadding(props.padding ?? NO_PADDING, map.size.height);
  const canMove = map.isReady && map.size.height > 0;
  const hasMoved = useRef(false);

  const applyTarget = useEffectEvent(() => {
    if (!target) return;
    const isAnimated = hasMoved.current && isInteractive && !reduceMotion;
    map.moveCamera({ target, padding, isAnimated });
    hasMoved.current = true;
  });

  // Compared by value, because callers build these objects on every render.
  const moveKey = JSON.stringify([
    target,
    padding,
    map.size.width,
    map.size.height,
  ]);
  useEffect(() => {
    if (canMove) applyTarget();
  }, [canMove, moveKey]);

  return padding;
}
