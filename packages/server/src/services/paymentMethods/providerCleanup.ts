// Ensures that the provider keeps no method that its rider cannot see: neither a
// deleted one, nor one whose save request was interrupted.
import pMap from 'p-map';
import { Op, type CreationAttributes } from 'sequelize';
import type { PaymentMethodRow } from '../../db/models/payments/paymentMethod.ts';
import type { PaymentMethodRequestRow } from '../../db/models/payments/paymentMethodRequest.ts';
import type { PaymentOutcome } from '../../ports/payments.ts';
import type { ServiceContext } from '../context.ts';
import {
  callProvider,
  REQUEST_PAYMENT_TIMEOUT_MS,
} from '../payments/callProvider.ts';

// Longer than any request or transaction that could still be using the row.
const CLEANUP_DELAY_MS = 60_000;
const CLEANUP_OPTIONS = { concurrency: 4, stopOnError: false };

const UNSETTLED_USE_SQL = `
  SELECT FROM payments JOIN payment_operations operation USING (ride_id)
  WHERE payments.user_id = $1 AND operation.payment_method_id = $2
    AND (payments.status = 'pending' OR payments.due_at IS NOT NULL)
  LIMIT 1`;

export function getCleanupDueAt({ clock }: ServiceContext): Date {
  return new Date(clock.now().getTime() + CLEANUP_DELAY_MS);
}

export async function sendSaveRequest(
  context: ServiceContext,
  { id, userId, token }: PaymentMethodRequestRow
): Promise<
  PaymentOutcome<{ attributes: CreationAttributes<PaymentMethodRow> }>
> {
  const outcome = await callProvider(
    context,
    REQUEST_PAYMENT_TIMEOUT_MS,
    provider => provider.saveMethod({ key: id, customerId: userId, token })
  );
  if (outcome.status !== 'succeeded') {
    return outcome;
  }
  const { kind, brand, last4, providerRef } = outcome;
  return {
    status: 'succeeded',
    attributes: { id, userId, kind, brand, last4, providerRef },
  };
}

/** Repeats the request, and stores the method that it saved as already deleted. */
export async function resolveInterruptedSave(
  context: ServiceContext,
  request: PaymentMethodRequestRow
): Promise<void> {
  const outcome = await sendSaveRequest(context, request);
  if (outcome.status === 'unknown') {
    return;
  }
  if (outcome.status === 'succeeded') {
    const now = context.clock.now();
    await context.db.PaymentMethod.bulkCreate(
      [{ ...outcome.attributes, deletedAt: now, removalDueAt: now }],
      { ignoreDuplicates: true }
    );
  }
  await request.destroy();
}

/** Does nothing while a hold or another operation on the method is unsettled. */
export async function removeAtProvider(
  context: ServiceContext,
  method: PaymentMethodRow
): Promise<void> {
  const { id, userId, providerRef } = method;
  const uses = await context.db.selectRows(UNSETTLED_USE_SQL, [userId, id]);
  if (uses.length > 0) {
    return;
  }
  const outcome = await callProvider(
    context,
    REQUEST_PAYMENT_TIMEOUT_MS,
    provider =>
      provider.removeMethod({
        key: `${id}-remove`,
        customerId: userId,
        methodRef: providerRef,
      })
  );
  if (outcome.status === 'declined') {
    context.logger.error(
      { paymentMethodId: id },
      'Payment provider declined removeMethod'
    );
  }
  if (outcome.status !== 'unknown') {
    await method.update({ removalDueAt: null });
  }
}

export async function runDueProviderCleanup(
  context: ServiceContext
): Promise<void> {
  const { db, clock } = context;
  // Moving a deadline claims its row, and schedules the retry.
  const [, requests] = await db.PaymentMethodRequest.update(
    { dueAt: getCleanupDueAt(context) },
    { where: { dueAt: { [Op.lte]: clock.now() } }, returning: true }
  );
  await pMap(
    requests,
    request => resolveInterruptedSave(context, request),
    CLEANUP_OPTIONS
  );

  const [, methods] = await db.PaymentMethod.update(
    { removalDueAt: getCleanupDueAt(context) },
    { where: { removalDueAt: { [Op.lte]: clock.now() } }, returning: true }
  );
  await pMap(
    methods,
    method => removeAtProvider(context, method),
    CLEANUP_OPTIONS
  );
}
