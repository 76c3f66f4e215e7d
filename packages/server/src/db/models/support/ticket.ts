import type { Ticket } from '@evenfare/shared/contract/support';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface TicketRow extends TableRow<TicketRow> {
  id: CreationOptional<string>;
  userId: string;
  rideId: string | null;
  kind: Ticket['kind'];
  category: string;
  status: CreationOptional<Ticket['status']>;
  description: string | null;
  idempotencyKey: string | null;
  createdAt: Date;
  lastActivityAt: Date;
  lastMessageBody: string | null;
  messageCount: CreationOptional<number>;
  unreadCount: CreationOptional<number>;
  /** Sort key of the agents' queue: safety tickets first, then oldest first. */
  queueOrder: CreationOptional<string>;
  /** Sort key of the rider's list; renewed by every message. */
  activityOrder: CreationOptional<string>;
}

export function defineTicketModel(sequelize: Sequelize) {
  return sequelize.define<TicketRow>('SupportTicket', {
    id: createUuidKeyColumn(),
    userId: DataTypes.UUID,
    rideId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    category: DataTypes.TEXT,
    status: DataTypes.TEXT,
    description: DataTypes.TEXT,
    idempotencyKey: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    lastActivityAt: DataTypes.DATE,
    lastMessageBody: DataTypes.TEXT,
    messageCount: DataTypes.INTEGER,
    unreadCount: DataTypes.INTEGER,
    queueOrder: DataTypes.BIGINT,
    activityOrder: DataTypes.BIGINT,
  });
}
