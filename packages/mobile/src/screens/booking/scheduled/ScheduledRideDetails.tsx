// The time, route, car and terms of one scheduled ride.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatMoney } from '@evenfare/shared/format/money';
import { formatPaymentMethod } from '@evenfare/shared/format/paymentMethods';
import { formatTimeSpan } from '@evenfare/shared/format/time';
import { MATCHING_LEAD_S } from '@evenfare/shared/rules/schedule';
import { listTripPins } from '@evenfare/shared/rules/waypointRoles';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plane from 'lucide-react-native/icons/plane';
import { StyleSheet, View } from 'react-native';
import { VehicleArt } from '../../../components/art/VehicleArt.tsx';
import { ChangeTermsRow } from '../../../components/booking/ChangeTermsRow.tsx';
import { describePickupTime } from '../../../components/booking/describePickupTime.ts';
import { formatRouteLength } from '../../../components/booking/formatRouteLength.ts';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { buildWaypointEntry } from '../../../components/trip/buildWaypointEntry.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Banner } from '../../../components/ui/Banner.tsx';
import { DetailCard } from '../../../components/ui/DetailCard.tsx';
import { Timeline } from '../../../components/ui/Timeline.tsx';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { DisablePinRow } from '../../trip/DisablePinRow.tsx';
import { ScheduledRideActions } from './ScheduledRideActions.tsx';

interface ScheduledRideDetailsProps {
  ride: Ride;
  scheduledFor: string;
}

export function ScheduledRideDetails({
  ride,
  scheduledFor,
}: ScheduledRideDetailsProps) {
  const styles = useStyles();
  const nowMs = useServerNow();
  const { day, clockTime, relativeTime, deviceTime } = describePickupTime(
    scheduledFor,
    ride.utcOffsetMin,
    nowMs
  );

  return (
    <View style={styles.details}>
      <View style={styles.header}>
        <View aria-hidden>
          <VehicleArt bodyStyle={ride.bodyStyle} width={148} />
        </View>
        <AppText variant="display" align="center" isTabular>
          {clockTime}
        </AppText>
        <AppText color="muted" align="center">
          {`${day} · ${relativeTime}`}
        </AppText>
      </View>
      {deviceTime !== null && (
        <Banner
          tone="neutral"
          icon={Globe}
          title="That’s local time at the pickup"
          detail={deviceTime}
        />
      )}
      <DetailCard
        title={ride.vehicleClassName}
        status={
          <AppText variant="detail" color="muted">
            {formatRouteLength(ride)}
          </AppText>
        }
        figure={formatMoney(ride.quotedFareCents, ride.currency)}
      >
        <Timeline entries={listTripPins(ride).map(buildWaypointEntry)} />
        {ride.pickupNote !== null && (
          <InfoRow icon={MessageSquareText}>{ride.pickupNote}</InfoRow>
        )}
        {ride.flightNumber !== null && (
          <InfoRow icon={Plane}>{`Flight ${ride.flightNumber}`}</InfoRow>
        )}
        {ride.pin !== null && (
          <InfoRow icon={Lock}>{`Pickup PIN ${ride.pin}`}</InfoRow>
        )}
        <View style={styles.actions}>
          <ScheduledRideActions ride={ride} />
        </View>
      </DetailCard>
      <ChangeTermsRow
        scheduledFor={scheduledFor}
        currency={ride.currency}
        nowMs={nowMs}
      />
      <InfoRow icon={BellRing}>
        {`We start finding your driver ${formatTimeSpan(MATCHING_LEAD_S)} before pickup, and keep you posted.`}
      </InfoRow>
      {ride.paymentMethod && (
        <InfoRow icon={CreditCard}>
          {`${formatPaymentMethod(ride.paymentMethod)} is charged when the trip ends.`}
        </InfoRow>
      )}
      <DisablePinRow ride={ride} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, space }) => ({
  details: { gap: space.lg },
  header: { alignItems: 'center', gap: space.xs, marginBottom: space.xs },
  actions: {
    marginBottom: -space.sm,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
}));
