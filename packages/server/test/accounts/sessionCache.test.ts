// City data routes reuse a recent session check. A rider's own data never does.
import { ConnectionError } from 'sequelize';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { db, changeFeed } = server.context;

const SEARCH_PATH = '/places/autocomplete?q=main';

async function createCachedRider() {
  const rider = await server.createRider();
  await rider.api.get(SEARCH_PATH).expect(200);
  return rider;
}

/** As if the notification of a sign-out were lost. */
function deleteSessionSilently(rider) {
  return db.Session.destroy({ where: { userId: rider.id } });
}

test('a repeated search runs no query', async () => {
  const rider = await createCachedRider();
  const querySpy = vi.spyOn(db.sequelize, 'query');
  await rider.api.get(SEARCH_PATH).expect(200);
  expect(querySpy).not.toHaveBeenCalled();
});

test('a sign-out on another server ends searching', async () => {
  const rider = await createCachedRider();
  const peer = await server.startPeer();
  await peer.createClient(rider.token).post('/auth/signout').expect(204);
  await vi.waitFor(() => rider.api.get(SEARCH_PATH).expect(401));
});

test('a cached session gives no access to the rider’s own data', async () => {
  const rider = await createCachedRider();
  await deleteSessionSilently(rider);
  await rider.api.get('/me').expect(401);
});

test('sessions are checked again after notifications may have been lost', async () => {
  const rider = await createCachedRider();
  await deleteSessionSilently(rider);
  changeFeed.emit('resync');
  await rider.api.get(SEARCH_PATH).expect(401);
});

test('a session is checked again after a minute', async () => {
  const rider = await createCachedRider();
  await deleteSessionSilently(rider);
  server.clock.advance(60);
  await rider.api.get(SEARCH_PATH).expect(401);
});

test('a check that failed on a database error is not cached', async () => {
  const rider = await server.createRider();
  vi.spyOn(db, 'selectRows').mockRejectedValueOnce(
    new ConnectionError(new Error('Connection refused'))
  );
  await rider.api.get(SEARCH_PATH).expect(503);
  await rider.api.get(SEARCH_PATH).expect(200);
});
