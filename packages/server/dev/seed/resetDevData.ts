import { updateCatalog } from '../../src/services/areas/catalog.ts';
import { endSessions } from '../../src/services/auth/sessions.ts';
import type { ServiceContext } from '../../src/services/context.ts';
import type { DevContext } from '../devContext.ts';
import { DEFAULT_SIMULATION_CONTROLS } from '../devContract.ts';
import { seedTestLogins } from './testLogins.ts';

/** Deletes every rider and ride, and restores the clock, city and controls. */
export async function resetDevData(
  context: ServiceContext,
  { area, clock, controls }: DevContext
): Promise<void> {
  const { db } = context;
  await updateCatalog(db, async transaction => {
    await endSessions(context, {}, transaction);
    await db.sequelize.query(
      'TRUNCATE users, sign_in_challenges, rate_limit_events, fakes.outbox_entries CASCADE',
      { transaction }
    );
    await db.ServiceArea.update(
      { active: true },
      { where: { id: area.id }, transaction }
    );
    await db.VehicleClass.update(
      { active: true },
      { where: { currency: area.currency }, transaction }
    );
  });
  await clock.resetOffset();
  Object.assign(controls, DEFAULT_SIMULATION_CONTROLS);
  await seedTestLogins(context);
}
