// The next steps after a ride that did not complete. Booking again keeps the route.
import type { Ride } from '@evenfare/shared/contract/ride';
import { getScheduleWindowError } from '@evenfare/shared/rules/schedule';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button.tsx';
import { ButtonPair } from '../../components/ui/ButtonPair.tsx';
import { useStartBooking } from '../../hooks/useStartBooking.ts';
import { getServerNowMs } from '../../services/serverClock.ts';

/** A ride that was booked for later must not be repeated as a ride for now. */
function isPickupSchedulable({ scheduledFor }: Ride): boolean {
  return (
    scheduledFor !== null &&
    getScheduleWindowError(scheduledFor, getServerNowMs()) === null
  );
}

export function EndingActions({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const doneButton = { label: 'Done', onPress: () => navigation.goBack() };

  function bookAgain({ isScheduling = isPickupSchedulable(ride) } = {}) {
    const { pickup, stops, destination } = ride;
    startBooking({
      trip: { pickup, stops, destination },
      vehicleClassId: ride.vehicleClassId,
      pickupNote: ride.pickupNote,
      flightNumber: ride.flightNumber,
      isScheduling,
    });
  }

  if (ride.status === 'no_driver') {
    return (
      <ButtonPair
        secondary={{
          label: 'Schedule',
          onPress: () => bookAgain({ isScheduling: true }),
        }}
        primary={{ label: 'Retry', onPress: bookAgain }}
      />
    );
  }
  if (ride.cancellationCause === 'area_closed') {
    return <Button {...doneButton} />;
  }
  if (ride.cancellationCause === 'account_blocked') {
    return (
      <ButtonPair
        secondary={doneButton}
        primary={{
          label: 'Contact support',
          onPress: () => navigation.navigate('Chat', { rideId: ride.id }),
        }}
      />
    );
  }
  return (
    <ButtonPair
      secondary={doneButton}
      primary={{ label: 'Book again', onPress: bookAgain }}
    />
  );
}
