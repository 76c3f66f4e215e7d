// Chat messages that the server has not acknowledged, oldest first.
import { createRiderStore } from './createRiderStore.ts';

export interface QueuedMessage {
  id: string;
  /** Created on the phone, and used as the idempotency key of a new ticket. */
  threadId: string;
  /** `null` until the server has created the thread's ticket. */
  ticketId: string | null;
  rideId: string | null;
  body: string;
  queuedAt: string;
  /** Why the server rejected it. It is then skipped until the rider retries. */
  rejection: string | null;
}

interface ChatQueueState {
  messages: QueuedMessage[];
  /** Lets an open chat screen follow its thread to the new ticket. */
  ticketIdsByThreadId: Record<string, string>;
}

export const useChatQueueStore = createRiderStore<ChatQueueState>(
  { messages: [], ticketIdsByThreadId: {} },
  {
    name: 'chat-queue',
    version: 1,
    partialize: ({ messages }) => ({ messages }),
  }
);

export function appendQueuedMessage(message: QueuedMessage): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: [...messages, message],
  }));
}

export function removeQueuedMessage(id: string): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: messages.filter(message => message.id !== id),
  }));
}

export function setMessageRejection(
  id: string,
  rejection: string | null
): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: messages.map(message =>
      message.id === id ? { ...message, rejection } : message
    ),
  }));
}

export function assignTicketToThread(threadId: string, ticketId: string): void {
  useChatQueueStore.setState(({ messages, ticketIdsByThreadId }) => ({
    messages: messages.map(message =>
      message.threadId === threadId ? { ...message, ticketId } : message
    ),
    ticketIdsByThreadId: { ...ticketIdsByThreadId, [threadId]: ticketId },
  }));
}
