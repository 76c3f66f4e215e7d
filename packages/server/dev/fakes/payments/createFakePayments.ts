import type pg from 'pg';
import type { Clock } from '../../../src/ports/clock.ts';
import { createFakeLedger } from './fakeLedger.ts';
import { createFakePaymentsRouter } from './fakePaymentsRouter.ts';
import { createFakeProvider } from './fakeProvider.ts';

export async function createFakePayments(options: {
  store: pg.Pool;
  clock: Clock;
  publicUrl: string;
}) {
  const ledger = await createFakeLedger(options.store);
  return {
    ledger,
    provider: createFakeProvider(ledger, options.clock, options.publicUrl),
    router: createFakePaymentsRouter(ledger),
  };
}
