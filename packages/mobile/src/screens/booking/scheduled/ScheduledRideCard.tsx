import type { Ride } from '@evenfare/shared/contract/ride';
import { formatDayAndTime } from '@evenfare/shared/format/dates';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { formatMoney } from '@evenfare/shared/format/money';
import { canEditScheduledRide } from '@evenfare/shared/rules/schedule';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { describePickupTime } from '../../../components/booking/describePickupTime.ts';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { HistoryCard } from '../../../components/ui/HistoryCard.tsx';
import { getRideRouteName } from '../../../helpers/getRideRouteName.ts';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import { ScheduledRideActions } from './ScheduledRideActions.tsx';

interface ScheduledRideCardProps {
  ride: Ride;
  scheduledFor: string;
}

export function ScheduledRideCard({
  ride,
  scheduledFor,
}: ScheduledRideCardProps) {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const { deviceTime } = describePickupTime(
    scheduledFor,
    ride.utcOffsetMin,
    nowMs
  );
  const isEditClosed =
    ride.status === 'scheduled' && !canEditScheduledRide(ride, nowMs);

  return (
    <HistoryCard
      bodyStyle={ride.bodyStyle}
      overline={formatDayAndTime(scheduledFor, ride.utcOffsetMin, nowMs)}
      title={ride.destination.label}
      subtitle={`From ${ride.pickup.label}`}
      value={formatMoney(ride.quotedFareCents, ride.currency)}
      badge={{ label: RIDE_STATUS_LABELS[ride.status], tone: 'accent' }}
      onPress={() =>
        navigation.navigate(getRideRouteName(ride), { rideId: ride.id })
      }
      footer={
        <>
          {deviceTime !== null && <InfoRow icon={Globe}>{deviceTime}</InfoRow>}
          {isEditClosed && (
            <InfoRow icon={Lock}>
              Editing closed 60 minutes before pickup.
            </InfoRow>
          )}
          <ScheduledRideActions ride={ride} />
        </>
      }
    />
  );
}
