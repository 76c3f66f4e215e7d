import type { Message } from '@evenfare/shared/contract/support';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableRow } from '../columns.ts';

export interface MessageRow extends TableRow<MessageRow> {
  ticketId: string;
  /** 1-based index within the ticket. */
  sequence: number;
  clientId: string;
  sender: Message['from'];
  body: string;
  at: Date;
}

export function defineMessageModel(sequelize: Sequelize) {
  return sequelize.define<MessageRow>('SupportMessage', {
    ticketId: { type: DataTypes.UUID, primaryKey: true },
    sequence: { type: DataTypes.INTEGER, primaryKey: true },
    clientId: DataTypes.TEXT,
    sender: DataTypes.TEXT,
    body: DataTypes.TEXT,
    at: DataTypes.DATE,
  });
}
