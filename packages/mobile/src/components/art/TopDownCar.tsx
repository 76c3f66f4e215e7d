// The map's car, pointing up, for use outside a map.
import { buildCarSvg } from '@evenfare/shared/design/mapMarkers';
import { SvgXml } from 'react-native-svg';
import { useAppTheme } from '../../theme/useAppTheme.ts';

interface TopDownCarProps {
  size: number;
}

export function TopDownCar({ size }: TopDownCarProps) {
  const { scheme } = useAppTheme();
  return (
    <SvgXml xml={buildCarSvg(scheme)} width={size} height={size} aria-hidden />
  );
}
