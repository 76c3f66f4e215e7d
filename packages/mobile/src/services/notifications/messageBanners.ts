// Shows a banner for each push message and support reply. Push and the socket
// carry the same id, so whichever arrives second is ignored.
import { combineCleanups } from '../../helpers/combineCleanups.ts';
import type { PushMessage, PushService } from '../../ports/push.ts';
import { showBanner } from '../../stores/bannerStore.ts';
import {
  recordNotificationShown,
  useNotificationStore,
  wasNotificationShown,
} from '../../stores/notificationStore.ts';
import { isAppInBackground } from '../appState.ts';
import { addFrameListener } from '../riderSocket.ts';

const MAX_PREVIEW_LENGTH = 120;

function truncateReply(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const preview = codePoints.slice(0, MAX_PREVIEW_LENGTH).join('');
  return codePoints.length > MAX_PREVIEW_LENGTH ? `${preview}…` : preview;
}

export function startMessageBanners(
  push: PushService | undefined,
  onOpen: (message: PushMessage) => void
): () => void {
  function handleMessage(message: PushMessage) {
    const { id, title, text, ticketId } = message;
    if (isAppInBackground() || wasNotificationShown(id)) return;
    if (
      ticketId &&
      ticketId === useNotificationStore.getState().visibleTicketId
    ) {
      recordNotificationShown(id);
      return;
    }
    showBanner({
      id,
      title,
      detail: ticketId ? truncateReply(text) : text,
      onShow: () => recordNotificationShown(id),
      onPress: () => onOpen(message),
    });
  }

  const removePushListener = push?.onMessage(handleMessage);
  return combineCleanups(
    () => removePushListener?.(),
    addFrameListener('message', ({ message: { id, from, body, ticketId } }) => {
      if (from === 'agent') {
        handleMessage({
          id,
          title: 'Evenfare Support',
          text: body,
          rideId: null,
          ticketId,
        });
      }
    })
  );
}
