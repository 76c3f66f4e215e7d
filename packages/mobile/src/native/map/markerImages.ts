// The marker images that `npm run mobile:images` renders.
import type { ColorScheme } from '@evenfare/shared/design/colors';
import type { PinSymbol } from '@evenfare/shared/design/mapMarkers';
import carDark from '../../assets/markers/car-dark.png';
import carLight from '../../assets/markers/car-light.png';
import destinationDark from '../../assets/markers/destination-dark.png';
import destinationLight from '../../assets/markers/destination-light.png';
import pickupDark from '../../assets/markers/pickup-dark.png';
import pickupLight from '../../assets/markers/pickup-light.png';
import riderDark from '../../assets/markers/rider-dark.png';
import riderLight from '../../assets/markers/rider-light.png';
import firstStopDark from '../../assets/markers/stop-1-dark.png';
import firstStopLight from '../../assets/markers/stop-1-light.png';
import secondStopDark from '../../assets/markers/stop-2-dark.png';
import secondStopLight from '../../assets/markers/stop-2-light.png';

export const MARKER_IMAGES = {
  car: { light: carLight, dark: carDark },
  destination: { light: destinationLight, dark: destinationDark },
  pickup: { light: pickupLight, dark: pickupDark },
  rider: { light: riderLight, dark: riderDark },
  firstStop: { light: firstStopLight, dark: firstStopDark },
  secondStop: { light: secondStopLight, dark: secondStopDark },
};

export function getPinImage(pin: PinSymbol, scheme: ColorScheme): number {
  if (pin.kind !== 'stop') return MARKER_IMAGES[pin.kind][scheme];
  return MARKER_IMAGES[pin.stopNumber === 1 ? 'firstStop' : 'secondStop'][
    scheme
  ];
}
