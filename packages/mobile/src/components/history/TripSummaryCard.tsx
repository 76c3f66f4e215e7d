// A past trip's date, outcome, places with their times, and vehicle.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatCalendarDate } from '@evenfare/shared/format/dates';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatClockTime } from '@evenfare/shared/format/time';
import {
  getTripInstant,
  summarizeRideCharges,
} from '@evenfare/shared/rules/rideCharges';
import { listTripVisits } from '@evenfare/shared/rules/tripVisits';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { VehicleArt } from '../art/VehicleArt.tsx';
import { buildWaypointEntry } from '../trip/buildWaypointEntry.ts';
import { AppText } from '../ui/AppText.tsx';
import { Badge } from '../ui/Badge.tsx';
import { DetailCard } from '../ui/DetailCard.tsx';
import { Timeline, type TimelineEntry } from '../ui/Timeline.tsx';
import { getTripBadge } from './getTripBadge.ts';

function buildPlaceEntries(ride: Ride): TimelineEntry[] {
  return listTripVisits(ride).map(({ pin, at }) => ({
    ...buildWaypointEntry(pin),
    detail: at ? formatClockTime(at, ride.utcOffsetMin) : undefined,
  }));
}

export function TripSummaryCard({ ride }: { ride: Ride }) {
  const styles = useStyles();
  const { driver, cancellationCause } = ride;
  const { status, totalCents } = summarizeRideCharges(ride);
  return (
    <DetailCard
      title={formatCalendarDate(getTripInstant(ride), ride.utcOffsetMin)}
      status={<Badge {...getTripBadge(ride)} />}
      figure={
        status === 'not_charged'
          ? undefined
          : formatMoney(totalCents, ride.currency)
      }
    >
      {cancellationCause && (
        <AppText variant="detail" color="muted">
          {cancellationCause === 'rider'
            ? 'You cancelled this ride.'
            : ride.cancelReason}
        </AppText>
      )}
      <Timeline entries={buildPlaceEntries(ride)} />
      <View style={styles.vehicle}>
        <VehicleArt bodyStyle={ride.bodyStyle} width={64} />
        <View style={styles.vehicleText}>
          <AppText variant="label">{ride.vehicleClassName}</AppText>
          {driver && (
            <AppText variant="detail" color="muted">
              {`${driver.firstName} · ${driver.plate}`}
            </AppText>
          )}
        </View>
      </View>
    </DetailCard>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  vehicle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
  vehicleText: { flex: 1 },
}));
