import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@evenfare/shared/contract/ride';
import { useCurrentUser } from './useCurrentUser.ts';
import { useStartBooking } from './useStartBooking.ts';

/** What a rider can do next with a past trip. */
export function useTripActions(ride: Ride) {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const { status, deletionRequestedAt } = useCurrentUser();
  const { id: rideId, pickup, stops, destination, vehicleClassId } = ride;

  return {
    canBook: status === 'active' && !deletionRequestedAt,
    canRate: ride.status === 'completed' && !ride.rating,
    openDetail: () => navigation.navigate('TripDetail', { rideId }),
    openRating: () => navigation.navigate('TripEnd', { rideId }, { pop: true }),
    bookAgain: () =>
      startBooking({ trip: { pickup, stops, destination }, vehicleClassId }),
    bookReturn: () =>
      startBooking({
        trip: {
          pickup: destination,
          stops: [...stops].reverse(),
          destination: pickup,
        },
        vehicleClassId,
      }),
  };
}
