import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

/** A `saveMethod` call whose outcome is not yet recorded. */
export interface PaymentMethodRequestRow extends TableRow<PaymentMethodRequestRow> {
  /** The idempotency key, and the id of the resulting method. */
  id: CreationOptional<string>;
  userId: string;
  token: string;
  dueAt: Date;
}

export function definePaymentMethodRequestModel(sequelize: Sequelize) {
  return sequelize.define<PaymentMethodRequestRow>('PaymentMethodRequest', {
    id: createUuidKeyColumn(),
    userId: DataTypes.UUID,
    token: DataTypes.TEXT,
    dueAt: DataTypes.DATE,
  });
}
