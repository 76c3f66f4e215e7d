// Asks for another method when a hold could not be renewed for one of `rides`.
import type { Ride } from '@evenfare/shared/contract/ride';
import { Banner } from '../ui/Banner.tsx';

interface HoldFailedBannerProps {
  rides: readonly Ride[];
  /** Opens Payment methods. That screen omits it. */
  onPress?: () => void;
}

export function HoldFailedBanner({ rides, onPress }: HoldFailedBannerProps) {
  if (!rides.some(ride => ride.isHoldFailed)) return null;
  return (
    <Banner
      tone="caution"
      title="We couldn’t renew the hold for your ride"
      detail="Your car is still coming. Add or choose another payment method, and we’ll hold the fare on it."
      action={onPress && { label: 'Update payment method', onPress }}
    />
  );
}
