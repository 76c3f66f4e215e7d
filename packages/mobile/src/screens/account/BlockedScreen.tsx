import Ban from 'lucide-react-native/icons/ban';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { RestrictedHomeLayout } from './RestrictedHomeLayout.tsx';

export function BlockedScreen() {
  return (
    <RestrictedHomeLayout>
      <EmptyState
        icon={Ban}
        tone="danger"
        title="Your account can't book rides"
        message="Our team can tell you why and help to sort it out. Your trips and receipts are still here."
      />
    </RestrictedHomeLayout>
  );
}
