// The dependencies that every service function receives as its first argument.
import type { Logger } from 'pino';
import type { Settings, StorageSettings } from '../config/settings.ts';
import type { ChangeFeed } from '../db/changeFeed.ts';
import type { Database } from '../db/database.ts';
import type { Clock } from '../ports/clock.ts';
import type { Providers } from '../ports/providers.ts';

/** Sufficient for the command-line scripts, which run without providers. */
export interface StorageContext {
  settings: StorageSettings;
  db: Database;
}

export interface ServiceContext extends StorageContext {
  settings: Settings;
  clock: Clock;
  providers: Providers;
  logger: Logger;
  changeFeed: ChangeFeed;
}
