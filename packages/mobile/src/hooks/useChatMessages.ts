// The sent and queued messages of one conversation. Viewing them marks them read.
import type { Ticket } from '@evenfare/shared/contract/support';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ChatEntry } from '../components/support/MessageBubble.tsx';
import { isAppInBackground } from '../services/appState.ts';
import {
  buildMessagesQuery,
  getMessageKey,
  markTicketRead,
} from '../services/support/supportQueries.ts';
import { dismissBanner } from '../stores/bannerStore.ts';
import {
  useChatQueueStore,
  type QueuedMessage,
} from '../stores/chatQueueStore.ts';
import { setVisibleTicketId } from '../stores/notificationStore.ts';

interface ChatThread {
  threadId: string;
  ticketId: string | null;
  ticket: Ticket | undefined;
}

/** A report's description opens its conversation. */
function listDescriptionEntries(ticket: Ticket | undefined): ChatEntry[] {
  if (!ticket?.description) return [];
  return [
    {
      key: 'description',
      id: ticket.id,
      from: 'rider',
      body: ticket.description,
      at: ticket.createdAt,
    },
  ];
}

function convertQueuedMessage({
  id,
  body,
  queuedAt,
  rejection,
}: QueuedMessage): ChatEntry {
  return {
    key: getMessageKey({ from: 'rider', id }),
    id,
    from: 'rider',
    body,
    at: queuedAt,
    isQueued: true,
    rejection,
  };
}

export function useChatMessages({ threadId, ticketId, ticket }: ChatThread) {
  const isFocused = useIsFocused();
  const query = useQuery(buildMessagesQuery(ticketId));
  const { data: messages, dataUpdatedAt } = query;
  const queuedMessages = useChatQueueStore(state => state.messages);
  const { mutate: markRead } = useMutation({ mutationFn: markTicketRead });
  const unreadCount = ticket?.unreadCount ?? 0;

  useEffect(() => {
    if (!isFocused) return;
    setVisibleTicketId(ticketId);
    return () => setVisibleTicketId(null);
  }, [isFocused, ticketId]);

  // dataUpdatedAt repeats this after a reconnect or a return to the foreground.
  useEffect(() => {
    if (
      !isFocused ||
      !ticketId ||
      unreadCount === 0 ||
      !messages ||
      isAppInBackground()
    )
      return;
    messages.forEach(message => dismissBanner(message.id));
    markRead(ticketId);
  }, [isFocused, ticketId, unreadCount, messages, dataUpdatedAt, markRead]);

  const sentEntries = (messages ?? []).map(message => ({
    ...message,
    key: getMessageKey(message),
  }));
  // The socket can deliver a message before its request has completed.
  const queuedEntries = queuedMessages
    .filter(
      message =>
        message.threadId === threadId ||
        (ticketId && message.ticketId === ticketId)
    )
    .map(convertQueuedMessage)
    .filter(({ key }) => !sentEntries.some(entry => entry.key === key));

  const entries: ChatEntry[] = [
    ...listDescriptionEntries(ticket),
    ...sentEntries,
    ...queuedEntries,
  ];
  return { entries, query };
}
