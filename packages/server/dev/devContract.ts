// The bodies of the /dev routes. The console imports the types.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { VehicleClass } from '@evenfare/shared/contract/vehicles';
import { z } from 'zod';

export const simulationControlsSchema = z.object({
  pace: z.enum(['stopped', 'real', 'demo', 'fast']),
  isAcceptingRides: z.boolean(),
  /** Stops cars on their way to a pickup, and adds ten minutes to the ETA. */
  isRunningLate: z.boolean(),
  isWaitingAtPickup: z.boolean(),
  isReportingPositions: z.boolean(),
  isAgentReplying: z.boolean(),
  /** The PIN that drivers enter when a ride requires one. */
  pin: z.string().nullable(),
});
export type SimulationControls = z.infer<typeof simulationControlsSchema>;

export const DEFAULT_SIMULATION_CONTROLS: SimulationControls = {
  pace: 'demo',
  isAcceptingRides: true,
  isRunningLate: false,
  isWaitingAtPickup: false,
  isReportingPositions: true,
  isAgentReplying: true,
  pin: null,
};

export interface DevState {
  now: string;
  areaId: string;
  riderPosition: Coordinate;
  opsApiKey: string;
  testLogins: { contact: string; description: string }[];
  /** The contact of the rider whose session was used last. */
  latestRiderContact: string | null;
  vehicleClasses: VehicleClass[];
  controls: SimulationControls;
}
