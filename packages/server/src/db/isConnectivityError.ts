import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE classes: connection exception, insufficient resources, operator
// intervention (which includes statement timeouts), idle transaction timeout.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03)/;

/** True when a query failed because PostgreSQL was unreachable or overloaded. */
export function isConnectivityError(error: unknown): boolean {
  if (error instanceof ConnectionError) {
    return true;
  }
  if (!(error instanceof DatabaseError)) {
    return false;
  }
  const cause: Error & { code?: string; severity?: string } = error.parent;
  // Only errors sent by PostgreSQL have a severity; the rest are transport errors.
  return (
    cause.severity === undefined || UNAVAILABLE_SQLSTATE.test(cause.code ?? '')
  );
}
