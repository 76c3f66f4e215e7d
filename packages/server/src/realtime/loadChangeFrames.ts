// Loads the frame that announces a change. A row erased meanwhile yields none.
import type { ServerFrame } from '@evenfare/shared/contract/socket';
import type { Change } from '../db/publishChange.ts';
import { presentNotice } from '../presenters/notices.ts';
import { presentMessage, presentOpsTicket } from '../presenters/support.ts';
import { presentUserById } from '../presenters/users.ts';
import type { ServiceContext } from '../services/context.ts';

type SingleRowChange = Extract<
  Change,
  { kind: 'account' | 'notice' | 'message' | 'ticket' }
>;

export async function loadChangeFrames(
  context: ServiceContext,
  change: SingleRowChange
): Promise<ServerFrame[]> {
  const { db } = context;
  switch (change.kind) {
    case 'account':
      return [
        {
          type: 'account',
          user: await presentUserById(context, change.userId),
        },
      ];
    case 'notice': {
      const notice = await db.Notice.findByPk(change.noticeId);
      return notice ? [{ type: 'notice', notice: presentNotice(notice) }] : [];
    }
    case 'message': {
      const { ticketId, sequence } = change;
      const message = await db.Message.findOne({
        where: { ticketId, sequence },
      });
      return message
        ? [{ type: 'message', message: presentMessage(message) }]
        : [];
    }
    case 'ticket': {
      const ticket = await db.Ticket.findByPk(change.ticketId);
      return ticket
        ? [{ type: 'ticket', ticket: await presentOpsTicket(context, ticket) }]
        : [];
    }
  }
}
