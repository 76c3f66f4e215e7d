// A private database and data directory, for tests and benchmarks.
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readEnvironment } from '../src/config/environment.ts';
import { parseStorageSettings } from '../src/config/settings.ts';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../src/db/createDatabase.ts';

/** Named as environment variables, so that it can be spread into a server's. */
export type TemporaryStorage = { DATABASE_URL: string; DATA_DIR: string };

/** Creates empty storage on the DATABASE_URL server, or a copy of `template`. */
export async function createTemporaryStorage(
  template?: TemporaryStorage
): Promise<TemporaryStorage> {
  const { databaseUrl } = parseStorageSettings(readEnvironment());
  const temporaryUrl = replaceDatabaseName(
    databaseUrl,
    `evenfare_test_${randomBytes(6).toString('hex')}`
  );
  await createDatabase(
    temporaryUrl,
    template && getDatabaseName(template.DATABASE_URL)
  );

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'evenfare-test-'));
  if (template) {
    await cp(template.DATA_DIR, dataDirectory, { recursive: true });
  }
  return { DATABASE_URL: temporaryUrl, DATA_DIR: dataDirectory };
}

export async function deleteTemporaryStorage(
  storage: TemporaryStorage
): Promise<void> {
  await dropDatabase(storage.DATABASE_URL);
  await rm(storage.DATA_DIR, { recursive: true });
}

export async function withTemporaryStorage<Result>(
  action: (storage: TemporaryStorage) => Promise<Result>
): Promise<Result> {
  const storage = await createTemporaryStorage();
  return action(storage).finally(() => deleteTemporaryStorage(storage));
}
