// Turns the pickup PIN off for one ride, after a confirmation.
import type { Ride } from '@evenfare/shared/contract/ride';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.ts';
import { disablePickupPin } from '../../services/rides.ts';

export function DisablePinRow({ ride }: { ride: Ride }) {
  const pinRemoval = useConfirmedAction(() => disablePickupPin(ride.id));

  return (
    <>
      {ride.pin !== null && (
        <SettingsRow
          icon={LockOpen}
          label="Turn off PIN"
          onPress={pinRemoval.openDialog}
        />
      )}
      <ConfirmDialog
        {...pinRemoval.dialogProps}
        title="Turn off the PIN for this ride?"
        message="Your driver can then start the trip without it. Check the plate before you get in."
        confirmLabel="Turn off PIN"
        cancelLabel="Keep PIN"
        isDestructive
      />
    </>
  );
}
