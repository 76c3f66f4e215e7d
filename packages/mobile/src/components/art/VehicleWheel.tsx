import {
  VEHICLE_CANVAS,
  VEHICLE_PART_COLORS,
} from '@evenfare/shared/design/vehicleDrawings';
import { Circle, G, Path } from 'react-native-svg';

interface VehicleWheelProps {
  centerX: number;
  radius: number;
  spokeCount: number;
}

function buildSpokesPath(spokeCount: number, length: number): string {
  return Array.from({ length: spokeCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / spokeCount;
    const x = Math.sin(angle) * length;
    const y = -Math.cos(angle) * length;
    return `M0 0L${x.toFixed(2)} ${y.toFixed(2)}`;
  }).join('');
}

export function VehicleWheel({
  centerX,
  radius,
  spokeCount,
}: VehicleWheelProps) {
  const { tire, trim, rim } = VEHICLE_PART_COLORS;
  const rimRadius = radius * 0.72;
  return (
    <G transform={`translate(${centerX} ${VEHICLE_CANVAS.groundY - radius})`}>
      <Circle r={radius} fill={tire} />
      <Circle r={rimRadius} fill={trim} stroke={rim} strokeWidth={1.2} />
      <Path
        d={buildSpokesPath(spokeCount, rimRadius)}
        stroke={rim}
        strokeWidth={radius / spokeCount}
      />
      <Circle r={2.6} fill={tire} stroke={rim} strokeWidth={1.4} />
    </G>
  );
}
