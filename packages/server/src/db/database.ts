// Creates the connection pool and binds the models to it.
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { queueTransactionQueries } from './batching/queueTransactionQueries.ts';
import { addDefaultRole } from './connectionUrl.ts';
import { defineAccountModels } from './models/accounts/index.ts';
import { defineCityModels } from './models/cities/index.ts';
import { definePaymentModels } from './models/payments/index.ts';
import { defineRideModels } from './models/rides/index.ts';
import { defineSupportModels } from './models/support/index.ts';

const CONNECT_TIMEOUT_MS = 4000;
const POOL_ACQUIRE_TIMEOUT_MS = 8000;

interface DatabaseOptions {
  poolSize?: number;
  /** 0 disables the timeout, for migrations and imports. */
  queryTimeoutMs?: number;
}

export function openDatabase(
  databaseUrl: string,
  { poolSize = 4, queryTimeoutMs = 0 }: DatabaseOptions = {}
) {
  const sequelize = new Sequelize(addDefaultRole(databaseUrl), {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: poolSize, acquire: POOL_ACQUIRE_TIMEOUT_MS, idle: 60_000 },
    dialectOptions: {
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      // Enforced by the client, so it also covers a stalled network.
      query_timeout: queryTimeoutMs,
      statement_timeout: queryTimeoutMs,
      // Releases the row locks of a server that lost its connection.
      idle_in_transaction_session_timeout: 2 * queryTimeoutMs,
    },
  });
  queueTransactionQueries(sequelize);

  return {
    sequelize,
    ...defineAccountModels(sequelize),
    ...defineCityModels(sequelize),
    ...definePaymentModels(sequelize),
    ...defineRideModels(sequelize),
    ...defineSupportModels(sequelize),

    /** Runs raw SQL with `$1`-style parameters and returns its rows. */
    selectRows<Row extends object>(
      sql: string,
      bind: unknown[] = [],
      transaction?: Transaction
    ): Promise<Row[]> {
      return sequelize.query<Row>(sql, {
        bind,
        transaction,
        type: QueryTypes.SELECT,
      });
    },
  };
}

export type Database = ReturnType<typeof openDatabase>;
