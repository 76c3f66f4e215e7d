// Reads everything that the console shows, through /dev and /ops.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { createApiClient } from '../../../server/dev/apiClient.ts';
import { callDevRoute } from '../../../server/dev/devClient.ts';
import type {
  DevState,
  SimulationControls,
} from '../../../server/dev/devContract.ts';

export function callDev<Result>(
  method: 'GET' | 'POST' | 'PATCH',
  path: string,
  body?: object
): Promise<Result> {
  return callDevRoute(location.origin, method, path, body);
}

export function updateControls(
  changes: Partial<SimulationControls>
): Promise<unknown> {
  return callDev('PATCH', '/dev/controls', changes);
}

export function advanceClock(advanceS: number): Promise<unknown> {
  return callDev('POST', '/dev/clock', { advanceS });
}

export async function fetchServerSnapshot() {
  const state = await callDev<DevState>('GET', '/dev/state');
  const callOps = createApiClient(location.origin, state.opsApiKey);
  const contact = state.latestRiderContact;
  const [outbox, rides, tickets, areas, riders] = await Promise.all([
    callDev<{ items: { channel: string; to: string; text: string }[] }>(
      'GET',
      '/dev/outbox'
    ),
    callOps(endpoints.listOpsRides, { query: {} }),
    callOps(endpoints.listOpsTickets, { query: { status: 'open' } }),
    callOps(endpoints.listOpsAreas, {}),
    contact ? callOps(endpoints.findOpsUsers, { query: { contact } }) : null,
  ]);
  return {
    ...state,
    callOps,
    outbox: outbox.items,
    rides: rides.items,
    tickets: tickets.items,
    areas: areas.items,
    rider: riders?.items[0],
  };
}

export type ServerSnapshot = Awaited<ReturnType<typeof fetchServerSnapshot>>;

export interface PanelProps {
  snapshot: ServerSnapshot;
}
