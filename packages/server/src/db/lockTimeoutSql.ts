// Above a slow commit, and below PostgreSQL's deadlock_timeout, which could abort
// the other transaction.
const LOCK_TIMEOUT_MS = 750;

/** Makes a transaction that holds many riders' rows fail instead of waiting long for a lock. */
export const LOCK_TIMEOUT_SQL = `set_config('lock_timeout', '${LOCK_TIMEOUT_MS}', true)`;
