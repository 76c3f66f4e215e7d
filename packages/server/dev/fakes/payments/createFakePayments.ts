import { Router } from 'express';
import type pg from 'pg';
import type { Clock } from '../../../src/ports/clock.ts';

export function createFakePayments(_options: {
  store: pg.Pool;
  clock: Clock;
  publicUrl: string;
}) {
  return Promise.resolve({ provider: {}, router: Router() });
}
