// Liveness, readiness and metrics.
import { healthEndpoints } from '@evenfare/shared/contract/health';
import { metricsRegistry } from '../metrics.ts';
import { assertReady } from '../services/assertReady.ts';
import { defineRoute } from './defineRoute.ts';

export const healthRoutes = [
  defineRoute(healthEndpoints.checkLiveness, () => ({ status: 'ok' as const })),

  defineRoute(healthEndpoints.checkReadiness, async context => {
    await assertReady(context);
    return { status: 'ok' as const };
  }),

  defineRoute(healthEndpoints.getMetrics, async () => ({
    body: await metricsRegistry.metrics(),
  })),
];
