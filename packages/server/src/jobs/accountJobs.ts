import { eraseSettledAccounts } from '../services/accounts/eraseSettledAccounts.ts';
import { deleteExpiredCredentials } from '../services/auth/deleteExpiredCredentials.ts';
import type { Job } from './job.ts';

export const accountJobs: Job[] = [
  {
    name: 'erase-settled-accounts',
    intervalMs: 2000,
    run: eraseSettledAccounts,
  },
  {
    name: 'delete-expired-credentials',
    intervalMs: 60_000,
    run: deleteExpiredCredentials,
  },
];
