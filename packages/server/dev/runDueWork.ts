// Finishes everything that is due, including work that another server has claimed.
import { setTimeout as sleep } from 'node:timers/promises';
import { addSeconds } from '@evenfare/shared/rules/instant';
import pMap from 'p-map';
import { Op } from 'sequelize';
import { runAllJobs } from '../src/jobs/scheduler.ts';
import type { ServiceContext } from '../src/services/context.ts';
import {
  resumeSettlement,
  SETTLEMENT_LEASE_S,
} from '../src/services/payments/settleDueRides.ts';

const SETTLEMENT_CONCURRENCY = 4;
// Bounded, because a stopped server never delivers the messages that it claimed.
const DELIVERY_TIMEOUT_MS = 1000;
const POLL_INTERVAL_MS = 20;

/** Settlement is idempotent, so it can repeat what the lease's holder is doing. */
async function resumeLeasedSettlements(context: ServiceContext): Promise<void> {
  const leaseEnd = addSeconds(context.clock.now(), SETTLEMENT_LEASE_S);
  const payments = await context.db.Payment.findAll({
    where: { dueAt: { [Op.lte]: leaseEnd } },
  });
  if (payments.length > 0) {
    await pMap(payments, ({ rideId }) => resumeSettlement(context, rideId), {
      concurrency: SETTLEMENT_CONCURRENCY,
    });
    // An outcome can queue a notice, or let an erasure proceed.
    await runAllJobs(context);
  }
}

async function waitForEmptyOutbox({ db }: ServiceContext): Promise<void> {
  const timeout = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
  while (!timeout.aborted && (await db.OutboxMessage.count()) > 0) {
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function runDueWork(context: ServiceContext): Promise<void> {
  await runAllJobs(context);
  await resumeLeasedSettlements(context);
  await waitForEmptyOutbox(context);
}
