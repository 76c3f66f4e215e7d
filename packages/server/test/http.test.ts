import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer.ts';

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
