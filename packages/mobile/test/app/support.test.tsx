import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
} from '../support/launchApp.tsx';

const RETRY_DELAY_MS = 5000;

let backend;
let server;

/** Stores each ticket key and message id once, as the real server does. */
function installFakeSupport(api) {
  const ticketsByKey = new Map();
  const messagesById = new Map();
  const at = new Date().toISOString();

  function createTicket({ body }) {
    const id = `ticket-${body.idempotencyKey}`;
    ticketsByKey.set(id, {
      ...body,
      id,
      status: 'open',
      createdAt: at,
      lastActivityAt: at,
      unreadCount: 0,
    });
    return ticketsByKey.get(id);
  }

  function sendMessage({ params, body }) {
    messagesById.set(body.id, {
      ...body,
      ticketId: params.id,
      from: 'rider',
      at,
    });
    return messagesById.get(body.id);
  }

  const handlers = {
    createTicket,
    sendMessage,
    getTicket: ({ params }) => ({ ...ticketsByKey.get(params.id) }),
    listTickets: () => ({ items: [...ticketsByKey.values()] }),
    listMessages: () => ({ items: [...messagesById.values()] }),
    markTicketRead: ({ params }) =>
      void (ticketsByKey.get(params.id).unreadCount = 0),
  };
  const restoreHandlers = () =>
    Object.entries(handlers).forEach(([name, handler]) =>
      api.setResponse(endpoints[name], handler)
    );
  restoreHandlers();

  return {
    restoreHandlers,
    listTickets: () => [...ticketsByKey.values()],
    listBodies: () => [...messagesById.values()].map(message => message.body),
    loseNextResponse(name) {
      api.setResponse(endpoints[name], request => {
        handlers[name](request);
        restoreHandlers();
        throw new Error('Connection reset');
      });
    },
    addAgentReply(body) {
      const [ticket] = ticketsByKey.values();
      ticketsByKey.set(ticket.id, { ...ticket, unreadCount: 1 });
      messagesById.set('reply', {
        id: 'reply',
        ticketId: ticket.id,
        from: 'agent',
        body,
        at,
      });
      return messagesById.get('reply');
    },
  };
}

async function sendChatMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
  await advanceTime(100);
}

async function receiveAgentReply(body) {
  act(() =>
    backend.socket.emitFrame({
      type: 'message',
      message: server.addAgentReply(body),
    })
  );
  await advanceTime(100);
}

beforeEach(async () => {
  backend = createFakeBackend();
  server = installFakeSupport(backend.api);
  await launchApp(backend);
});

describe('chat', () => {
  beforeEach(() => navigateTo('Chat'));

  it('shows a reply on a network that blocks the socket', async () => {
    await sendChatMessage('Hello');
    backend.socket.setReachable(false);
    server.addAgentReply('How can we help?');

    await advanceTime(15_000);

    expect(screen.getByText('How can we help?')).toBeOnTheScreen();
  });

  it('delivers a new thread’s queued messages in order after a restart', async () => {
    backend.api.setReachable(false);
    for (const text of ['First', 'Second', 'Third'])
      await sendChatMessage(text);
    await restartApp(backend);

    backend.api.setReachable(true);
    await advanceTime(RETRY_DELAY_MS);

    expect(server.listTickets()).toHaveLength(1);
    expect(server.listBodies()).toEqual(['First', 'Second', 'Third']);
  });

  it('lets the rider continue an unsent thread after a restart', async () => {
    backend.api.setReachable(false);
    await sendChatMessage('First');
    await restartApp(backend);

    await navigateTo('Support');
    await pressButton(/Waiting to send/);
    await sendChatMessage('Second');
    backend.api.setReachable(true);
    await advanceTime(RETRY_DELAY_MS);

    expect(server.listTickets()).toHaveLength(1);
    expect(server.listBodies()).toEqual(['First', 'Second']);
  });

  it.each(['createTicket', 'sendMessage'])(
    'delivers once when the response to %s is lost',
    async endpointName => {
      server.loseNextResponse(endpointName);

      await sendChatMessage('Hello');
      await advanceTime(RETRY_DELAY_MS);

      expect(backend.api.listRequests(endpoints[endpointName])).toHaveLength(2);
      expect(server.listTickets()).toHaveLength(1);
      expect(server.listBodies()).toEqual(['Hello']);
      expect(screen.getAllByText('Hello')).toHaveLength(1);
    }
  );

  it('keeps a rejected message for the rider to retry', async () => {
    backend.api.setError(endpoints.sendMessage, 409, {
      code: 'invalid_state',
      message: 'It is full.',
    });
    await sendChatMessage('Hello');
    expect(screen.getByText('Not sent. It is full.')).toBeOnTheScreen();

    server.restoreHandlers();
    await pressButton('Try again');
    await advanceTime(100);

    expect(server.listBodies()).toEqual(['Hello']);
  });

  it('keeps an overlong message in the input and names the limit', async () => {
    await sendChatMessage('🙂'.repeat(1001));

    expect(screen.getByText('Use at most 1000 characters.')).toBeOnTheScreen();
    expect(server.listBodies()).toEqual([]);
  });

  it('shows a reply in the open thread with no banner, and marks it read', async () => {
    await sendChatMessage('Hello');

    await receiveAgentReply('How can we help?');
    await advanceTime(100);

    expect(screen.getAllByText('How can we help?')).toHaveLength(1);
    expect(server.listTickets()).toMatchObject([{ unreadCount: 0 }]);
  });

  it('shows a banner and an unread mark for a reply to another thread', async () => {
    await sendChatMessage('Hello');
    await navigateTo('Support');

    await receiveAgentReply('How can we help?');

    expect(screen.getByText('Evenfare Support')).toBeOnTheScreen();
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  });
});

describe('a report', () => {
  async function fillReport(description) {
    await navigateTo('Report', { kind: 'issue' });
    fireEvent.press(screen.getByRole('radio', { name: 'Fare' }));
    fireEvent.changeText(screen.getByLabelText('Description'), description);
  }

  async function submitReport() {
    await pressButton('Send report');
    await advanceTime(100);
  }

  it.each([
    [9, 0],
    [10, 1],
    [1000, 1],
    [1001, 0],
  ])(
    'of %i code points creates %i tickets',
    async (length, expectedTicketCount) => {
      await fillReport(` ${'🙂'.repeat(length)} `);

      await submitReport();

      expect(server.listTickets()).toHaveLength(expectedTicketCount);
    }
  );

  it('is filed once when it is sent again after a lost response and a restart', async () => {
    server.loseNextResponse('createTicket');
    await fillReport('I was charged twice.');
    await submitReport();

    await restartApp(backend);
    await navigateTo('Report', { kind: 'issue' });
    await submitReport();

    expect(server.listTickets()).toMatchObject([
      { category: 'fare', description: 'I was charged twice.' },
    ]);
    expect(
      screen.getByText('We have your report and will reply here.')
    ).toBeOnTheScreen();
  });
});
