import { listAreas } from './areas/catalog.ts';
import type { ServiceContext } from './context.ts';
import { createUnavailableError } from './errors.ts';
import { getRouter } from './routing/router.ts';

/** A booking needs the database, and the routing files of every open area. */
export async function assertReady(context: ServiceContext): Promise<void> {
  try {
    await context.db.sequelize.authenticate();
    const openAreas = (await listAreas(context)).filter(area => area.active);
    await Promise.all(
      openAreas.map(area => getRouter(context.settings, area.datasetId))
    );
  } catch (error) {
    context.logger.warn({ err: error }, 'Readiness check failed');
    throw createUnavailableError();
  }
}
