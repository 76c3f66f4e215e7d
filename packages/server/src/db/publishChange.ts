// Announces a change to every server. PostgreSQL delivers it on commit only.
import type { Transaction } from 'sequelize';
import { notifyChannel } from './batching/batchedWrites.ts';
import type { Database } from './database.ts';

export const CHANGES_CHANNEL = 'changes';
export const LOCATIONS_CHANNEL = 'locations';

export type Change =
  | { kind: 'ride'; rideId: string }
  | { kind: 'notice'; userId: string; noticeId: string }
  | { kind: 'account'; userId: string }
  | { kind: 'session_ended'; userId: string; sessionId: string }
  | { kind: 'ticket'; ticketId: string }
  | { kind: 'message'; userId: string; ticketId: string; sequence: number }
  | { kind: 'catalog' };

export function publishChange(
  db: Database,
  change: Change,
  transaction: Transaction
): Promise<void> {
  return notifyChannel(
    db,
    CHANGES_CHANNEL,
    JSON.stringify(change),
    transaction
  );
}
