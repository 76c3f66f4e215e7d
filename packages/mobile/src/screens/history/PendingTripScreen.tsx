// Takes the place of a trip's screen until the ride has loaded.
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { getErrorMessage } from '../../services/api/apiErrors.ts';

interface PendingTripScreenProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

export function PendingTripScreen({
  title,
  error,
  onRetry,
}: PendingTripScreenProps) {
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
      ) : (
        <LoadingState label="Loading your trip" />
      )}
    </Screen>
  );
}
