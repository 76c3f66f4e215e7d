// Confirms a scheduled ride, and shows it until its driver is being found.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ButtonPair } from '../../components/ui/ButtonPair.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useAddToCalendar } from '../../hooks/booking/useAddToCalendar.ts';
import { useRide } from '../../hooks/useRide.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { PendingScreen } from './PendingScreen.tsx';
import { ScheduledRideDetails } from './scheduled/ScheduledRideDetails.tsx';

export function ScheduledConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'ScheduledConfirmation'>) {
  const { rideId } = route.params;
  const { ride, error, refetch } = useRide(rideId);
  const { addToCalendar, isAdding } = useAddToCalendar(rideId);
  const isFocused = useIsFocused();
  const hasLeftSchedule = ride !== undefined && ride.status !== 'scheduled';
  const isCancelledByRider = ride?.cancellationCause === 'rider';

  useEffect(() => {
    if (!isFocused || !hasLeftSchedule) return;
    if (isCancelledByRider) navigation.goBack();
    else navigation.replace('LiveTrip', { rideId });
  }, [navigation, rideId, isFocused, hasLeftSchedule, isCancelledByRider]);

  if (!ride?.scheduledFor) {
    return (
      <PendingScreen title="Scheduled ride" error={error} onRetry={refetch} />
    );
  }
  return (
    <Screen
      title="Ride scheduled"
      footer={
        <ButtonPair
          secondary={{
            label: 'Add to calendar',
            isBusy: isAdding,
            onPress: addToCalendar,
          }}
          primary={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      }
    >
      <ScheduledRideDetails ride={ride} scheduledFor={ride.scheduledFor} />
    </Screen>
  );
}
