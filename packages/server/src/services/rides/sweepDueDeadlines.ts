import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { applyDueDeadlines } from './applyDueDeadlines.ts';
import { sweepRides } from './sweepRides.ts';

export function sweepDueDeadlines(context: ServiceContext): Promise<void> {
  return sweepRides(
    context,
    { nextDeadlineAt: { [Op.lte]: context.clock.now() } },
    (ride, transaction) => applyDueDeadlines(context, ride, transaction)
  );
}
