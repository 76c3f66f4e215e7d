import { deleteExpiredQuotes } from '../services/quotes/storedQuotes.ts';
import { sweepUnservableRides } from '../services/rides/cancelUnassignedRides.ts';
import { sweepDueDeadlines } from '../services/rides/sweepDueDeadlines.ts';
import type { Job } from './job.ts';

export const rideJobs: Job[] = [
  { name: 'unservable-rides', intervalMs: 1000, run: sweepUnservableRides },
  { name: 'ride-deadlines', intervalMs: 500, run: sweepDueDeadlines },
  { name: 'expired-quotes', intervalMs: 10_000, run: deleteExpiredQuotes },
];
