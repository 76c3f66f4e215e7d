// Takes the rider from Home to a ride that needs their attention: at launch a
// live ride, and at any time an ending that they have not seen.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useRideStore } from '../stores/rideStore.ts';
import { useOpenRides } from './useOpenRides.ts';

export function useRideResume(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { liveRides, hasFetched } = useOpenRides();
  const liveRideId = liveRides[0]?.id;
  const endedRideId = useRideStore(state => state.pendingEndingIds[0]);
  const isLaunchingRef = useRef(true);

  useEffect(() => {
    const launchRideId = isLaunchingRef.current ? liveRideId : undefined;
    const rideId = launchRideId ?? endedRideId;
    if (hasFetched || launchRideId) isLaunchingRef.current = false;
    if (isFocused && rideId) navigation.navigate('LiveTrip', { rideId });
  }, [navigation, isFocused, hasFetched, liveRideId, endedRideId]);
}
