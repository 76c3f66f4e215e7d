import type { Coordinate } from '@evenfare/shared/contract/places';

export type LocationResult =
  | { status: 'located'; coordinate: Coordinate; accuracyM: number }
  | { status: 'denied' | 'timeout' | 'unavailable' };

export interface LocationService {
  /**
   * Requests permission if needed, then waits at most `timeoutMs` for a
   * position. Never rejects.
   */
  getCurrentPosition: (options: {
    timeoutMs: number;
  }) => Promise<LocationResult>;
}
