// A side view of a vehicle class's body style.
import type { BodyStyle } from '@evenfare/shared/contract/vehicles';
import {
  VEHICLE_CANVAS,
  VEHICLE_DRAWINGS,
  VEHICLE_PART_COLORS,
} from '@evenfare/shared/design/vehicleDrawings';
import { memo, useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { VehicleWheel } from './VehicleWheel.tsx';

const WHEEL_ARCH_GAP = 3;

interface VehicleArtProps {
  bodyStyle: BodyStyle;
  width: number;
}

export const VehicleArt = memo(function VehicleArt({
  bodyStyle,
  width,
}: VehicleArtProps) {
  const id = useId();
  const canvas = VEHICLE_CANVAS;
  const colors = VEHICLE_PART_COLORS;
  const { paint, wheels, ...paths } = VEHICLE_DRAWINGS[bodyStyle];
  const axlePositions = [wheels.rearX, wheels.frontX];

  return (
    <Svg
      width={width}
      height={(width * canvas.height) / canvas.width}
      viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}paint`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.1} stopColor={paint[0]} />
          <Stop offset={0.6} stopColor={paint[1]} />
          <Stop offset={1} stopColor={paint[2]} />
        </LinearGradient>
        <LinearGradient id={`${id}glass`} x1="0" y1="0" x2="0.2" y2="1">
          <Stop offset={0} stopColor={colors.glassTop} />
          <Stop offset={1} stopColor={colors.glassBottom} />
        </LinearGradient>
        <ClipPath id={`${id}body`}>
          <Path d={paths.body} />
        </ClipPath>
      </Defs>
      <Ellipse
        cx={canvas.width / 2}
        cy={canvas.groundY}
        rx={112}
        ry={4}
        fill={colors.shadow}
        opacity={0.14}
      />
      <Path
        d={paths.body}
        fill={`url(#${id}paint)`}
        stroke={paint[2]}
        strokeWidth={0.8}
      />
      <Path d={paths.highlight} fill={colors.highlight} opacity={0.45} />
      <Path d={paths.shade} fill={colors.shadow} opacity={0.12} />
      <Path d={paths.glass} fill={`url(#${id}glass)`} />
      <Path d={paths.trim} fill={colors.trim} />
      <G fill="none" strokeLinecap="round">
        <G stroke={colors.trim} strokeOpacity={0.4}>
          <Path d={paths.seams} strokeWidth={0.6} />
          <Path d={paths.handles} strokeWidth={1.6} />
        </G>
        <Path d={paths.headlight} stroke={colors.headlight} strokeWidth={1.8} />
        <Path d={paths.taillight} stroke={colors.taillight} strokeWidth={2.6} />
      </G>
      <Path
        d={paths.mirror}
        fill={paint[1]}
        stroke={paint[2]}
        strokeWidth={0.6}
      />
      <G clipPath={`url(#${id}body)`}>
        {axlePositions.map(centerX => (
          <Circle
            key={centerX}
            cx={centerX}
            cy={canvas.groundY - wheels.radius}
            r={wheels.radius + WHEEL_ARCH_GAP}
            fill={colors.trim}
          />
        ))}
      </G>
      {axlePositions.map(centerX => (
        <VehicleWheel
          key={centerX}
          centerX={centerX}
          radius={wheels.radius}
          spokeCount={wheels.spokeCount}
        />
      ))}
    </Svg>
  );
});
