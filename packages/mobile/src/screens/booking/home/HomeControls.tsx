// The row that floats at the top of Home: trips, the pickup and the account.
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import UserRound from 'lucide-react-native/icons/user-round';
import { PickupButton } from '../../../components/booking/PickupButton.tsx';
import { IconButton } from '../../../components/ui/IconButton.tsx';
import { PICKUP_INDEX } from '../../../helpers/waypoints.ts';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow.ts';

export function HomeControls({ flow }: { flow: BookingFlow }) {
  const navigation = useNavigation();
  const prompt =
    flow.currentPickup.status === 'locating'
      ? 'Finding you…'
      : 'Choose a pickup';
  return (
    <>
      <IconButton
        icon={History}
        label="History"
        variant="floating"
        onPress={() => navigation.navigate('History')}
      />
      <PickupButton
        label={flow.pickup?.label ?? prompt}
        onPress={() => flow.openRouteEntry(PICKUP_INDEX)}
      />
      <IconButton
        icon={UserRound}
        label="Profile"
        variant="floating"
        onPress={() => navigation.navigate('Profile')}
      />
    </>
  );
}
