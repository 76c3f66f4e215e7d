// The platform's map view, in the app's color scheme and motion setting.
import { usePorts } from '../../context/PortsContext.ts';
import type { MapViewProps } from '../../ports/mapView.ts';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { useReduceMotion } from '../../theme/useReduceMotion.ts';

export function AreaMap(props: Omit<MapViewProps, 'scheme' | 'reduceMotion'>) {
  const { MapView } = usePorts();
  const { scheme } = useAppTheme();
  const reduceMotion = useReduceMotion();
  return <MapView {...props} scheme={scheme} reduceMotion={reduceMotion} />;
}
