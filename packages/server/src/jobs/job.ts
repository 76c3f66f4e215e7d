import type { ServiceContext } from '../services/context.ts';

/** Periodic work. It must be safe to run concurrently on any number of servers. */
export interface Job {
  name: string;
  intervalMs: number;
  /** Processes everything that is due at `context.clock.now()`. */
  run: (context: ServiceContext) => Promise<unknown>;
}
