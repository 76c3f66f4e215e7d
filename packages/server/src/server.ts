// The production entry: checks the settings, loads the operator's providers,
// migrates, serves, and drains on SIGTERM.
import { assertPortAvailable } from './config/assertPortAvailable.ts';
import { readEnvironment } from './config/environment.ts';
import { loadProviders } from './config/loadProviders.ts';
import { ConfigurationError, parseSettings } from './config/settings.ts';
import { exitWithStartupError } from './config/startupErrors.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { loadValhalla } from './services/routing/router.ts';
import { startServer, type RunningServer } from './startServer.ts';

// Below the 30 s after which process managers usually send SIGKILL.
const DRAIN_TIMEOUT_MS = 25_000;

/** Reports the problems of every check together, not only the first. */
async function loadConfiguration() {
  const environment = readEnvironment();
  const checks = [
    Promise.resolve(environment).then(parseSettings),
    loadProviders(environment),
    loadValhalla(),
  ] as const;
  const problems = (await Promise.allSettled(checks))
    .filter(result => result.status === 'rejected')
    .map(result => (result.reason as Error).message);
  if (problems.length > 0) {
    throw new ConfigurationError(['Evenfare cannot start:', ...problems]);
  }
  const [settings, providers] = await Promise.all(checks);
  return { settings, providers };
}

function drainOnSignal(server: RunningServer): void {
  const { logger } = server.context;
  let isDraining = false;

  function handleSignal(signal: NodeJS.Signals): void {
    // npm forwards a signal that the process group has already delivered.
    if (isDraining) {
      return;
    }
    isDraining = true;
    logger.info({ signal }, 'Draining');
    setTimeout(() => {
      logger.error(`Draining exceeded ${DRAIN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, DRAIN_TIMEOUT_MS);
    void server.stop().then(() => process.exit(0));
  }

  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
}

try {
  const { settings, providers } = await loadConfiguration();
  const logger = createLogger(settings.logLevel);
  await assertPortAvailable(settings.host, settings.port, 'PORT');
  const appliedMigrations = await migrateDatabase(settings.databaseUrl);
  const server = await startServer({
    settings,
    providers,
    logger,
    clock: { now: () => new Date() },
  });
  drainOnSignal(server);
  logger.info({ port: server.port, appliedMigrations }, 'Server is ready');
} catch (error) {
  exitWithStartupError(error);
}
