// Shows the dialog that `requestConfirmation` opens.
import { useEffect } from 'react';
import { ConfirmDialog } from '../components/ui/ConfirmDialog.tsx';
import {
  resolveConfirmation,
  useConfirmationStore,
} from '../stores/confirmationStore.ts';

export function ConfirmationHost() {
  const pending = useConfirmationStore(state => state.pending);

  // A question that is open when the session ends must not reappear in the next.
  useEffect(() => {
    return () => resolveConfirmation(false);
  }, []);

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
