// One job for each channel, so that a slow vendor does not delay the other.
import { deliverOutbox } from '../services/notices/deliverOutbox.ts';
import type { Job } from './job.ts';

export const noticeJobs: Job[] = [
  {
    name: 'push-delivery',
    intervalMs: 500,
    run: context => deliverOutbox(context, 'push'),
  },
  {
    name: 'mail-and-sms-delivery',
    intervalMs: 1000,
    run: context => deliverOutbox(context, 'contact'),
  },
];
