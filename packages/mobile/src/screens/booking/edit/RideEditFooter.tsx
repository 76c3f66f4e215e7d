// Saves an edit. For a new route, the button names the fare being accepted.
import { formatMoney } from '@evenfare/shared/format/money';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { ErrorText } from '../../../components/ui/ErrorText.tsx';
import type { RideEdit } from '../../../hooks/booking/useRideEdit.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';

interface RideEditFooterProps {
  currency: string;
  edit: RideEdit;
}

export function RideEditFooter({ currency, edit }: RideEditFooterProps) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <ErrorText message={edit.errorMessage} />
      {edit.needsNewApproval && (
        <InfoRow icon={TriangleAlert} color="caution">
          The fare has changed. Check it, then accept again.
        </InfoRow>
      )}
      <Button
        label={
          edit.newFareCents === undefined
            ? 'Save changes'
            : `Accept ${formatMoney(edit.newFareCents, currency)} fare`
        }
        isBusy={edit.isSaving}
        isDisabled={!edit.canSave}
        onPress={edit.saveChanges}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  footer: { gap: space.sm },
}));
