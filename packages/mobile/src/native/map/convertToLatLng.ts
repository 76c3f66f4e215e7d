import type { Coordinate } from '@evenfare/shared/contract/places';
import type { LatLng } from 'react-native-maps';

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}
