// Edits a scheduled ride's time and route, or changes a live ride's route.
import {
  isAssignedStatus,
  isFinishedStatus,
} from '@evenfare/shared/rules/rideTransitions';
import RouteOff from 'lucide-react-native/icons/route-off';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useRide } from '../../hooks/useRide.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { RideEditor } from './edit/RideEditor.tsx';
import { PendingScreen } from './PendingScreen.tsx';

export function EditRideScreen({ navigation, route }: ScreenProps<'EditRide'>) {
  const { ride, error, refetch } = useRide(route.params.rideId);

  if (!ride) {
    return <PendingScreen title="Edit ride" error={error} onRetry={refetch} />;
  }
  if (ride.status === 'scheduled' || isAssignedStatus(ride.status)) {
    return <RideEditor ride={ride} />;
  }
  return (
    <Screen title="Edit ride">
      <EmptyState
        icon={RouteOff}
        title="This ride can’t be changed now"
        message={
          isFinishedStatus(ride.status)
            ? 'It has already ended.'
            : 'You can change the route once a driver is on the way.'
        }
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
