// The pinned footer of Vehicle choice: what is being agreed to, then Confirm.
import { formatMoney } from '@evenfare/shared/format/money';
import { isAfter } from '@evenfare/shared/rules/instant';
import { getEditableUntil } from '@evenfare/shared/rules/schedule';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ChangeTermsRow } from '../../../components/booking/ChangeTermsRow.tsx';
import { InfoRow } from '../../../components/booking/InfoRow.tsx';
import { PickupNoteSheet } from '../../../components/booking/PickupNoteSheet.tsx';
import { PickupTimeRow } from '../../../components/booking/PickupTimeRow.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { ErrorText } from '../../../components/ui/ErrorText.tsx';
import { TextButton } from '../../../components/ui/TextButton.tsx';
import { useAnnouncement } from '../../../components/ui/useAnnouncement.ts';
import {
  normalizePickupDetails,
  validatePickupDetails,
} from '../../../helpers/pickupDetails.ts';
import type { BookingFlow } from '../../../hooks/booking/useBookingFlow.ts';
import type { Checkout } from '../../../hooks/booking/useCheckout.ts';
import { useServerNow } from '../../../hooks/useServerNow.ts';
import {
  updateBookingDraft,
  useBookingDraftStore,
} from '../../../stores/bookingDraftStore.ts';
import { createStylesHook } from '../../../theme/createStylesHook.ts';
import { PaymentChooser } from './PaymentChooser.tsx';

interface CheckoutFooterProps {
  flow: BookingFlow;
  checkout: Checkout;
}

function ScheduleSummary({ flow: { area, schedule } }: { flow: BookingFlow }) {
  const nowMs = useServerNow();
  const { scheduledFor, openPicker } = schedule;
  if (!area || scheduledFor === null) return null;
  return (
    <>
      <PickupTimeRow
        scheduledFor={scheduledFor}
        area={area}
        nowMs={nowMs}
        onPress={openPicker}
      />
      {isAfter(nowMs, getEditableUntil(scheduledFor)) && (
        <ChangeTermsRow
          scheduledFor={scheduledFor}
          currency={area.currency}
          nowMs={nowMs}
        />
      )}
    </>
  );
}

/** Includes the fare, because the selected card may be scrolled out of view. */
function formatConfirmLabel({ quote, vehicles: { selectedOffer } }: Checkout) {
  if (!quote || !selectedOffer) return 'Confirm';
  const fare = formatMoney(selectedOffer.fareCents, quote.currency);
  // No-break spaces keep a wrapped line from starting with the dot.
  return `Confirm ${selectedOffer.vehicleClass.displayName}\u00a0·\u00a0${fare}`;
}

export function CheckoutFooter({ flow, checkout }: CheckoutFooterProps) {
  const styles = useStyles();
  const draft = useBookingDraftStore();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { fareChangeMessage, isSubmitting } = checkout;
  const { pickupNote, flightNumber } = normalizePickupDetails(draft);
  useAnnouncement(fareChangeMessage);

  function handleConfirm() {
    if (validatePickupDetails(draft).isValid) checkout.confirmBooking();
    else setIsNoteOpen(true);
  }

  return (
    <>
      {/* With large text these rows scroll, and Confirm stays in view. */}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.terms}
      >
        <ErrorText message={checkout.errorMessage} />
        {fareChangeMessage !== null && (
          <InfoRow icon={TriangleAlert} color="caution">
            {fareChangeMessage}
          </InfoRow>
        )}
        <ScheduleSummary flow={flow} />
        <View style={styles.options}>
          <PaymentChooser checkout={checkout} />
          <TextButton
            isCompact
            label={pickupNote || flightNumber ? 'Edit note' : 'Add note'}
            isDisabled={isSubmitting}
            onPress={() => setIsNoteOpen(true)}
          />
        </View>
      </ScrollView>
      {checkout.needsPickupTime ? (
        <Button
          label="Choose a pickup time"
          onPress={flow.schedule.openPicker}
        />
      ) : (
        <Button
          label={formatConfirmLabel(checkout)}
          isBusy={isSubmitting}
          isDisabled={!checkout.canConfirm}
          onPress={handleConfirm}
        />
      )}
      <PickupNoteSheet
        isOpen={isNoteOpen}
        details={draft}
        onChange={updateBookingDraft}
        onClose={() => setIsNoteOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  terms: { gap: space.xs, paddingBottom: space.xs },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
