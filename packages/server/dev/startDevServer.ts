// The development entry: prepares the database, then starts the real server
// with fake providers, an adjustable clock and simulated drivers.
import { assertPortAvailable } from '../src/config/assertPortAvailable.ts';
import type { Environment } from '../src/config/environment.ts';
import { resolveUserPath } from '../src/config/settings.ts';
import { createDatabaseIfMissing } from '../src/db/createDatabase.ts';
import { openDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';
import { loadValhalla } from '../src/services/routing/router.ts';
import { startServer } from '../src/startServer.ts';
import { DEMO_RIDER_POSITION } from './demoTown/writeDemoTown.ts';
import type { DevContext } from './devContext.ts';
import { DEFAULT_SIMULATION_CONTROLS } from './devContract.ts';
import { createDevRouter } from './devRouter.ts';
import { parseDevSettings } from './devSettings.ts';
import { createFakes } from './fakes/createFakes.ts';
import { openFakeStore } from './fakes/fakeStore.ts';
import { startOffsetClock } from './fakes/offsetClock.ts';
import { seedCity } from './seed/seedCity.ts';
import { seedTestLogins } from './seed/testLogins.ts';
import { runSimulation } from './simulation/runSimulation.ts';

export async function startDevServer(environment: Environment): Promise<void> {
  const settings = parseDevSettings(environment);
  const { databaseUrl } = settings;
  await assertPortAvailable(settings.host, settings.port, 'PORT');
  await loadValhalla();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const store = openFakeStore(databaseUrl);
  const cityFilePath =
    environment.CITY_FILE &&
    resolveUserPath(environment, environment.CITY_FILE);
  const importDb = openDatabase(databaseUrl);
  const area = await seedCity({ db: importDb, settings }, store, cityFilePath);
  await importDb.sequelize.close();

  const clock = await startOffsetClock(store);
  const fakes = await createFakes({
    store,
    clock,
    publicUrl: settings.publicUrl,
  });
  const dev: DevContext = {
    area,
    clock,
    fakes,
    riderPosition: cityFilePath ? area.center : DEMO_RIDER_POSITION,
    controls: { ...DEFAULT_SIMULATION_CONTROLS },
  };
  const server = await startServer({
    settings,
    clock,
    providers: fakes.providers,
    logger: createLogger(settings.logLevel),
    createAdditionalRouters: context => [
      fakes.payments.router,
      createDevRouter(context, dev),
    ],
  });
  await seedTestLogins(server.context);
  if (environment.DEV_FLEET?.toLowerCase() !== 'off') {
    void runSimulation(server, dev);
  }
  console.log(
    `The API for ${area.name} is ready at http://localhost:${server.port}`
  );
}
