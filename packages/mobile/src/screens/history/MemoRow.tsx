// Shows a trip's memo and edits it in a sheet. Closing the sheet keeps the draft.
import type { Ride } from '@evenfare/shared/contract/ride';
import { MAX_MEMO_LENGTH } from '@evenfare/shared/contract/rideRequests';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { Button } from '../../components/ui/Button.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { ModalSheet } from '../../components/ui/ModalSheet.tsx';
import { SettingsRow } from '../../components/ui/SettingsRow.tsx';
import { TextArea } from '../../components/ui/TextArea.tsx';
import { useMemoForm } from '../../hooks/useMemoForm.ts';

export function MemoRow({ ride }: { ride: Ride }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const form = useMemoForm(ride, closeSheet);

  return (
    <>
      <SettingsRow
        icon={NotebookPen}
        label={ride.memo ? 'Expense memo' : 'Add an expense memo'}
        detail={ride.memo ?? undefined}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet isOpen={isOpen} title="Expense memo" onClose={closeSheet}>
        <TextArea
          label="Memo"
          placeholder="Client, project or purpose"
          hint="It appears on the receipt and in your trip export."
          autoFocus
          value={form.memo}
          maxCodePoints={MAX_MEMO_LENGTH}
          error={form.memoError}
          onChangeText={form.setMemo}
        />
        <ErrorText message={form.submitError} />
        <Button
          label="Save memo"
          isBusy={form.isSubmitting}
          isDisabled={Boolean(form.memoError)}
          onPress={form.submitMemo}
        />
      </ModalSheet>
    </>
  );
}
