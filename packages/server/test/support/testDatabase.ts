import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  replaceDatabaseName,
} from '../../src/db/createDatabase.ts';
import { parseDevSettings } from '../../dev/devSettings.ts';
import { readEnvironment } from '../../src/config/environment.ts';

/** Creates a uniquely named database on the DATABASE_URL server and returns its URL. */
export async function createTestDatabase(templateName?: string) {
  const { databaseUrl } = parseDevSettings(readEnvironment());
  const testUrl = replaceDatabaseName(
    databaseUrl,
    `evenfare_test_${randomBytes(6).toString('hex')}`
  );
  await createDatabase(testUrl, templateName);
  return testUrl;
}
