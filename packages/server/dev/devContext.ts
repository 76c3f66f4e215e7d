import type { Coordinate } from '@evenfare/shared/contract/places';
import type { ServiceArea } from '../src/db/models/cities/serviceArea.ts';
import type { Fakes } from './fakes/createFakes.ts';
import type { OffsetClock } from './fakes/offsetClock.ts';
import type { SimulationControls } from './devContract.ts';

/** The state that exists only on a development server. */
export interface DevContext {
  area: ServiceArea;
  riderPosition: Coordinate;
  clock: OffsetClock;
  fakes: Fakes;
  controls: SimulationControls;
}
