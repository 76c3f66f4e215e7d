// Builds one migrated template database with the test city. Each test file
// then works on its own copy.
import { buildFollowerPage } from '../../dev/buildFollowerPage.ts';
import {
  createTemporaryStorage,
  deleteTemporaryStorage,
} from '../../dev/temporaryStorage.ts';
import { parseStorageSettings } from '../../src/config/settings.ts';
import { exitWithStartupError } from '../../src/config/startupErrors.ts';
import { openDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { seedTestCity } from './testCity.ts';

export default async function createTemplateStorage(project) {
  const storage = await createTemporaryStorage().catch(exitWithStartupError);
  await buildFollowerPage();
  await migrateDatabase(storage.DATABASE_URL);
  const db = openDatabase(storage.DATABASE_URL);
  await seedTestCity({ db, settings: parseStorageSettings(storage) });
  await db.sequelize.close();

  project.provide('templateStorage', storage);
  return () => deleteTemporaryStorage(storage);
}
