// The agreed fare, and the car's range if operations reported it.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatDistance } from '@evenfare/shared/format/measures';
import { formatMoney } from '@evenfare/shared/format/money';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { InfoRow } from '../booking/InfoRow.tsx';

export function TripFacts({ ride }: { ride: Ride }) {
  const { rangeKm, distanceUnit } = ride;
  const distance = formatDistance(ride.distanceM, distanceUnit);
  const fare = formatMoney(ride.quotedFareCents, ride.currency);
  return (
    <>
      {rangeKm !== null && (
        <InfoRow icon={BatteryCharging}>
          {`${formatDistance(rangeKm * 1000, distanceUnit)} of range for your ${distance} trip`}
        </InfoRow>
      )}
      <InfoRow
        icon={ReceiptText}
      >{`${fare} fixed fare, charged at drop-off`}</InfoRow>
    </>
  );
}
