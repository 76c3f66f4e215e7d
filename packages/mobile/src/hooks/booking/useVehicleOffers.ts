// Joins a quote's options with their vehicle classes, and tracks the selected one.
import type { Quote, QuoteOption } from '@evenfare/shared/contract/quotes';
import {
  vehicleEndpoints,
  type VehicleClass,
} from '@evenfare/shared/contract/vehicles';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../../services/api/callApi.ts';
import { bookingSuggestionsQuery } from '../../services/savedPlaces.ts';
import { useBookingDraftStore } from '../../stores/bookingDraftStore.ts';

export interface VehicleOffer extends QuoteOption {
  vehicleClass: VehicleClass;
}

/** The classes are refreshed each time `isActive` becomes true. */
export function useVehicleOffers(quote: Quote | undefined, isActive: boolean) {
  const { vehicleClassId, preferredVehicleClassId } = useBookingDraftStore();
  const { data: suggestions } = useQuery(bookingSuggestionsQuery);
  const { data, error, refetch } = useQuery({
    queryKey: ['vehicleClasses'],
    queryFn: () => callApi(vehicleEndpoints.listVehicleClasses),
    enabled: isActive,
  });

  // The preselected class is listed first, so its fare is never out of view.
  const firstId = preferredVehicleClassId ?? suggestions?.lastVehicleClassId;
  const getSortKey = (offer: VehicleOffer) =>
    offer.vehicleClassId === firstId ? -1 : offer.fareCents;

  const offers =
    data &&
    quote?.options
      .flatMap(option =>
        data.items
          .filter(({ id }) => id === option.vehicleClassId)
          .map(vehicleClass => ({ ...option, vehicleClass }))
      )
      .sort((first, second) => getSortKey(first) - getSortKey(second));

  return {
    offers,
    selectedOffer:
      offers?.find(offer => offer.vehicleClassId === vehicleClassId) ??
      offers?.[0],
    error: data ? null : error,
    refetch: () => void refetch(),
  };
}
