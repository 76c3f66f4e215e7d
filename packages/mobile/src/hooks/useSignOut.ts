import { formatCount } from '@evenfare/shared/format/measures';
import { signOut } from '../services/session.ts';
import { useChatQueueStore } from '../stores/chatQueueStore.ts';
import { requestConfirmation } from '../stores/confirmationStore.ts';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => void {
  const queuedCount = useChatQueueStore(state => state.messages.length);

  async function confirmAndSignOut() {
    const queueWarning =
      queuedCount > 0
        ? ` ${formatCount(queuedCount, 'unsent message')} will be deleted.`
        : '';
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: `Any rides you’ve booked will still go ahead.${queueWarning}`,
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return () => void confirmAndSignOut();
}
