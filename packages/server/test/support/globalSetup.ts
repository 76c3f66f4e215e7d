// Builds one migrated template database with the test city. Each test file
// then works on its own copy.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildFollowerPage } from '../../dev/buildFollowerPage.ts';
import { dropDatabase, getDatabaseName } from '../../src/db/createDatabase.ts';
import { openDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { seedTestCity } from './testCity.ts';
import { createTestDatabase } from './testDatabase.ts';

export default async function createTemplateDatabase(project) {
  const databaseUrl = await createTestDatabase();
  const dataDirectory = await mkdtemp(
    path.join(tmpdir(), 'evenfare-template-')
  );
  await migrateDatabase(databaseUrl);
  const db = openDatabase(databaseUrl);
  await seedTestCity({ db, settings: { databaseUrl, dataDirectory } });
  await db.sequelize.close();
  await buildFollowerPage();

  project.provide('templateDatabaseName', getDatabaseName(databaseUrl));
  project.provide('templateDataDirectory', dataDirectory);

  return async () => {
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true });
  };
}
