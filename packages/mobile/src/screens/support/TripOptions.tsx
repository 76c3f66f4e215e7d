// The content of the trip picker.
import CarFront from 'lucide-react-native/icons/car-front';
import { View } from 'react-native';
import { VehicleArt } from '../../components/art/VehicleArt.tsx';
import { summarizeTrip } from '../../components/support/summarizeTrip.ts';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { OptionCard } from '../../components/ui/OptionCard.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useLinkableRides } from '../../hooks/useLinkableRides.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';

interface TripOptionsProps {
  selectedRideId: string | null;
  nowMs: number;
  onSelect: (rideId: string | null) => void;
}

export function TripOptions({
  selectedRideId,
  nowMs,
  onSelect,
}: TripOptionsProps) {
  const styles = useStyles();
  const query = useLinkableRides();

  if (query.isPending) return <LoadingState label="Loading your trips" />;
  if (!query.data) {
    return (
      <ErrorState
        title="We couldn’t load your trips"
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={CarFront}
        title="No trips yet"
        message="Once you’ve booked a ride, you can link it here."
      />
    );
  }
  return (
    <>
      {selectedRideId !== null && (
        <TextButton
          label="Remove the linked trip"
          onPress={() => onSelect(null)}
        />
      )}
      <View role="radiogroup" aria-label="Trips" style={styles.options}>
        {query.data.map(ride => (
          <OptionCard
            key={ride.id}
            art={<VehicleArt bodyStyle={ride.bodyStyle} width={64} />}
            {...summarizeTrip(ride, nowMs)}
            isSelected={ride.id === selectedRideId}
            onPress={() => onSelect(ride.id)}
          />
        ))}
      </View>
      <ErrorText message={query.error && getErrorMessage(query.error)} />
      {query.hasNextPage && (
        <TextButton
          label="Show earlier trips"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  options: { gap: space.md },
}));
