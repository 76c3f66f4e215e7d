// Animates a car marker between reported positions, on any map.
import type { Coordinate } from '../contract/places.ts';
import { computeDistanceM, interpolateCoordinate } from './distance.ts';

const DEFAULT_GLIDE_MS = 1000;
const MAX_TURN_MS = 700;
// A longer move follows a gap in reports, and would slide across buildings.
const MAX_GLIDE_DISTANCE_M = 1000;

export interface CarPose extends Coordinate {
  /** Degrees clockwise from north. */
  heading: number;
}

export interface Glide {
  /** Starts from the pose last drawn. A `durationMs` of 0 jumps. */
  moveTo: (target: CarPose, durationMs?: number) => void;
  stop: () => void;
}

interface GlideOptions {
  initialPose: CarPose;
  drawPose: (pose: CarPose) => void;
  /** The platform's `requestAnimationFrame`. */
  requestFrame: (callback: (timeMs: number) => void) => unknown;
}

function interpolateHeading(from: number, to: number, fraction: number) {
  const shortestTurn = ((to - from + 540) % 360) - 180;
  return (from + shortestTurn * fraction + 360) % 360;
}

export function createGlide({
  initialPose,
  drawPose,
  requestFrame,
}: GlideOptions): Glide {
  let currentPose = initialPose;
  let activeMoveId = 0;

  function updatePose(pose: CarPose) {
    currentPose = pose;
    drawPose(pose);
  }

  function stop() {
    activeMoveId += 1;
  }

  function moveTo(target: CarPose, durationMs = DEFAULT_GLIDE_MS) {
    stop();
    const moveId = activeMoveId;
    const origin = currentPose;
    const distanceM = computeDistanceM(origin, target);
    if (distanceM === 0 && origin.heading === target.heading) return;
    if (durationMs === 0 || distanceM > MAX_GLIDE_DISTANCE_M) {
      updatePose(target);
      return;
    }

    const turnMs = Math.min(durationMs, MAX_TURN_MS);
    let startTimeMs: number | undefined;
    requestFrame(function drawFrame(timeMs) {
      if (moveId !== activeMoveId) return;
      startTimeMs ??= timeMs;
      const elapsedMs = timeMs - startTimeMs;
      if (elapsedMs >= durationMs) {
        updatePose(target);
        return;
      }
      updatePose({
        ...interpolateCoordinate(origin, target, elapsedMs / durationMs),
        heading: interpolateHeading(
          origin.heading,
          target.heading,
          Math.min(1, elapsedMs / turnMs)
        ),
      });
      requestFrame(drawFrame);
    });
  }

  return { moveTo, stop };
}
