import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { applyDueDeadlines } from './applyDueDeadlines.ts';
import { getNextDeadlineAt } from './deadlines.ts';
import { sweepRides } from './sweepRides.ts';

export function sweepDueDeadlines(context: ServiceContext): Promise<void> {
  return sweepRides(
    context,
    { nextDeadlineAt: { [Op.lte]: context.clock.now() } },
    async (ride, transaction) => {
      await applyDueDeadlines(context, ride, transaction);
      // Writes only if the stored value was too early, as after a change of rules.
      await ride.update(
        { nextDeadlineAt: getNextDeadlineAt(ride) },
        { transaction }
      );
    }
  );
}
