// Resolves which conversation a chat screen shows, and holds its draft.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { enqueueChatMessage } from '../services/support/chatDelivery.ts';
import {
  buildTicketQuery,
  ticketListQuery,
} from '../services/support/supportQueries.ts';
import { useChatQueueStore } from '../stores/chatQueueStore.ts';
import {
  setChatDraft,
  useSupportDraftStore,
} from '../stores/supportDraftStore.ts';

export interface ChatTarget {
  ticketId?: string;
  /** A conversation that has not reached the server yet. */
  threadId?: string;
  rideId?: string;
}

/** Continues the queued thread that matches `target`, or starts a new one. */
function getInitialThread(target: ChatTarget) {
  const queuedMessage = useChatQueueStore
    .getState()
    .messages.find(
      ({ threadId, rideId }) =>
        threadId === target.threadId || rideId === target.rideId
    );
  return {
    threadId: queuedMessage?.threadId ?? target.threadId ?? uuid.v4(),
    ticketId: target.ticketId ?? queuedMessage?.ticketId,
    rideId: queuedMessage?.rideId ?? target.rideId ?? null,
  };
}

function useOpenChatTicketId(rideId: string | undefined): string | undefined {
  const { data } = useInfiniteQuery({
    ...ticketListQuery,
    enabled: rideId !== undefined,
  });
  return data?.pages
    .flatMap(page => page.items)
    .find(
      ticket =>
        ticket.kind === 'chat' &&
        ticket.status === 'open' &&
        ticket.rideId === rideId
    )?.id;
}

export function useChatThread(target: ChatTarget) {
  const [thread, setThread] = useState(() => getInitialThread(target));
  const { threadId } = thread;
  const createdTicketId = useChatQueueStore(
    state => state.ticketIdsByThreadId[threadId]
  );
  const openTicketId = useOpenChatTicketId(target.rideId);
  const ticketId = thread.ticketId ?? createdTicketId ?? openTicketId ?? null;
  // Once resolved, the screen stays on its ticket even if an agent closes it.
  if (ticketId && !thread.ticketId) setThread({ ...thread, ticketId });

  const { data: ticket } = useQuery(buildTicketQuery(ticketId));
  const rideId = ticket ? ticket.rideId : thread.rideId;

  const draftKey = target.ticketId ?? target.threadId ?? target.rideId ?? 'new';
  const draft = useSupportDraftStore(state => state.chatDrafts[draftKey] ?? '');

  function sendDraft() {
    enqueueChatMessage({
      threadId,
      ticketId,
      rideId: thread.rideId,
      body: draft.trim(),
    });
    setChatDraft(draftKey, '');
  }

  return {
    threadId,
    ticketId,
    ticket,
    rideId,
    linkRide: (linkedRideId: string | null) =>
      setThread({ ...thread, rideId: linkedRideId }),
    draft,
    setDraft: (text: string) => setChatDraft(draftKey, text),
    sendDraft,
  };
}
