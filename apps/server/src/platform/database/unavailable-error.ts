import pg from 'pg';

/** The same request can succeed later, so it is answered with HTTP 503. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

const TRANSIENT_SQLSTATE_PREFIXES = [
  '080', // Connection exception
  '25006', // Read-only transaction, on a former primary after a failover
  '25P03', // Idle-in-transaction timeout
  '40', // Deadlock or serialization failure
  '53', // Disk full, out of memory or too many connections
  '57', // Statement timeout or shutdown
];

/** Whether a query failed because of the database's state, and not because of the query. */
export function isTransientQueryError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  }
  // pg reports a lost connection as a plain Error, and a parameter it cannot encode as one of these.
  return !(error instanceof TypeError || error instanceof RangeError);
}
