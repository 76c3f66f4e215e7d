// `npm run city:import -- FILE` opens a city, or replaces its map and settings.
import { formatDistance } from '@evenfare/shared/format/measures';
import { formatTimeSpan } from '@evenfare/shared/format/time';
import { Command } from 'commander';
import { readEnvironment } from '../config/environment.ts';
import { parseStorageSettings, resolveUserPath } from '../config/settings.ts';
import { exitWithStartupError } from '../config/startupErrors.ts';
import { createDatabaseIfMissing } from '../db/createDatabase.ts';
import { openDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import {
  importCity,
  type ImportResult,
} from '../services/cities/importCity.ts';
import { createProgressPrinter } from './importProgress.ts';

function printSummary(
  { area, isNewArea, counts, trialRoute }: ImportResult,
  offeredClassCount: number
): void {
  console.log(
    `${isNewArea ? 'Opened' : 'Updated'} ${area.name} (area ${area.id}).`
  );
  for (const [noun, count] of Object.entries(counts)) {
    console.log(`  ${noun}: ${count.toLocaleString('en')}`);
  }
  const { origin, destination, distanceM, durationS } = trialRoute;
  console.log(
    `Trial route from ${origin.label} to ${destination.label}: ${formatDistance(distanceM, area.distanceUnit)}, ${formatTimeSpan(durationS)}.`
  );
  if (!area.active) {
    console.log(
      `The area is closed. Reopen it with PATCH /ops/areas/${area.id}.`
    );
  }
  if (offeredClassCount === 0) {
    console.log(
      `No active vehicle class is priced in ${area.currency}. Add one with PUT /ops/vehicle-classes/:id.`
    );
  }
}

async function runImport(cityFileArgument: string): Promise<void> {
  const environment = readEnvironment();
  const settings = parseStorageSettings(environment);
  await createDatabaseIfMissing(settings.databaseUrl);
  await migrateDatabase(settings.databaseUrl);

  const db = openDatabase(settings.databaseUrl);
  const { printProgress, stopPrinting } = createProgressPrinter();
  try {
    const result = await importCity(
      { db, settings },
      resolveUserPath(environment, cityFileArgument),
      {
        onProgress: printProgress,
      }
    ).finally(stopPrinting);
    const offeredClassCount = await db.VehicleClass.count({
      where: { active: true, currency: result.area.currency },
    });
    printSummary(result, offeredClassCount);
  } finally {
    await db.sequelize.close();
  }
}

await new Command('npm run city:import --')
  .description('Open a city, or replace its map and settings.')
  .argument('<file>', 'the city file (see docs/cities.md)')
  .showHelpAfterError()
  .action(runImport)
  .parseAsync()
  .catch(exitWithStartupError);
