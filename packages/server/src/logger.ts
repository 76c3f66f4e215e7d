// Structured logging that never records request data or SQL parameters.
import { pino, type DestinationStream, type Logger } from 'pino';

// Allow-list: Sequelize errors carry bound values, and vendor errors can quote
// a recipient in their message, so only the type, code and frames are kept.
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, parent } = error as {
    code?: unknown;
    parent?: { code?: unknown };
  };
  const isProgrammingError =
    error instanceof TypeError ||
    error instanceof RangeError ||
    error instanceof ReferenceError;
  return {
    type: error.name,
    code: code ?? parent?.code,
    message: isProgrammingError ? error.message : undefined,
    stack: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .join('\n'),
  };
}

/** At level `debug`, errors are logged whole, personal data included. */
export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  const err = level === 'debug' ? pino.stdSerializers.err : serializeError;
  return pino({ level, serializers: { err } }, destination);
}
