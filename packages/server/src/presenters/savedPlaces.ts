import type { SavedPlace } from '@evenfare/shared/contract/savedPlaces';
import type { SavedPlaceRow } from '../db/models/accounts/savedPlace.ts';

export function presentSavedPlace({
  id,
  kind,
  place,
}: SavedPlaceRow): SavedPlace {
  return { id, kind, place };
}
