// The less frequent things that a rider can do with an open ride.
import type { Ride } from '@evenfare/shared/contract/ride';
import { RIDE_STATUS_LABELS } from '@evenfare/shared/format/labels';
import { isAssignedStatus } from '@evenfare/shared/rules/rideTransitions';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.ts';
import { useOpenRides } from '../../hooks/useOpenRides.ts';
import { revokeShareLink } from '../../services/tripSharing.ts';
import { DisablePinRow } from './DisablePinRow.tsx';

export function RideOptions({ ride }: { ride: Ride }) {
  const navigation = useNavigation();
  const otherRides = useOpenRides().liveRides.filter(
    ({ id }) => id !== ride.id
  );
  const revocation = useConfirmedAction(() => revokeShareLink(ride.id));

  return (
    <View>
      {otherRides.map(({ id, status, destination }) => (
        <SettingsRow
          key={id}
          icon={CarFront}
          label="Your other ride"
          detail={`${RIDE_STATUS_LABELS[status]} · ${destination.label}`}
          onPress={() => navigation.navigate('LiveTrip', { rideId: id })}
        />
      ))}
      {isAssignedStatus(ride.status) && (
        <SettingsRow
          icon={Route}
          label="Change route"
          onPress={() => navigation.navigate('EditRide', { rideId: ride.id })}
        />
      )}
      {ride.shareToken !== null && (
        <SettingsRow
          icon={Link2Off}
          label="Stop sharing"
          detail="Anyone with your link can follow this ride"
          onPress={revocation.openDialog}
        />
      )}
      <DisablePinRow ride={ride} />
      <ConfirmDialog
        {...revocation.dialogProps}
        title="Stop sharing this trip?"
        message="The link stops working for everyone who has it. You can share a new one at any time."
        confirmLabel="Stop sharing"
        cancelLabel="Keep sharing"
        isDestructive
      />
    </View>
  );
}
