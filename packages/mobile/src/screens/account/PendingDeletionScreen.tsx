// Shown to a rider who signs in after requesting deletion and before erasure.
import Hourglass from 'lucide-react-native/icons/hourglass';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { RestrictedHomeLayout } from './RestrictedHomeLayout.tsx';

export function PendingDeletionScreen() {
  return (
    <RestrictedHomeLayout>
      <EmptyState
        icon={Hourglass}
        tone="caution"
        title="Your account is being deleted"
        message="We’ll erase it once your last trip is settled. Until then you can pay and get help, but not book."
      />
    </RestrictedHomeLayout>
  );
}
