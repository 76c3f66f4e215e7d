// Applies the SQL in migrations/ in file name order, in one transaction.
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Transaction } from 'sequelize';
import { Umzug } from 'umzug';
import { acquireAdvisoryLock } from './advisoryLock.ts';
import { openDatabase, type Database } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url)
);

function createMigrator(db: Database, transaction: Transaction) {
  return new Umzug({
    logger: undefined,
    migrations: {
      glob: ['*.{ts,js}', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name: fileName }) => ({
        // Without the extension, source and compiled runs record the same name.
        name: fileName.replace(/\.[tj]s$/, ''),
        async up() {
          const moduleUrl = pathToFileURL(
            `${MIGRATIONS_DIRECTORY}/${fileName}`
          );
          const { sql } = (await import(moduleUrl.href)) as { sql: string };
          await db.sequelize.query(sql, { transaction, raw: true });
        },
      }),
    },
    // Umzug's SequelizeStorage cannot join a transaction.
    storage: {
      async executed() {
        const rows = await db.selectRows<{ name: string }>(
          'SELECT name FROM migrations ORDER BY name',
          [],
          transaction
        );
        return rows.map(row => row.name);
      },
      async logMigration({ name }) {
        await db.selectRows(
          'INSERT INTO migrations VALUES ($1)',
          [name],
          transaction
        );
      },
      async unlogMigration({ name }) {
        await db.selectRows(
          'DELETE FROM migrations WHERE name = $1',
          [name],
          transaction
        );
      },
    },
  });
}

/** Returns the names of the migrations applied, up to `lastName` if given. */
export async function migrateDatabase(
  databaseUrl: string,
  lastName?: string
): Promise<string[]> {
  const db = openDatabase(databaseUrl);
  try {
    return await db.sequelize.transaction(async transaction => {
      await acquireAdvisoryLock(db, 'migrations', transaction);
      await db.sequelize.query(
        'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
        { transaction }
      );
      const applied = await createMigrator(db, transaction).up(
        lastName ? { to: lastName } : {}
      );
      return applied.map(migration => migration.name);
    });
  } finally {
    await db.sequelize.close();
  }
}
