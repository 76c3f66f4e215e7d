import type { Notice } from '@evenfare/shared/contract/notices';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface NoticeRow extends TableRow<NoticeRow> {
  id: CreationOptional<string>;
  /** Creation order. */
  sequence: CreationOptional<string>;
  userId: string;
  rideId: string | null;
  kind: Notice['kind'];
  title: string;
  message: string;
  at: Date;
  readAt: Date | null;
}

export function defineNoticeModel(sequelize: Sequelize) {
  return sequelize.define<NoticeRow>('Notice', {
    id: createUuidKeyColumn(),
    sequence: DataTypes.BIGINT,
    userId: DataTypes.UUID,
    rideId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    message: DataTypes.TEXT,
    at: DataTypes.DATE,
    readAt: DataTypes.DATE,
  });
}
