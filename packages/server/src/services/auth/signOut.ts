import type { ServiceContext } from '../context.ts';
import { endSessions } from './sessions.ts';

export function signOut(
  context: ServiceContext,
  sessionId: string
): Promise<void> {
  return context.db.sequelize.transaction(transaction =>
    endSessions(context, { id: sessionId }, transaction)
  );
}
