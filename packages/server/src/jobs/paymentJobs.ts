import { runDueProviderCleanup } from '../services/paymentMethods/providerCleanup.ts';
import { settleDueRides } from '../services/payments/settleDueRides.ts';
import type { Job } from './job.ts';

export const paymentJobs: Job[] = [
  { name: 'settle-rides', intervalMs: 500, run: settleDueRides },
  {
    name: 'clean-up-payment-methods',
    intervalMs: 15_000,
    run: runDueProviderCleanup,
  },
];
