// One map and one sheet for a ride's whole life. The sheet's content changes
// with the phase: waiting for a driver, riding, or ended without completing.
import type { Ride } from '@evenfare/shared/contract/ride';
import {
  isAssignedStatus,
  isFinishedStatus,
} from '@evenfare/shared/rules/rideTransitions';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { View } from 'react-native';
import { MapSheetLayout } from '../../components/map/MapSheetLayout.tsx';
import { RecenterButton } from '../../components/map/RecenterButton.tsx';
import {
  PICKUP_PIN_DETENTS,
  RIDE_SUMMARY_DETENTS,
  ROUTE_DETENTS,
  type SheetDetents,
} from '../../components/map/sheetDetents.ts';
import { CancelRideButton } from '../../components/trip/CancelRideButton.tsx';
import { DriverCard } from '../../components/trip/DriverCard.tsx';
import { LateBanner } from '../../components/trip/LateBanner.tsx';
import { MatchingPanel } from '../../components/trip/MatchingPanel.tsx';
import { PickupPinCard } from '../../components/trip/PickupPinCard.tsx';
import { RideEndingPanel } from '../../components/trip/RideEndingPanel.tsx';
import { RideRouteCard } from '../../components/trip/RideRouteCard.tsx';
import { TripFacts } from '../../components/trip/TripFacts.tsx';
import { TripStatusBanner } from '../../components/trip/TripStatusBanner.tsx';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useCancelRide } from '../../hooks/useCancelRide.ts';
import { useServerNow } from '../../hooks/useServerNow.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { EndingActions } from './EndingActions.tsx';
import { LiveArrivalPanel } from './LiveArrivalPanel.tsx';
import { RideOptions } from './RideOptions.tsx';
import { TripActions } from './TripActions.tsx';
import { TripMap } from './TripMap.tsx';

// These two read the clock themselves, so a tick re-renders nothing else.
function LiveMatchingPanel({ ride }: { ride: Ride }) {
  return <MatchingPanel ride={ride} nowMs={useServerNow()} />;
}

function LiveCancelButton(props: { ride: Ride; onPress: () => void }) {
  return <CancelRideButton {...props} nowMs={useServerNow()} />;
}

function getRidePhase({ status }: Ride) {
  if (isFinishedStatus(status)) return 'ended';
  return isAssignedStatus(status) ? 'assigned' : 'waiting';
}

function chooseDetents({ status, pin }: Ride): SheetDetents {
  if (status === 'arrived' && pin !== null) return PICKUP_PIN_DETENTS;
  return isAssignedStatus(status) ? ROUTE_DETENTS : RIDE_SUMMARY_DETENTS;
}

interface LiveRideViewProps {
  ride: Ride;
  onOpenSafety: () => void;
}

export function LiveRideView({ ride, onOpenSafety }: LiveRideViewProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isFollowing, setIsFollowing] = useState(true);
  const { requestCancellation, dialogProps } = useCancelRide(ride);
  const phase = getRidePhase(ride);

  const cancelButton = (
    <LiveCancelButton ride={ride} onPress={requestCancellation} />
  );
  const footersByPhase = {
    waiting: cancelButton,
    assigned: (
      <>
        <TripActions rideId={ride.id} onOpenSafety={onOpenSafety} />
        {cancelButton}
      </>
    ),
    ended: <EndingActions ride={ride} />,
  };

  return (
    <>
      <MapSheetLayout
        detents={chooseDetents(ride)}
        contentKey={ride.status}
        renderMap={padding => (
          <TripMap
            ride={ride}
            padding={padding}
            isFollowing={isFollowing}
            onUserPan={() => setIsFollowing(false)}
          />
        )}
        topControls={
          <>
            <IconButton
              variant="floating"
              icon={ArrowLeft}
              label="Back"
              onPress={() => navigation.goBack()}
            />
            {phase === 'assigned' && <TripStatusBanner ride={ride} />}
          </>
        }
        mapControls={
          !isFollowing && (
            <RecenterButton onPress={() => setIsFollowing(true)} />
          )
        }
        footer={footersByPhase[phase]}
      >
        <View style={styles.content}>
          <LateBanner ride={ride} onCancel={requestCancellation} />
          {phase === 'waiting' && (
            <>
              <LiveMatchingPanel ride={ride} />
              <RideRouteCard ride={ride} />
              <RideOptions ride={ride} />
            </>
          )}
          {phase === 'assigned' && (
            <>
              <LiveArrivalPanel ride={ride} />
              {ride.driver && (
                <DriverCard driver={ride.driver} bodyStyle={ride.bodyStyle} />
              )}
              {ride.pin !== null && <PickupPinCard pin={ride.pin} />}
              <TripFacts ride={ride} />
              <RideOptions ride={ride} />
            </>
          )}
          {phase === 'ended' && (
            <>
              <RideEndingPanel ride={ride} />
              <RideRouteCard ride={ride} />
            </>
          )}
        </View>
      </MapSheetLayout>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  content: { gap: space.md },
}));
