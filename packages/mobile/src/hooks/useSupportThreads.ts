// The rider's conversations: those with unsent messages first, then the rest.
import type { Ticket } from '@evenfare/shared/contract/support';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ThreadSummary } from '../components/support/ThreadRow.tsx';
import { ticketListQuery } from '../services/support/supportQueries.ts';
import {
  useChatQueueStore,
  type QueuedMessage,
} from '../stores/chatQueueStore.ts';

function summarizeTicket(ticket: Ticket): ThreadSummary {
  return {
    id: ticket.id,
    hasTicket: true,
    kind: ticket.kind,
    category: ticket.category,
    preview: ticket.lastMessageBody ?? ticket.description ?? 'No messages',
    at: ticket.lastActivityAt,
    status: ticket.status,
    unreadCount: ticket.unreadCount,
  };
}

function summarizeQueuedMessage(
  message: QueuedMessage,
  tickets: Ticket[]
): ThreadSummary {
  const ticket = tickets.find(({ id }) => id === message.ticketId);
  return {
    id: message.ticketId ?? message.threadId,
    hasTicket: message.ticketId !== null,
    kind: ticket?.kind ?? 'chat',
    category: ticket?.category,
    preview: message.body,
    at: message.queuedAt,
    status: message.rejection ? 'rejected' : 'queued',
    unreadCount: ticket?.unreadCount ?? 0,
  };
}

export function useSupportThreads() {
  const query = useInfiniteQuery(ticketListQuery);
  const queuedMessages = useChatQueueStore(state => state.messages);

  const tickets = query.data?.pages.flatMap(page => page.items) ?? [];
  const summaries = [
    ...queuedMessages
      .map(message => summarizeQueuedMessage(message, tickets))
      .reverse(),
    ...tickets.map(summarizeTicket),
  ];
  const threads = summaries.filter(
    (summary, index) =>
      summaries.findIndex(({ id }) => id === summary.id) === index
  );
  const unreadCount = threads.reduce(
    (total, thread) => total + thread.unreadCount,
    0
  );
  return { threads, unreadCount, query };
}
