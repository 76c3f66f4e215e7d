// Creates and drops whole databases, through the server's `postgres` database.
import pg from 'pg';
import { addDefaultRole } from './connectionUrl.ts';

const INVALID_CATALOG_NAME = '3D000';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatements(
  databaseUrl: string,
  execute: (client: pg.Client) => Promise<unknown>
): Promise<void> {
  const client = new pg.Client({
    connectionString: addDefaultRole(databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await execute(client);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseUrl: string,
  templateName = 'template0'
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runStatements(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async client => {
      // Two servers may start at once on the same missing database.
      await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
      const existing = await client.query(
        'SELECT FROM pg_database WHERE datname = $1',
        [name]
      );
      if (existing.rowCount === 0) {
        await client.query(
          `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`
        );
      }
    }
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  try {
    await runStatements(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== INVALID_CATALOG_NAME
    ) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatements(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
  );
}
