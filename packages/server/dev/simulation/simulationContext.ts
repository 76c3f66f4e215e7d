import type { Coordinate, Route } from '@evenfare/shared/contract/places';
import type { Clock } from '../../src/ports/clock.ts';
import type { ApiClient } from '../apiClient.ts';
import type { SimulationControls } from '../devContract.ts';

export const TICK_INTERVAL_S = 1;

/** What the simulated drivers and agent can use. They write through /ops alone. */
export interface SimulationContext {
  callOps: ApiClient;
  clock: Clock;
  controls: SimulationControls;
  /** The cars' navigation system. Resolves to null when there is no route. */
  findRoute: (coordinates: Coordinate[]) => Promise<Route | null>;
  /** The point around which free cars cruise. */
  center: Coordinate;
}
