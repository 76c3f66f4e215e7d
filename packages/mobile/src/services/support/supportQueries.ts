// The cached reads of tickets and messages, and the writes that update them.
import {
  supportEndpoints,
  type Message,
  type Ticket,
  type TicketRequest,
} from '@evenfare/shared/contract/support';
import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';
import { combineCleanups } from '../../helpers/combineCleanups.ts';
import { callApi } from '../api/callApi.ts';
import { queryClient } from '../queryClient.ts';
import { addFrameListener, addResyncListener } from '../riderSocket.ts';

export const ticketListQuery = infiniteQueryOptions({
  queryKey: ['support', 'tickets', 'list'],
  queryFn: ({ pageParam }) =>
    callApi(supportEndpoints.listTickets, { query: { cursor: pageParam } }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor,
});

export function buildTicketQuery(id: string | null) {
  return queryOptions({
    queryKey: ['support', 'tickets', id],
    queryFn: id
      ? () => callApi(supportEndpoints.getTicket, { params: { id } })
      : skipToken,
  });
}

export function buildMessagesQuery(ticketId: string | null) {
  return queryOptions({
    queryKey: ['support', 'messages', ticketId],
    queryFn: ticketId ? () => fetchMessages(ticketId) : skipToken,
  });
}

/** Riders and agents choose their own ids, so an id is unique only per sender. */
export function getMessageKey(message: Pick<Message, 'from' | 'id'>): string {
  return `${message.from}:${message.id}`;
}

function appendMissingMessages(messages: Message[], candidates: Message[]) {
  const keys = new Set(messages.map(getMessageKey));
  return [
    ...messages,
    ...candidates.filter(message => !keys.has(getMessageKey(message))),
  ];
}

/** Keeps any message that arrived while the request was in progress. */
async function fetchMessages(ticketId: string): Promise<Message[]> {
  const { items } = await callApi(supportEndpoints.listMessages, {
    params: { id: ticketId },
  });
  const { queryKey } = buildMessagesQuery(ticketId);
  return appendMissingMessages(items, queryClient.getQueryData(queryKey) ?? []);
}

function invalidateTickets() {
  void queryClient.invalidateQueries({ queryKey: ['support', 'tickets'] });
}

export function cacheMessage(message: Message): void {
  const { queryKey } = buildMessagesQuery(message.ticketId);
  queryClient.setQueryData(queryKey, (messages = []) =>
    appendMissingMessages(messages, [message])
  );
  invalidateTickets();
}

export async function createTicket(body: TicketRequest): Promise<Ticket> {
  const ticket = await callApi(supportEndpoints.createTicket, { body });
  queryClient.setQueryData(buildTicketQuery(ticket.id).queryKey, ticket);
  invalidateTickets();
  return ticket;
}

export async function markTicketRead(id: string): Promise<void> {
  await callApi(supportEndpoints.markTicketRead, { params: { id } });
  invalidateTickets();
}

export function startSupportSync(): () => void {
  return combineCleanups(
    addFrameListener('message', ({ message }) => cacheMessage(message)),
    addResyncListener(() => {
      void queryClient.invalidateQueries({ queryKey: ['support'] });
    })
  );
}
