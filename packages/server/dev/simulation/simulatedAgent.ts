// A support agent who acknowledges each new ticket once.
import {
  supportEndpoints,
  type Ticket,
} from '@evenfare/shared/contract/support';
import type { SimulationContext } from './simulationContext.ts';

const REPLY_DELAY_MS = 3000;

const REPLIES_BY_KIND: Record<Ticket['kind'], string> = {
  chat: 'Hello, this is Jo from Evenfare. I have your message and I’m looking into it now.',
  issue:
    'Thank you for telling us, and I’m sorry about that. I’m reviewing your trip now.',
  lost_item:
    'I’m contacting your driver about it now, and I’ll write here as soon as I hear back.',
  safety:
    'Our safety team has your report. If you’re in danger now, please call emergency services.',
};

/** Returns the function that runs one tick. */
export function createSimulatedAgent({
  callOps,
  clock,
  controls,
}: SimulationContext): () => Promise<void> {
  const answeredTicketIds = new Set<string>();

  return async () => {
    if (!controls.isAgentReplying) {
      return;
    }
    const { items: tickets } = await callOps(supportEndpoints.listOpsTickets, {
      query: { status: 'open' },
    });
    for (const { id, kind, createdAt } of tickets) {
      const ageMs = clock.now().getTime() - Date.parse(createdAt);
      if (ageMs >= REPLY_DELAY_MS && !answeredTicketIds.has(id)) {
        // The ticket id doubles as the message id, so a restart repeats no reply.
        await callOps(supportEndpoints.sendOpsMessage, {
          params: { id },
          body: { id, body: REPLIES_BY_KIND[kind] },
        });
        answeredTicketIds.add(id);
      }
    }
  };
}
