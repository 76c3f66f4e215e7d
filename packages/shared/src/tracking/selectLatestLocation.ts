import { isAfter } from '../rules/instant.ts';

/** A ride snapshot can arrive after a newer position. `incoming` wins a tie. */
export function selectLatestLocation<Location extends { at: string }>(
  current: Location | null,
  incoming: Location | null
): Location | null {
  if (current && incoming) {
    return isAfter(current.at, incoming.at) ? current : incoming;
  }
  return incoming ?? current;
}
