// Edit and Cancel for a scheduled ride, with its late notice if one was sent.
import type { Ride } from '@evenfare/shared/contract/ride';
import { canEditScheduledRide } from '@evenfare/shared/rules/schedule';
import { useNavigation } from '@react-navigation/native';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { CancelRideButton } from '../../../components/trip/CancelRideButton.tsx';
import { LateBanner } from '../../../components/trip/LateBanner.tsx';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog.tsx';
import { TextButton } from '../../../components/ui/TextButton.tsx';
import { isRunningLate } from '../../../helpers/isRunningLate.ts';
import { useCancelRide } from '../../../hooks/useCancelRide.ts';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';

export function ScheduledRideActions({ ride }: { ride: Ride }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const { requestCancellation, dialogProps } = useCancelRide(ride);

  return (
    <>
      <LateBanner ride={ride} onCancel={requestCancellation} />
      <View style={styles.actions}>
        {ride.status === 'scheduled' ? (
          <TextButton
            label="Edit"
            icon={Pencil}
            isDisabled={!canEditScheduledRide(ride, nowMs)}
            onPress={() => navigation.navigate('EditRide', { rideId: ride.id })}
          />
        ) : (
          <TextButton
            label="Track"
            icon={NavigationIcon}
            onPress={() => navigation.navigate('LiveTrip', { rideId: ride.id })}
          />
        )}
        {!isRunningLate(ride) && (
          <CancelRideButton
            ride={ride}
            nowMs={nowMs}
            onPress={requestCancellation}
          />
        )}
      </View>
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
