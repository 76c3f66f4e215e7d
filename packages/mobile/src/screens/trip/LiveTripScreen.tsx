// Shows a ride in its present state, or forwards to the screen that does.
import type { RideStatus } from '@evenfare/shared/contract/ride';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRide } from '../../hooks/useRide.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { PendingScreen } from '../booking/PendingScreen.tsx';
import { LiveRideView } from './LiveRideView.tsx';
import { SafetySheet } from './SafetySheet.tsx';

const FORWARD_ROUTES_BY_STATUS: Partial<
  Record<RideStatus, 'TripEnd' | 'ScheduledConfirmation'>
> = {
  completed: 'TripEnd',
  scheduled: 'ScheduledConfirmation',
};

export function LiveTripScreen({ navigation, route }: ScreenProps<'LiveTrip'>) {
  const { rideId } = route.params;
  const { ride, error, refetch } = useRide(rideId);
  const isFocused = useIsFocused();
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const forwardRoute = ride && FORWARD_ROUTES_BY_STATUS[ride.status];

  // A driver who ends the trip must not be able to close the Safety sheet.
  useEffect(() => {
    if (forwardRoute && isFocused && !isSafetyOpen) {
      navigation.replace(forwardRoute, { rideId });
    }
  }, [navigation, rideId, forwardRoute, isFocused, isSafetyOpen]);

  return (
    <>
      {ride && !forwardRoute ? (
        <LiveRideView
          key={rideId}
          ride={ride}
          onOpenSafety={() => setIsSafetyOpen(true)}
        />
      ) : (
        <PendingScreen
          title="Your ride"
          error={ride ? null : error}
          onRetry={refetch}
        />
      )}
      {ride && (
        <SafetySheet
          ride={ride}
          isOpen={isSafetyOpen}
          onClose={() => setIsSafetyOpen(false)}
        />
      )}
    </>
  );
}
