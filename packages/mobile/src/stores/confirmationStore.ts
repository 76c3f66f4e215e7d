// The app-wide confirmation dialog, for flows that await the rider's answer.
import { createRiderStore } from './createRiderStore.ts';

interface ConfirmationContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation {
  content: ConfirmationContent;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = createRiderStore<{
  pending: PendingConfirmation | null;
}>({ pending: null });

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Resolves to `true` if the rider confirms. It cancels any open dialog. */
export function requestConfirmation(
  content: ConfirmationContent
): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve => {
    useConfirmationStore.setState({ pending: { content, resolve } });
  });
}
