/** A rejected city. `message` names the cause for the operator. */
export class CityImportError extends Error {
  override name = 'CityImportError';
}

/** The error's message, on one line. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/\s*\n\s*/g, ' ');
}
