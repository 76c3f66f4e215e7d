import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

/** One call to the payment provider, committed before the call is made. */
export interface PaymentOperationRow extends TableRow<PaymentOperationRow> {
  /** Also the idempotency key. */
  id: CreationOptional<string>;
  rideId: string;
  /** The zero-based index among the ride's operations. */
  sequence: number;
  kind: 'authorize' | 'capture' | 'release' | 'charge' | 'refund';
  status: 'pending' | 'succeeded' | 'declined';
  amountCents: number;
  /** null after the account is erased. */
  paymentMethodId: string | null;
  /** The hold of a capture or release, or the capture or charge of a refund. */
  parentId: string | null;
  /** The id that operations gave to a refund. */
  refundId: string | null;
  providerRef: string | null;
  expiresAt: Date | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

export function definePaymentOperationModel(sequelize: Sequelize) {
  return sequelize.define<PaymentOperationRow>('PaymentOperation', {
    id: createUuidKeyColumn(),
    rideId: DataTypes.UUID,
    sequence: DataTypes.INTEGER,
    kind: DataTypes.TEXT,
    status: DataTypes.TEXT,
    amountCents: DataTypes.INTEGER,
    paymentMethodId: DataTypes.UUID,
    parentId: DataTypes.UUID,
    refundId: DataTypes.TEXT,
    providerRef: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
    resolvedAt: DataTypes.DATE,
  });
}
