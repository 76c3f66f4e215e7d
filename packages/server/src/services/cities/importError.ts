/** A rejected city. `message` names the cause for the operator. */
export class CityImportError extends Error {
  override name = 'CityImportError';
}
