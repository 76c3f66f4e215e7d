/** A rejected city. `message` names the cause for the operator. */
export class CityImportError extends Error {
  override name = 'CityImportError';
}

export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
