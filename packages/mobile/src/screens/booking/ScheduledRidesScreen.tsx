// The rider's scheduled rides, soonest first, until each one finishes.
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useOpenRides } from '../../hooks/useOpenRides.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { resetPosition } from '../../services/position.ts';
import { resetBookingDraft } from '../../stores/bookingDraftStore.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { ScheduledRideCard } from './scheduled/ScheduledRideCard.tsx';

export function ScheduledRidesScreen({
  navigation,
}: ScreenProps<'ScheduledRides'>) {
  const styles = useStyles();
  const { rides, isLoading, error, refetch } = useOpenRides();

  function handleSchedule() {
    resetPosition();
    resetBookingDraft({ step: 'route', isScheduling: true });
    navigation.popTo('Home');
  }

  function renderContent() {
    if (rides.some(ride => ride.scheduledFor !== null)) {
      return (
        <View style={styles.list}>
          {rides.map(
            ride =>
              ride.scheduledFor !== null && (
                <ScheduledRideCard
                  key={ride.id}
                  ride={ride}
                  scheduledFor={ride.scheduledFor}
                />
              )
          )}
        </View>
      );
    }
    if (isLoading) return <LoadingState label="Loading your rides" />;
    if (error)
      return (
        <ErrorState
          title="We couldn’t load your rides"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      );
    return (
      <EmptyState
        icon={CalendarClock}
        title="No scheduled rides"
        message="Book up to 7 days ahead, at the same fixed fare."
      />
    );
  }

  return (
    <Screen
      title="Scheduled rides"
      footer={<Button label="Schedule a ride" onPress={handleSchedule} />}
    >
      {renderContent()}
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  list: { gap: space.md },
}));
