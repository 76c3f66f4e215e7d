// A push, mail or SMS message that has not been delivered yet.
import type { NotificationSettings } from '@evenfare/shared/contract/account';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import type { PushMessage } from '../../../ports/messaging.ts';
import type { TableRow } from '../columns.ts';

export interface OutboxMessageRow extends TableRow<OutboxMessageRow> {
  id: CreationOptional<string>;
  userId: string;
  /** `contact` is mail or SMS, according to the sign-in contact. */
  channel: 'push' | 'contact';
  /** The notification setting that must be on at delivery. */
  toggle: keyof NotificationSettings;
  content: PushMessage;
  attemptCount: CreationOptional<number>;
  nextAttemptAt: Date;
}

export function defineOutboxMessageModel(sequelize: Sequelize) {
  return sequelize.define<OutboxMessageRow>('OutboxMessage', {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    userId: DataTypes.UUID,
    channel: DataTypes.TEXT,
    toggle: DataTypes.TEXT,
    content: DataTypes.JSONB,
    attemptCount: DataTypes.INTEGER,
    nextAttemptAt: DataTypes.DATE,
  });
}
