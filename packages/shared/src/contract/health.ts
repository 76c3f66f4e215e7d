// Probes and metrics for whoever runs the server.
import { z } from 'zod';
import type { EndpointTable } from './endpoint.ts';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthEndpoints = {
  checkLiveness: {
    method: 'get',
    path: '/healthz',
    access: 'public',
    summary: 'Check that the process is up',
    status: 200,
    response: healthSchema,
  },
  checkReadiness: {
    method: 'get',
    path: '/readyz',
    access: 'public',
    summary: 'Check that this server can serve a booking',
    status: 200,
    response: healthSchema,
  },
  getMetrics: {
    method: 'get',
    path: '/metrics',
    access: 'ops',
    summary: 'Get Prometheus metrics',
    status: 200,
    contentType: 'text/plain',
  },
} as const satisfies EndpointTable;
