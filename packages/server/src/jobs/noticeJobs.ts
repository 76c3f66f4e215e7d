import type { Job } from './job.ts';

export const noticeJobs: Job[] = [];
