import type { PaymentStatus } from '@evenfare/shared/contract/payments';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

/** One row for each ride: the summary of its operations, and its next deadline. */
export interface PaymentRow extends TableRow<PaymentRow> {
  id: CreationOptional<string>;
  rideId: string;
  userId: string;
  currency: string;
  /** null once nothing is held or charged. */
  status: PaymentStatus | null;
  amountCents: number;
  /** The provider's reference for the latest hold, capture or charge. */
  providerRef: string | null;
  owingCents: number;
  isHoldFailed: boolean;
  /** The method that the rider asked to try after a decline; used once. */
  retryMethodId: string | null;
  writtenOffAt: Date | null;
  /** When settlement must next run; null if it has nothing to do. */
  dueAt: Date | null;
}

export function definePaymentModel(sequelize: Sequelize) {
  return sequelize.define<PaymentRow>('Payment', {
    id: createUuidKeyColumn(),
    rideId: DataTypes.UUID,
    userId: DataTypes.UUID,
    currency: DataTypes.TEXT,
    status: DataTypes.TEXT,
    amountCents: DataTypes.INTEGER,
    providerRef: DataTypes.TEXT,
    owingCents: DataTypes.INTEGER,
    isHoldFailed: DataTypes.BOOLEAN,
    retryMethodId: DataTypes.UUID,
    writtenOffAt: DataTypes.DATE,
    dueAt: DataTypes.DATE,
  });
}
