import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE classes: connection exception, insufficient resources, operator
// intervention (which includes statement timeouts), idle transaction timeout.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03)/;

// pg's own transport errors have no class or code.
const TRANSPORT_ERROR_MESSAGE =
  /^(Connection terminated|Query read timeout|Client .* is not queryable)|\b(ECONNRESET|EPIPE|ETIMEDOUT)\b/;

/** True when a query failed because PostgreSQL was unreachable or overloaded. */
export function isConnectivityError(error: unknown): boolean {
  const driverError = error instanceof DatabaseError ? error.parent : error;
  if (driverError instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(driverError.code ?? '');
  }
  if (error instanceof ConnectionError || error instanceof DatabaseError) {
    return true;
  }
  // Sequelize does not wrap the errors of a new connection's setup queries.
  return error instanceof Error && TRANSPORT_ERROR_MESSAGE.test(error.message);
}
