// Glides in JavaScript, because animateMarkerToCoordinate jumps on iOS.
import type { ColorScheme } from '@evenfare/shared/design/colors';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import type { CarPose } from '@evenfare/shared/geo/glide';
import { memo, useRef, useState } from 'react';
import { ImageMarker } from './ImageMarker.tsx';
import { MARKER_IMAGES } from './markerImages.ts';
import { useCarGlide } from './useCarGlide.ts';

// Under one point at street zoom. Skipping smaller steps saves most renders.
const MIN_VISIBLE_STEP_M = 0.5;

interface CarMarkerProps extends CarPose {
  glideMs: number | undefined;
  scheme: ColorScheme;
}

export const CarMarker = memo(function CarMarker({
  glideMs,
  scheme,
  ...target
}: CarMarkerProps) {
  const [pose, setPose] = useState<CarPose>(target);
  const drawnPose = useRef(pose);

  useCarGlide(target, glideMs, nextPose => {
    const isVisibleStep =
      nextPose.heading !== drawnPose.current.heading ||
      computeDistanceM(nextPose, drawnPose.current) >= MIN_VISIBLE_STEP_M;
    if (!isVisibleStep) return;
    drawnPose.current = nextPose;
    setPose(nextPose);
  });

  return (
    <ImageMarker {...pose} layer="car" image={MARKER_IMAGES.car[scheme]} />
  );
});
