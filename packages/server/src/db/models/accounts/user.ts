import type {
  NotificationSettings,
  User,
} from '@evenfare/shared/contract/account';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface UserRow extends TableRow<UserRow> {
  id: CreationOptional<string>;
  /** The normalised sign-in contact; null after erasure. */
  authSubject: string | null;
  name: string | null;
  phone: string | null;
  status: CreationOptional<User['status']>;
  defaultPaymentMethodId: string | null;
  notifications: CreationOptional<NotificationSettings>;
  pickupPin: CreationOptional<boolean>;
  createdAt: Date;
  deletionRequestedAt: Date | null;
  erasedAt: Date | null;
}

export function defineUserModel(sequelize: Sequelize) {
  return sequelize.define<UserRow>('User', {
    id: createUuidKeyColumn(),
    authSubject: DataTypes.TEXT,
    name: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    status: DataTypes.TEXT,
    defaultPaymentMethodId: DataTypes.UUID,
    notifications: DataTypes.JSONB,
    pickupPin: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
    deletionRequestedAt: DataTypes.DATE,
    erasedAt: DataTypes.DATE,
  });
}
