// The footer of a ride that has a driver.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { TripActionBar } from '../../components/trip/TripActionBar.tsx';
import { usePorts } from '../../context/PortsContext.ts';
import { showErrorBanner } from '../../services/errorBanner.ts';
import { shareTrip } from '../../services/tripSharing.ts';

interface TripActionsProps {
  rideId: string;
  onOpenSafety: () => void;
}

export function TripActions({ rideId, onOpenSafety }: TripActionsProps) {
  const navigation = useNavigation();
  const { links } = usePorts();
  const share = useMutation({
    mutationFn: () => shareTrip(rideId, links),
    onError: error => showErrorBanner('We couldn’t share your trip', error),
  });

  return (
    <TripActionBar
      actions={[
        {
          label: 'Share trip',
          icon: Share,
          isBusy: share.isPending,
          onPress: share.mutate,
        },
        { label: 'Safety', icon: ShieldCheck, onPress: onOpenSafety },
        {
          label: 'Support',
          icon: MessageCircle,
          onPress: () => navigation.navigate('Chat', { rideId }),
        },
      ]}
    />
  );
}
