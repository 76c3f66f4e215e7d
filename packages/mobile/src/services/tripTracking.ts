// Server reads that start from the car's last position.
import {
  placeEndpoints,
  type Coordinate,
} from '@evenfare/shared/contract/places';
import { sharingEndpoints } from '@evenfare/shared/contract/sharing';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { getCarLocation, recordCarStreet } from '../stores/carLocationStore.ts';
import { isDefiniteRefusal } from './api/apiErrors.ts';
import { callApi } from './api/callApi.ts';

/** Empty if the server has no road from the car to the pickup. */
export async function fetchApproachRoute(id: string): Promise<Coordinate[]> {
  try {
    const route = await callApi(sharingEndpoints.getApproachRoute, {
      params: { id },
    });
    return parseRoutePolyline(route.routePolyline);
  } catch (error) {
    if (isDefiniteRefusal(error)) return [];
    throw error;
  }
}

/** Stores and returns the name of the place where the car last reported. */
export async function refreshCarStreet(rideId: string): Promise<string | null> {
  const location = getCarLocation(rideId);
  if (!location) return null;
  const { label } = await callApi(placeEndpoints.reverseGeocode, {
    query: { lat: location.lat, lon: location.lon },
  });
  recordCarStreet(rideId, { label, at: location.at });
  return label;
}
