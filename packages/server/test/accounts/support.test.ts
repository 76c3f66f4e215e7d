import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createTicket(rider, fields = {}) {
  return (
    await rider.api
      .post('/tickets')
      .send({ kind: 'chat', ...fields })
      .expect(201)
  ).body;
}

async function startChat() {
  const rider = await server.createRider();
  const ticket = await createTicket(rider);
  const path = `/tickets/${ticket.id}`;
  return {
    rider,
    ticket,
    path,
    sendAsRider: (body, id = randomUUID()) =>
      rider.api.post(`${path}/messages`).send({ id, body }).expect(201),
    sendAsAgent: body =>
      server.ops
        .post(`/ops${path}/messages`)
        .send({ id: randomUUID(), body })
        .expect(201),
    getTicket: async () => (await rider.api.get(path)).body,
    listMessages: async () =>
      (await rider.api.get(`${path}/messages`)).body.items,
  };
}

test.each([
  [9, 400],
  [10, 201],
  [1000, 201],
  [1001, 400],
])('a report of %i code points returns %i', async (length, expectedStatus) => {
  const rider = await server.createRider();
  await rider.api
    .post('/tickets')
    .send({
      kind: 'issue',
      category: 'other',
      description: ` ${'🚗'.repeat(length)} `,
    })
    .expect(expectedStatus);
});

test('a replayed idempotency key returns the same ticket', async () => {
  const rider = await server.createRider();
  const [first, second] = await Promise.all(
    [1, 2].map(() => createTicket(rider, { idempotencyKey: 'key' }))
  );
  expect(second.id).toBe(first.id);
});

test('messages are listed oldest first', async () => {
  const chat = await startChat();
  await chat.sendAsRider('Hi');
  await chat.sendAsAgent('Hello');
  expect(await chat.listMessages()).toMatchObject([
    { from: 'rider', body: 'Hi' },
    { from: 'agent', body: 'Hello' },
  ]);
});

test('concurrent sends of one message id store one message', async () => {
  const chat = await startChat();
  const id = randomUUID();
  await Promise.all([1, 2, 3, 4].map(() => chat.sendAsRider('Hi', id)));
  expect(await chat.listMessages()).toMatchObject([{ id }]);
});

test('agent messages are unread until the rider marks them read', async () => {
  const chat = await startChat();
  await chat.sendAsAgent('Hello');
  expect((await chat.getTicket()).unreadCount).toBe(1);
  await chat.rider.api.post(`${chat.path}/read`).expect(204);
  expect((await chat.getTicket()).unreadCount).toBe(0);
});

test('a rider’s message reopens a closed ticket', async () => {
  const chat = await startChat();
  await server.ops
    .patch(`/ops${chat.path}`)
    .send({ status: 'closed' })
    .expect(200);
  await chat.sendAsRider('One more thing');
  expect((await chat.getTicket()).status).toBe('open');
});

test('an agent’s reply is pushed to the rider’s device', async () => {
  const chat = await startChat();
  await chat.rider.api
    .post('/devices')
    .send({ token: 'support-device', platform: 'android' });
  await chat.sendAsAgent('Hello');
  await server.advanceClock(1);
  expect(await server.fakes.outbox.listEntries('support-device')).toMatchObject(
    [{ push: { ticketId: chat.ticket.id } }]
  );
});

test('the rider’s list starts with the most recently active ticket', async () => {
  const chat = await startChat();
  const newerTicket = await createTicket(chat.rider);
  await chat.sendAsAgent('Hello');
  const { body } = await chat.rider.api.get('/tickets');
  expect(body.items.map(({ id }) => id)).toEqual([
    chat.ticket.id,
    newerTicket.id,
  ]);
});

test('the agents’ queue starts with safety tickets', async () => {
  const { rider } = await startChat();
  const ticket = await createTicket(rider, {
    kind: 'safety',
    description: 'The driver ran a red light.',
  });
  const { body } = await server.ops.get('/ops/tickets?status=open');
  expect(body.items[0].id).toBe(ticket.id);
});

test('the cursor pages through every ticket once', async () => {
  const rider = await server.createRider();
  await Promise.all(Array.from({ length: 101 }, () => createTicket(rider)));
  const firstPage = (await rider.api.get('/tickets')).body;
  const secondPage = (
    await rider.api.get('/tickets').query({ cursor: firstPage.nextCursor })
  ).body;
  expect(secondPage).toMatchObject({ items: [{}], nextCursor: null });
  expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
});
