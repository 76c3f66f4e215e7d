// What the rider is waiting for until a driver accepts, and for how long.
import type { Ride } from '@evenfare/shared/contract/ride';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { formatClockTime, formatCountdown } from '@evenfare/shared/format/time';
import { NO_DRIVER_WARNING_LEAD_S } from '@evenfare/shared/rules/schedule';
import { formatTripHeadline } from '@evenfare/shared/tracking/tripStatusText';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../theme/useAppTheme.ts';
import { Banner } from '../ui/Banner.tsx';
import { StatusSummary } from './StatusSummary.tsx';

interface MatchingPanelProps {
  ride: Ride;
  nowMs: number;
}

function formatSearchLimit(ride: Ride, deadlineAt: string, nowMs: number) {
  if (ride.scheduledFor !== null) {
    return `We’ll keep looking until ${formatClockTime(deadlineAt, ride.utcOffsetMin)}.`;
  }
  const remainingS = (Date.parse(deadlineAt) - nowMs) / 1000;
  return `We’ll keep looking for ${formatCountdown(remainingS)}.`;
}

function describeWait(ride: Ride, nowMs: number) {
  if (ride.matchingDeadlineAt === null) {
    return {
      title: RIDE_STATUS_LABELS.requested,
      detail:
        'Your bank is taking a moment. We’ll book the ride as soon as it approves.',
    };
  }
  const searchLimit = formatSearchLimit(ride, ride.matchingDeadlineAt, nowMs);
  return {
    title: formatTripHeadline({ ...ride, driverFirstName: null }),
    detail:
      ride.driverDropCount > 0
        ? `Your driver can’t make it. Your fare stays the same. ${searchLimit}`
        : searchLimit,
  };
}

export function MatchingPanel({ ride, nowMs }: MatchingPanelProps) {
  const { colors } = useAppTheme();
  const { title, detail } = describeWait(ride, nowMs);
  // The late banner replaces this warning.
  const isPickupAtRisk =
    ride.scheduledFor !== null &&
    ride.lateNoticeAt === null &&
    Date.parse(ride.scheduledFor) - nowMs <= NO_DRIVER_WARNING_LEAD_S * 1000;

  return (
    <>
      <StatusSummary
        title={title}
        detail={detail}
        indicator={
          <ActivityIndicator accessibilityLabel={title} color={colors.accent} />
        }
      />
      {isPickupAtRisk && (
        <Banner
          tone="caution"
          title="No driver yet"
          detail="Your pickup is close. If you can’t be late, arrange another way there. Cancelling is free."
        />
      )}
    </>
  );
}
