// Runs the simulated fleet and support agent until the process exits.
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@evenfare/shared/contract/errors';
import { getArea } from '../../src/services/areas/catalog.ts';
import { findRoute } from '../../src/services/routing/findRoute.ts';
import { getRouter } from '../../src/services/routing/router.ts';
import type { RunningServer } from '../../src/startServer.ts';
import { createApiClient } from '../apiClient.ts';
import type { DevContext } from '../devContext.ts';
import { listDemoVehicleClasses } from '../seed/demoVehicleClasses.ts';
import { createSimulatedAgent } from './simulatedAgent.ts';
import { createSimulatedFleet } from './simulatedFleet.ts';
import {
  TICK_INTERVAL_S,
  type SimulationContext,
} from './simulationContext.ts';

export async function runSimulation(
  { context, port }: RunningServer,
  { area, controls, riderPosition }: DevContext
): Promise<never> {
  const simulation: SimulationContext = {
    callOps: createApiClient(
      `http://127.0.0.1:${port}`,
      context.settings.opsApiKey
    ),
    clock: context.clock,
    controls,
    center: riderPosition,
    findRoute: async coordinates => {
      const { datasetId } = await getArea(context, area.id);
      return findRoute(
        await getRouter(context.settings, datasetId),
        coordinates
      );
    },
  };
  const tickFunctions = [
    createSimulatedFleet(simulation, listDemoVehicleClasses(area.currency)),
    createSimulatedAgent(simulation),
  ];

  function handleTickError(error: unknown): void {
    // Rejections are expected: a rider can cancel between a read and an event.
    if (!(error instanceof ApiError)) {
      context.logger.warn({ err: error }, 'Simulation tick failed');
    }
  }

  for (;;) {
    await Promise.all([
      sleep(TICK_INTERVAL_S * 1000),
      ...tickFunctions.map(runTick => runTick().catch(handleTickError)),
    ]);
  }
}
