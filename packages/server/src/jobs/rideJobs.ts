import type { Job } from './job.ts';

export const rideJobs: Job[] = [];
