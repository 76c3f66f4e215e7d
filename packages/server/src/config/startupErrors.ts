// Turns the usual start-up failures into one line that includes the remedy.
import { ConfigurationError } from './settings.ts';

const DATABASE_URL_REMEDY =
  'set DATABASE_URL=postgres://user:password@host:5432/database in .env';
const UNREACHABLE_CODES = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ETIMEDOUT',
  'ECONNRESET',
  '57P03',
];

/** Returns null for an error with no known remedy. */
function describeStartupError(error: Error): string | null {
  if (error instanceof ConfigurationError || error.name === 'CityImportError') {
    return error.message;
  }
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (
    UNREACHABLE_CODES.includes(code) ||
    /timeout expired|Connection terminated/.test(message)
  ) {
    return `PostgreSQL is unreachable (${message || code}). Start it, or ${DATABASE_URL_REMEDY}.`;
  }
  if (code === '28P01' || message.startsWith('SASL:')) {
    return `PostgreSQL needs a password, and it is missing or wrong: ${DATABASE_URL_REMEDY}.`;
  }
  if (code === '28000') {
    return `PostgreSQL rejected the role (${message}). Create it with "sudo -u postgres createuser --createdb --pwprompt NAME", and ${DATABASE_URL_REMEDY}.`;
  }
  if (code === '42501') {
    return `The PostgreSQL role lacks a privilege (${message}). As an administrator run "ALTER ROLE name CREATEDB", or make the role the database's owner.`;
  }
  if (code === '3D000') {
    return `PostgreSQL reports that ${message}. Create it with "createdb", or ${DATABASE_URL_REMEDY}.`;
  }

  // Sequelize wraps the driver's error in `parent`, and Umzug in `cause`.
  const wrappedError = 'parent' in error ? error.parent : error.cause;
  return wrappedError instanceof Error
    ? describeStartupError(wrappedError)
    : null;
}

export function exitWithStartupError(error: unknown): never {
  const description =
    error instanceof Error ? describeStartupError(error) : null;
  console.error(description ?? error);
  process.exit(1);
}
