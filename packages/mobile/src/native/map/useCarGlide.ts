import { createGlide, type CarPose } from '@evenfare/shared/geo/glide';
import { useEffect, useState } from 'react';

/**
 * Calls `drawPose` on each animation frame between the previous pose and this
 * one. Only the `drawPose` of the first render is used.
 */
export function useCarGlide(
  { lat, lon, heading }: CarPose,
  durationMs: number | undefined,
  drawPose: (pose: CarPose) => void
): void {
  const [glide] = useState(() =>
    createGlide({
      initialPose: { lat, lon, heading },
      drawPose,
      requestFrame: callback => requestAnimationFrame(callback),
    })
  );
  useEffect(() => {
    glide.moveTo({ lat, lon, heading }, durationMs);
    return glide.stop;
  }, [glide, lat, lon, heading, durationMs]);
}
