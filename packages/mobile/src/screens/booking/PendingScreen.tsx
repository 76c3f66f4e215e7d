// A placeholder for a screen whose data is loading, or failed to load.
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { getErrorMessage } from '../../services/api/apiErrors.ts';

interface PendingScreenProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

export function PendingScreen({ title, error, onRetry }: PendingScreenProps) {
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState
          title="We couldn’t load this"
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
