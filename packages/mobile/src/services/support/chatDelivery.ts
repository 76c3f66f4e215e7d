// Delivers queued chat messages one at a time, in order. The server stores each
// ticket key and message id once, so resending after a lost response is safe.
import { supportEndpoints } from '@evenfare/shared/contract/support';
import uuid from 'react-native-uuid';
import { combineCleanups } from '../../helpers/combineCleanups.ts';
import {
  appendQueuedMessage,
  assignTicketToThread,
  removeQueuedMessage,
  setMessageRejection,
  useChatQueueStore,
  type QueuedMessage,
} from '../../stores/chatQueueStore.ts';
import { addReconnectListener } from '../../stores/connectivityStore.ts';
import { getErrorMessage, isRetryableWriteError } from '../api/apiErrors.ts';
import { callApi } from '../api/callApi.ts';
import { getServerNowMs } from '../serverClock.ts';
import { cacheMessage, createTicket } from './supportQueries.ts';

const RETRY_DELAY_MS = 5000;

export function enqueueChatMessage(
  content: Pick<QueuedMessage, 'threadId' | 'ticketId' | 'rideId' | 'body'>
): void {
  appendQueuedMessage({
    ...content,
    id: uuid.v4(),
    queuedAt: new Date(getServerNowMs()).toISOString(),
    rejection: null,
  });
}

function findNextMessage(): QueuedMessage | undefined {
  return useChatQueueStore
    .getState()
    .messages.find(message => message.rejection === null);
}

async function createThreadTicket({
  threadId,
  rideId,
}: QueuedMessage): Promise<string> {
  const ticket = await createTicket({
    kind: 'chat',
    rideId,
    idempotencyKey: threadId,
  });
  assignTicketToThread(threadId, ticket.id);
  return ticket.id;
}

/** Rejects only if `message` should be sent again later. */
async function deliverMessage(message: QueuedMessage): Promise<void> {
  try {
    const ticketId = message.ticketId ?? (await createThreadTicket(message));
    const storedMessage = await callApi(supportEndpoints.sendMessage, {
      params: { id: ticketId },
      body: { id: message.id, body: message.body },
    });
    cacheMessage(storedMessage);
    removeQueuedMessage(message.id);
  } catch (error) {
    if (isRetryableWriteError(error)) throw error;
    setMessageRejection(message.id, getErrorMessage(error));
  }
}

export function startChatDelivery(): () => void {
  let isStopped = false;
  let isFlushing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushQueue() {
    clearTimeout(retryTimer);
    isFlushing = true;
    try {
      let message = findNextMessage();
      while (message && !isStopped) {
        await deliverMessage(message);
        message = findNextMessage();
      }
    } catch {
      if (!isStopped) retryTimer = setTimeout(requestFlush, RETRY_DELAY_MS);
    }
    isFlushing = false;
  }

  function requestFlush() {
    if (!isFlushing) void flushQueue();
  }

  function stopDelivery() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  requestFlush();
  return combineCleanups(
    stopDelivery,
    useChatQueueStore.subscribe(requestFlush),
    addReconnectListener(requestFlush)
  );
}
