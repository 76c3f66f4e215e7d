// The root of a signed-in stack: the map, unless the account cannot book.
import { useCurrentUser } from '../hooks/useCurrentUser.ts';
import { useRideResume } from '../hooks/useRideResume.ts';
import { BlockedScreen } from '../screens/account/BlockedScreen.tsx';
import { PendingDeletionScreen } from '../screens/account/PendingDeletionScreen.tsx';
import { HomeScreen } from '../screens/booking/HomeScreen.tsx';

export function HomeRoute() {
  const user = useCurrentUser();
  useRideResume();
  if (user.deletionRequestedAt) return <PendingDeletionScreen />;
  if (user.status === 'blocked') return <BlockedScreen />;

  return <HomeScreen />;
}
