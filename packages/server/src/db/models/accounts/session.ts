import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

interface SessionRow extends TableRow<SessionRow> {
  id: CreationOptional<string>;
  userId: string;
  tokenHash: string;
  lastUsedAt: Date;
}

export function defineSessionModel(sequelize: Sequelize) {
  return sequelize.define<SessionRow>('Session', {
    id: createUuidKeyColumn(),
    userId: DataTypes.UUID,
    tokenHash: DataTypes.TEXT,
    lastUsedAt: DataTypes.DATE,
  });
}
