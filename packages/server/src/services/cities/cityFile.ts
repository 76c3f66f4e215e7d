// The city file: an operator's description of a service area.
import type {
  AreaPolygon,
  DistanceUnit,
} from '@evenfare/shared/contract/areas';

export interface CityFile {
  name: string;
  /** The absolute path of the OpenStreetMap extract. */
  mapPath: string;
  /** An uppercase ISO 3166-1 alpha-2 code. */
  country: string;
  /** Lowercase ISO 639 codes, without a region. */
  languages: string[];
  timeZone: string;
  currency: string;
  distanceUnit: DistanceUnit;
  drivingSide: 'left' | 'right';
  emergencyNumber: string;
  polygon: AreaPolygon;
}
