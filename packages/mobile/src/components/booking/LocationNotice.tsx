// Explains why the phone's position is not the pickup, and what to do instead.
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Banner } from '../ui/Banner.tsx';

interface LocationNoticeProps {
  cause: 'denied' | 'coarse' | 'unavailable';
  onEnterPickup: () => void;
  onConfirmOnMap: () => void;
}

export function LocationNotice({
  cause,
  onEnterPickup,
  onConfirmOnMap,
}: LocationNoticeProps) {
  if (cause === 'coarse') {
    return (
      <Banner
        icon={Locate}
        title="Confirm your pickup"
        detail="Your location is only approximate."
        action={{ label: 'Set pickup on map', onPress: onConfirmOnMap }}
      />
    );
  }
  const isDenied = cause === 'denied';
  return (
    <Banner
      icon={LocateOff}
      title={isDenied ? 'Location is off' : 'Confirm your pickup'}
      detail={
        isDenied
          ? 'Tell us where to pick you up.'
          : 'We couldn’t find your location.'
      }
      action={{ label: 'Enter pickup', onPress: onEnterPickup }}
    />
  );
}
