import type { ServiceContext } from '../context.ts';
import { cancelRidesForDeletion } from '../rides/cancelRidesForDeletion.ts';
import { lockUser } from './lockUser.ts';
import { saveUserChange } from './saveUserChange.ts';

/** Cancels the rides that have not started. A job erases the account once it is settled. */
export function requestAccountDeletion(
  context: ServiceContext,
  userId: string,
  maxFeeCents: number | null
): Promise<void> {
  return context.db.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    await cancelRidesForDeletion(context, userId, maxFeeCents, transaction);
    const deletionRequestedAt = user.deletionRequestedAt ?? context.clock.now();
    await saveUserChange(context, user, { deletionRequestedAt }, transaction);
  });
}
