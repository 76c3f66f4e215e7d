import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

interface RateLimitEventRow extends TableRow<RateLimitEventRow> {
  id: CreationOptional<string>;
  /** A keyed hash, so the table holds no contact or IP address. */
  keyHash: string;
  expiresAt: Date;
}

export function defineRateLimitEventModel(sequelize: Sequelize) {
  return sequelize.define<RateLimitEventRow>('RateLimitEvent', {
    id: createUuidKeyColumn(),
    keyHash: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  });
}
