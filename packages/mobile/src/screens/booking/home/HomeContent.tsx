// The sheet of Home: the search field, notices, open rides and the rider's places.
import type { Ride } from '@evenfare/shared/contract/ride';
import { formatDayAndTime } from '@evenfare/shared/format/dates';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { describePickupTime } from '../../../components/booking/describePickupTime.ts';
import { PendingBookingBanner } from '../../../components/booking/PendingBookingBanner.tsx';
import { RideLinkCard } from '../../../components/booking/RideLinkCard.tsx';
import { HoldFailedBanner } from '../../../components/payments/HoldFailedBanner.tsx';
import { OwingBanner } from '../../../components/payments/OwingBanner.tsx';
import { SearchFieldButton } from '../../../components/ui/SearchFieldButton.tsx';
import { SectionLabel } from '../../../components/ui/SectionLabel.tsx';
import { TextButton } from '../../../components/ui/TextButton.tsx';
import { getRideRouteName } from '../../../helpers/getRideRouteName.ts';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow.ts';
import { useCurrentUser } from '../../../hooks/useCurrentUser.ts';
import { useOpenRides } from '../../../hooks/useOpenRides.ts';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import { updateBookingDraft } from '../../../stores/bookingDraftStore.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { HomeAndWorkCells } from '../places/HomeAndWorkCells.tsx';
import { StarredAndRecentPlaces } from '../places/StarredAndRecentPlaces.tsx';
import { PickupNotice } from './PickupNotice.tsx';

const CLOCK_INTERVAL_MS = 60_000;

interface HomeContentProps {
  flow: BookingFlow;
  isBookingPending: boolean;
}

function describeOpenRide(ride: Ride, nowMs: number) {
  const { status, scheduledFor, utcOffsetMin } = ride;
  const destination = `To ${ride.destination.label}`;
  if (status !== 'scheduled' || scheduledFor === null) {
    return {
      title: RIDE_STATUS_LABELS[status],
      detail: destination,
      isLive: true,
    };
  }
  const { deviceTime } = describePickupTime(scheduledFor, utcOffsetMin, nowMs);
  return {
    title: formatDayAndTime(scheduledFor, utcOffsetMin, nowMs),
    detail: deviceTime ? `${deviceTime}\n${destination}` : destination,
  };
}

export function HomeContent({ flow, isBookingPending }: HomeContentProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { owing } = useCurrentUser();
  const { rides, liveRides } = useOpenRides();
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const upcomingRides = rides.filter(ride => ride.status === 'scheduled');
  const openPaymentMethods = () => navigation.navigate('PaymentMethods');

  function searchDestination() {
    flow.openRouteEntry(flow.editor.waypoints.length - 1);
  }

  function planRide() {
    updateBookingDraft({ isScheduling: true });
    searchDestination();
  }

  function renderRideCard(ride: Ride) {
    return (
      <RideLinkCard
        key={ride.id}
        bodyStyle={ride.bodyStyle}
        {...describeOpenRide(ride, nowMs)}
        onPress={() =>
          navigation.navigate(getRideRouteName(ride), { rideId: ride.id })
        }
      />
    );
  }

  return (
    <View style={styles.content}>
      <SearchFieldButton label="Where to?" onPress={searchDestination} />
      {isBookingPending && <PendingBookingBanner />}
      {liveRides.map(renderRideCard)}
      <OwingBanner debts={owing} onPress={openPaymentMethods} />
      <HoldFailedBanner rides={rides} onPress={openPaymentMethods} />
      <PickupNotice flow={flow} />
      <HomeAndWorkCells onSelect={flow.selectDestination} />
      {upcomingRides.length > 0 && (
        <View style={styles.upcoming}>
          <View style={styles.upcomingHeader}>
            <SectionLabel>Upcoming</SectionLabel>
            <TextButton
              isCompact
              label="Scheduled rides"
              onPress={() => navigation.navigate('ScheduledRides')}
            />
          </View>
          {upcomingRides.map(renderRideCard)}
        </View>
      )}
      <StarredAndRecentPlaces onSelect={flow.selectDestination} />
      {upcomingRides.length === 0 && (
        <RideLinkCard
          bodyStyle="fastback"
          title="Plan a ride"
          detail="Up to 7 days ahead, same fare"
          onPress={planRide}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: { gap: space.md },
  upcoming: { gap: space.sm, marginBottom: space.sm },
  // The margins absorb the height of the button's touch target.
  upcomingHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
}));
