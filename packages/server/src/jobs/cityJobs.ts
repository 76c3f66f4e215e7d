import type { Job } from './job.ts';

export const cityJobs: Job[] = [];
