// Shows the dialog that `requestConfirmation` opens.
import { ConfirmDialog } from '../components/ui/ConfirmDialog.tsx';
import {
  resolveConfirmation,
  useConfirmationStore,
} from '../stores/confirmationStore.ts';

export function ConfirmationHost() {
  const pending = useConfirmationStore(state => state.pending);
  if (!pending) return null;
  return (
    <ConfirmDialog
      isOpen
      {...pending.content}
      onConfirm={() => resolveConfirmation(true)}
      onCancel={() => resolveConfirmation(false)}
    />
  );
}
