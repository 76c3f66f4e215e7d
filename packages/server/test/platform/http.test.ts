import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('the liveness probe needs no token', async () => {
  await server.anonymous.get('/healthz').expect(200, { status: 'ok' });
});

test('the Date header comes from the injected clock', async () => {
  const response = await server.anonymous.get('/healthz');
  expect(response.headers.date).toBe(server.clock.now().toUTCString());
});

test('an unknown path returns a JSON error', async () => {
  const response = await server.anonymous.get('/unknown').expect(404);
  expect(response.body.code).toBe('not_found');
});

test('metrics reject a rider token', async () => {
  const rider = await server.createRider();
  await rider.api.get('/metrics').expect(401);
});

test('metrics label requests by route', async () => {
  await server.anonymous.get('/healthz');
  const response = await server.ops.get('/metrics').expect(200);
  expect(response.text).toContain('route="/healthz"');
});

test('malformed JSON is invalid_request', async () => {
  const response = await server.anonymous
    .post('/auth/code')
    .type('json')
    .send('{"contact":')
    .expect(400);
  expect(response.body.code).toBe('invalid_request');
});

test('a body with a byte-order mark is accepted', async () => {
  await server.anonymous
    .post('/auth/code')
    .type('json')
    .send('\uFEFF{"contact":"bom@example.com"}')
    .expect(202);
});

test('a body over 1 MB is too_large', async () => {
  const response = await server.anonymous
    .post('/auth/code')
    .send({ contact: 'a'.repeat(1_000_001) })
    .expect(413);
  expect(response.body.code).toBe('too_large');
});

test('invalid_request names the invalid fields', async () => {
  const rider = await server.createRider();
  const response = await rider.api
    .get('/vehicles/nearby?lat=91&lon=')
    .expect(400);
  expect(Object.keys(response.body.details)).toEqual(['lat', 'lon']);
});

test('a rider over the request limit gets Retry-After', async () => {
  const peer = await server.startPeerWithLimits({
    requestsPerMinutePerRider: 1,
  });
  const rider = await peer.createRider();
  await rider.api.get('/me').expect(200);
  await rider.api.get('/me').expect(429).expect('Retry-After', /^\d+$/);
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const peer = await server.startPeerWithLimits({
    requestsPerMinutePerAddress: 1,
  });
  await peer.anonymous
    .get('/legal')
    .set('X-Forwarded-For', '192.0.2.1')
    .expect(200);
  await peer.anonymous
    .get('/legal')
    .set('X-Forwarded-For', '192.0.2.2')
    .expect(429);
});

test('clients behind a trusted proxy have separate limits', async () => {
  const peer = await server.startPeerWithLimits(
    { requestsPerMinutePerAddress: 1 },
    { trustedProxyCount: 1 }
  );
  await peer.anonymous
    .get('/legal')
    .set('X-Forwarded-For', '192.0.2.1')
    .expect(200);
  await peer.anonymous
    .get('/legal')
    .set('X-Forwarded-For', '192.0.2.2')
    .expect(200);
});

test('a server with the routing files is ready', async () => {
  await server.anonymous.get('/readyz').expect(200);
});

test('a server without the routing files is not ready', async () => {
  const peer = await server.startPeer({
    settings: {
      ...server.context.settings,
      dataDirectory: import.meta.dirname,
    },
  });
  await peer.anonymous.get('/readyz').expect(503);
});
