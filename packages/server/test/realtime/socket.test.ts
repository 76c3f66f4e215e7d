import { describe, expect, test, vi } from 'vitest';
import { authenticateRider } from '../../src/services/auth/sessions.ts';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  openOpsSocket,
  openRiderSocket,
  openSocket,
} from '../support/testSocket.ts';

const server = await startTestServer();
const peer = await server.startPeer();
const scenarios = createRideScenarios(server);
// Opened first, so that its 10 s timeout elapses while the other tests run.
const anonymousClient = await openSocket(server);

describe('frames from another server', () => {
  test('a subscriber receives a status change', async () => {
    const rider = await scenarios.createPayingRider();
    const ride = await scenarios.bookRide(rider);
    const client = await openRiderSocket(peer, rider, ride);
    const assignedRide = await scenarios.advanceRide(
      rider,
      ride,
      'driver_assigned'
    );
    const frame = await client.waitForFrame(
      'ride',
      ({ ride }) => ride.status === 'driver_assigned'
    );
    expect(frame.ride).toEqual(assignedRide);
  });

  test('an unsubscribed socket receives no change', async () => {
    const rider = await scenarios.createPayingRider();
    const ride = await scenarios.bookRide(rider);
    const [client, witness] = [
      await openRiderSocket(peer, rider, ride),
      await openRiderSocket(peer, rider, ride),
    ];
    client.sendFrame({ type: 'unsubscribe', rideId: ride.id });
    await client.flushFrames();
    await scenarios.sendCancellation(rider, ride);
    await witness.waitForFrame(
      'ride',
      ({ ride }) => ride.status === 'cancelled'
    );
    await client.flushFrames();
    expect(client.listFrames('ride').at(-1).ride.status).toBe('matching');
  });

  test('a rider receives an account change', async () => {
    const rider = await server.createRider();
    const client = await openRiderSocket(peer, rider);
    await server.ops
      .patch(`/ops/users/${rider.id}`)
      .send({ status: 'blocked' });
    expect((await client.waitForFrame('account')).user.status).toBe('blocked');
  });

  test('a rider receives an agent’s message', async () => {
    const rider = await server.createRider();
    const client = await openRiderSocket(peer, rider);
    const ticket = (await rider.api.post('/tickets').send({ kind: 'chat' }))
      .body;
    const { body } = await server.ops
      .post(`/ops/tickets/${ticket.id}/messages`)
      .send({ id: 'reply', body: 'Hello' });
    expect((await client.waitForFrame('message')).message).toEqual(body);
  });

  test('operations first see a ride when it is matching', async () => {
    const client = await openOpsSocket(peer);
    const ride = await scenarios.bookRide(
      await scenarios.createPayingRider({ cardToken: 'tok_lost_reply' })
    );
    await server.advanceClock(5);
    const frame = await client.waitForFrame(
      'ride',
      frame => frame.ride.id === ride.id
    );
    expect(frame.ride.status).toBe('matching');
  });

  test('operations receive tickets and messages', async () => {
    const client = await openOpsSocket(peer);
    const rider = await server.createRider();
    const ticket = (await rider.api.post('/tickets').send({ kind: 'chat' }))
      .body;
    await rider.api
      .post(`/tickets/${ticket.id}/messages`)
      .send({ id: 'first', body: 'Hi' });
    expect((await client.waitForFrame('ticket')).ticket.id).toBe(ticket.id);
    expect((await client.waitForFrame('message')).message.body).toBe('Hi');
  });

  test('a message is loaded once for its rider and operations', async () => {
    const rider = await server.createRider();
    const clients = [
      await openRiderSocket(peer, rider),
      await openOpsSocket(peer),
    ];
    const { body: ticket } = await rider.api
      .post('/tickets')
      .send({ kind: 'chat' });
    const findMessage = vi.spyOn(peer.context.db.Message, 'findOne');

    await rider.api
      .post(`/tickets/${ticket.id}/messages`)
      .send({ id: 'first', body: 'Hi' });
    await Promise.all(clients.map(client => client.waitForFrame('message')));

    expect(findMessage).toHaveBeenCalledOnce();
  });

  test('signing out closes the session’s sockets', async () => {
    const rider = await server.createRider();
    const client = await openRiderSocket(peer, rider);
    await rider.api.post('/auth/signout');
    await client.closed;
    expect(client.frames.at(-1).code).toBe('unauthenticated');
  });
});

describe('after the LISTEN connection is lost', () => {
  // Each test writes without a notification, as if it was sent during the gap.
  function terminateListeners() {
    return server.context.db.selectRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`
    );
  }

  test('subscribers receive the state that they missed', async () => {
    const rider = await scenarios.createPayingRider();
    const ride = await scenarios.bookRide(rider);
    const client = await openRiderSocket(peer, rider, ride);
    await server.context.db.Ride.update(
      { memo: 'missed' },
      { where: { id: ride.id } }
    );
    await terminateListeners();
    const frame = await client.waitForFrame(
      'ride',
      ({ ride }) => ride.memo !== null
    );
    expect(frame.ride.memo).toBe('missed');
  });

  test('a session that ended meanwhile is closed', async () => {
    const rider = await server.createRider();
    const client = await openRiderSocket(peer, rider);
    await server.context.db.Session.destroy({ where: { userId: rider.id } });
    await terminateListeners();
    expect(await client.closed).toBe(1008);
  });
});

test('concurrent authentications share their queries', async () => {
  const rider = await server.createRider();
  const querySpy = vi.spyOn(server.context.db.sequelize, 'query');
  const sessions = await Promise.all(
    Array.from({ length: 1000 }, () =>
      authenticateRider(server.context, rider.token)
    )
  );
  expect(sessions.at(-1).userId).toBe(rider.id);
  expect(querySpy.mock.calls.length).toBeLessThan(20);
});

describe('limits', () => {
  test('a frame over 4 KB closes the socket', async () => {
    const client = await openSocket(server, {
      type: 'ping',
      padding: 'x'.repeat(4096),
    });
    expect(await client.closed).toBe(1009);
  });

  test('more than 300 frames in 10 s close the socket', async () => {
    const client = await openSocket(
      server,
      ...Array(301).fill({ type: 'ping' })
    );
    expect((await client.waitForFrame('error')).code).toBe('rate_limited');
  });

  test('a rider’s socket past the limit is rejected', async () => {
    const limitedServer = await server.startPeerWithLimits({
      socketsPerRider: 1,
    });
    const rider = await server.createRider();
    await openRiderSocket(limitedServer, rider);
    const client = await openSocket(limitedServer, {
      type: 'auth',
      token: rider.token,
    });
    expect((await client.waitForFrame('error')).code).toBe('rate_limited');
  });

  test('an address’s socket past the limit is rejected', async () => {
    const limitedServer = await server.startPeerWithLimits({
      socketsPerAddress: 1,
    });
    await openSocket(limitedServer);
    const client = await openSocket(limitedServer);
    expect((await client.waitForFrame('error')).code).toBe('rate_limited');
  });

  test('a socket that never authenticates is dropped', async () => {
    expect(await anonymousClient.closed).toBe(1006);
  });
});
