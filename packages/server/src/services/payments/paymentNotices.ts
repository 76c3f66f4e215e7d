// The notices that a payment outcome sends to the rider.
import { formatMoney } from '@evenfare/shared/format/money';
import type { Transaction } from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { createNotice } from '../notices/createNotice.ts';
import type { PaymentOperation } from './ledger.ts';

export async function notifyOfOperation(
  context: ServiceContext,
  ride: RideAttributes,
  { kind, status, amountCents }: PaymentOperation,
  transaction: Transaction
): Promise<void> {
  if (kind === 'authorize' && status === 'declined' && !ride.endedAt) {
    await createNotice(
      context,
      ride,
      {
        kind: 'hold_failed',
        title: 'Please update your payment method',
        message:
          'We couldn’t renew the hold for your scheduled ride. Your car is still coming. Please add or choose another payment method.',
      },
      transaction
    );
  }
  if (kind === 'refund' && status === 'succeeded') {
    await createNotice(
      context,
      ride,
      {
        kind: 'refunded',
        title: 'Refund sent',
        message: `We refunded ${formatMoney(amountCents, ride.currency)}. Your bank may take a few days to show it.`,
      },
      transaction
    );
  }
}

export function notifyOfDebt(
  context: ServiceContext,
  ride: RideAttributes,
  owingCents: number,
  transaction: Transaction
): Promise<void> {
  return createNotice(
    context,
    ride,
    {
      kind: 'payment_failed',
      title: 'Payment failed',
      message: `We couldn’t charge ${formatMoney(owingCents, ride.currency)} for your ride. Update your payment method to book again.`,
    },
    transaction
  );
}
