// Edits the pickup note and flight number. Every keystroke reaches the draft,
// so dismissing the sheet loses nothing.
import { MAX_PICKUP_NOTE_LENGTH } from '@evenfare/shared/contract/rideRequests';
import { useState } from 'react';
import {
  validatePickupDetails,
  type PickupDetails,
} from '../../helpers/pickupDetails.ts';
import { Button } from '../ui/Button.tsx';
import { ModalSheet } from '../ui/ModalSheet.tsx';
import { TextArea } from '../ui/TextArea.tsx';
import { TextField } from '../ui/TextField.tsx';

interface PickupNoteSheetProps {
  isOpen: boolean;
  details: PickupDetails;
  onChange: (changes: Partial<PickupDetails>) => void;
  onClose: () => void;
}

export function PickupNoteSheet({
  isOpen,
  details,
  onChange,
  onClose,
}: PickupNoteSheetProps) {
  // A flight number is invalid until its last characters are typed.
  const [isTypingFlight, setIsTypingFlight] = useState(false);
  const errors = validatePickupDetails(details);

  function handleDone() {
    setIsTypingFlight(false);
    if (errors.isValid) onClose();
  }

  function handleClose() {
    setIsTypingFlight(false);
    onClose();
  }

  return (
    <ModalSheet isOpen={isOpen} title="For your driver" onClose={handleClose}>
      <TextArea
        label="Pickup note"
        placeholder="Side entrance, by the blue awning"
        value={details.pickupNote ?? ''}
        maxCodePoints={MAX_PICKUP_NOTE_LENGTH}
        error={errors.pickupNote}
        onChangeText={pickupNote => onChange({ pickupNote })}
      />
      <TextField
        label="Flight number (optional)"
        placeholder="BA 117"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={details.flightNumber ?? ''}
        error={isTypingFlight ? undefined : errors.flightNumber}
        onChangeText={flightNumber => {
          setIsTypingFlight(true);
          onChange({ flightNumber });
        }}
        onSubmitEditing={handleDone}
      />
      <Button label="Done" onPress={handleDone} />
    </ModalSheet>
  );
}
