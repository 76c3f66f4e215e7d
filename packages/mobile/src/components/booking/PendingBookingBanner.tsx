// Shown while a booking was sent but its answer has not arrived.
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Banner } from '../ui/Banner.tsx';

export function PendingBookingBanner() {
  return (
    <Banner
      icon={RefreshCw}
      title="Checking on your booking"
      detail="We’ll keep trying until we hear back. You won’t be booked or charged twice."
    />
  );
}
