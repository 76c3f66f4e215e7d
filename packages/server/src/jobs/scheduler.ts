// Runs each job in its own loop, so a slow or failing job delays no other.
import { setTimeout as sleep } from 'node:timers/promises';
import { setMaxListeners } from 'node:events';
import { jobFailureCounter } from '../metrics.ts';
import type { ServiceContext } from '../services/context.ts';
import { accountJobs } from './accountJobs.ts';
import { cityJobs } from './cityJobs.ts';
import type { Job } from './job.ts';
import { noticeJobs } from './noticeJobs.ts';
import { paymentJobs } from './paymentJobs.ts';
import { rideJobs } from './rideJobs.ts';

// In dependency order: each job can create work for the later ones.
const jobs = [
  ...rideJobs,
  ...paymentJobs,
  ...noticeJobs,
  ...accountJobs,
  ...cityJobs,
];

async function runJob(context: ServiceContext, job: Job): Promise<void> {
  try {
    await job.run(context);
  } catch (error) {
    jobFailureCounter.inc({ job: job.name });
    context.logger.error({ err: error, job: job.name }, 'Job failed');
  }
}

const scheduledRuns = new Set<Promise<void>>();

/** Resolves once everything now due is done, including rows that a scheduled run has claimed. */
export async function runAllJobs(context: ServiceContext): Promise<void> {
  for (const job of jobs) {
    await runJob(context, job);
    await Promise.all(scheduledRuns);
  }
}

async function repeatJob(
  context: ServiceContext,
  job: Job,
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted) {
    if (context.changeFeed.isDatabaseReachable) {
      const run = runJob(context, job);
      scheduledRuns.add(run);
      await run;
      scheduledRuns.delete(run);
    }
    // Rejects only on abort, which the loop condition handles.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the loops and waits for runs in progress. */
export function startJobScheduler(
  context: ServiceContext
): () => Promise<void> {
  const controller = new AbortController();
  setMaxListeners(jobs.length, controller.signal);
  const loops = jobs.map(job => repeatJob(context, job, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
