// Loads Valhalla and keeps one router (a Valhalla Actor) for each dataset.
import { access } from 'node:fs/promises';
import type { Actor } from '@valhallajs/valhallajs';
import {
  ConfigurationError,
  type StorageSettings,
} from '../../config/settings.ts';
import { getDatasetPaths } from '../cities/datasetFiles.ts';
import { describeError } from '../cities/importError.ts';
import { createRouterConfig } from './valhallaConfig.ts';

export type Router = Actor;

/** No request has a `date_time`, so results are the same at any hour. */
export const CAR_COSTING = { costing: 'auto' };

// Entries are never evicted. The binding keys its native state by the Actor's
// address, so a new Actor at a freed address would route on the old map.
const routersByArchivePath = new Map<string, Router>();

/** Imported on demand, because the package throws on an unsupported system. */
export async function loadValhalla() {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (error) {
    throw new ConfigurationError([
      `The Valhalla router cannot load (${describeError(error)}). Use Linux with glibc 2.28, libbsd, libselinux and libcrypt, macOS 15 on Apple silicon, or WSL on Windows.`,
    ]);
  }
}

export async function getRouter(
  settings: StorageSettings,
  datasetId: string
): Promise<Router> {
  const { routingArchivePath } = getDatasetPaths(settings, datasetId);
  const cachedRouter = routersByArchivePath.get(routingArchivePath);
  if (cachedRouter) {
    return cachedRouter;
  }
  // Valhalla would report a missing archive as "no road near this place".
  await access(routingArchivePath);
  const valhalla = await loadValhalla();
  // A concurrent call may have created the router meanwhile.
  const router =
    routersByArchivePath.get(routingArchivePath) ??
    new valhalla.Actor(createRouterConfig(routingArchivePath));
  routersByArchivePath.set(routingArchivePath, router);
  return router;
}

const NO_PATH_ERROR_CODES = new Set([
  154, // The distance exceeds the limit.
  171, // A location has no road nearby.
  442, // The locations are not connected.
]);

/** Resolves to null if Valhalla finds no path. Any other error is rethrown. */
export async function catchNoPath<Response>(
  request: Promise<unknown>
): Promise<Response | null> {
  try {
    return (await request) as Response;
  } catch (error) {
    if (NO_PATH_ERROR_CODES.has((error as { code: number }).code)) {
      return null;
    }
    throw error;
  }
}
