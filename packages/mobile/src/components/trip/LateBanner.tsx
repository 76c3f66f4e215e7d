// The late notice and its free cancellation. It stays until the car arrives.
import type { Ride } from '@evenfare/shared/contract/ride';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { isRunningLate } from '../../helpers/isRunningLate.ts';
import { Banner } from '../ui/Banner.tsx';

interface LateBannerProps {
  ride: Ride;
  onCancel: () => void;
}

export function LateBanner({ ride, onCancel }: LateBannerProps) {
  if (!isRunningLate(ride)) return null;

  return (
    <Banner
      tone="caution"
      icon={ClockAlert}
      title="Your ride is running late"
      detail="We’re sorry for the wait."
      action={{ label: 'Cancel for free', onPress: onCancel }}
    />
  );
}
