import type { PaymentMethodSummary } from '@evenfare/shared/contract/payments';
import { DataTypes, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface PaymentMethodRow extends TableRow<PaymentMethodRow> {
  id: string;
  userId: string;
  kind: PaymentMethodSummary['kind'];
  brand: string;
  last4: string;
  providerRef: string;
  /** The row outlives its deletion, because receipts print `last4`. */
  deletedAt: Date | null;
  /** Set from deletion until the provider confirms the removal. */
  removalDueAt: Date | null;
}

export function definePaymentMethodModel(sequelize: Sequelize) {
  return sequelize.define<PaymentMethodRow>('PaymentMethod', {
    id: createUuidKeyColumn(),
    userId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    brand: DataTypes.TEXT,
    last4: DataTypes.TEXT,
    providerRef: DataTypes.TEXT,
    deletedAt: DataTypes.DATE,
    removalDueAt: DataTypes.DATE,
  });
}
