// Builds every fake provider on one store.
import type pg from 'pg';
import type { Clock } from '../../src/ports/clock.ts';
import type { Providers } from '../../src/ports/providers.ts';
import { createFakeOutbox } from './fakeOutbox.ts';
import { createFakePayments } from './payments/createFakePayments.ts';

export async function createFakes(options: {
  store: pg.Pool;
  clock: Clock;
  publicUrl: string;
}) {
  const outbox = await createFakeOutbox(options.store);
  const payments = await createFakePayments(options);
  const providers: Providers = {
    ...outbox.senders,
    payments: payments.provider,
  };
  return { outbox, payments, providers };
}

export type Fakes = Awaited<ReturnType<typeof createFakes>>;
