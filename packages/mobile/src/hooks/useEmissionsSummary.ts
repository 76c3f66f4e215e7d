import { useQuery } from '@tanstack/react-query';
import { emissionsQuery } from '../services/tripHistory.ts';

/** The CO₂ avoided over all trips, with its factors; undefined until loaded. */
export function useEmissionsSummary() {
  return useQuery(emissionsQuery).data;
}
