// Calls every route and sends every frame as each kind of outsider.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { clientFrameSchema } from '@evenfare/shared/contract/socket';
import { describe, expect, test } from 'vitest';
import { buildExpressApp } from '../../src/app.ts';
import { createPopulatedAccount } from '../support/populatedAccount.ts';
import { createRideScenarios } from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import { openRiderSocket, openSocket } from '../support/testSocket.ts';
import {
  buildOwnerRequests,
  buildSampleRequests,
  sendRequest,
} from './sampleRequests.ts';

const MARKER = 'zebulon';
const server = await startTestServer();
const scenarios = createRideScenarios(server);
const account = await createPopulatedAccount(server, MARKER);
const sampleRequests = buildSampleRequests(account);
const signedOutRider = await server.createRider();
await signedOutRider.api.post('/auth/signout').expect(204);

function listEndpointNames(...accessLevels) {
  return Object.keys(endpoints).filter(name =>
    accessLevels.includes(endpoints[name].access)
  );
}

function sendSample(token, name) {
  return sendRequest(
    server.createClient(token),
    endpoints[name],
    sampleRequests[name]
  );
}

function listMountedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(
        method => `${method} ${route.path}`
      );
    }
    return handle.stack ? listMountedRoutes(handle) : [];
  });
}

function expectNoPrivateData(text = '') {
  const { rider, paymentMethod, completedRide, ticket } = account;
  expect(
    [MARKER, rider.id, paymentMethod.id, completedRide.id, ticket.id].filter(
      value => text.includes(value)
    )
  ).toEqual([]);
}

describe('routes', () => {
  test('every mounted route has a sample request', () => {
    const sampledRoutes = Object.keys(sampleRequests).map(
      name => `${endpoints[name].method} ${endpoints[name].path}`
    );
    expect(sampledRoutes.sort()).toEqual(
      listMountedRoutes(buildExpressApp(server.context, []).router).sort()
    );
  });

  test.each(listEndpointNames('rider', 'ops'))(
    '%s rejects a stranger, a follower and a signed-out session',
    async name => {
      for (const token of ['', account.shareToken, signedOutRider.token]) {
        await sendSample(token, name).expect(401);
      }
    }
  );

  test.each(listEndpointNames('ops'))('%s rejects a rider', async name => {
    await sendSample(account.rider.token, name).expect(401);
  });

  test.each(Object.keys(buildOwnerRequests(account)))(
    '%s is not_found for another rider',
    async name => {
      const otherRider = await scenarios.createPayingRider();
      await sendSample(otherRider.token, name).expect(404);
    }
  );

  test.each(listEndpointNames('public', 'rider'))(
    '%s shows another rider nothing private',
    async name => {
      const otherRider = await server.createRider();
      expectNoPrivateData((await sendSample(otherRider.token, name)).text);
    }
  );

  test.each(
    listEndpointNames('rider').filter(name => endpoints[name].method === 'get')
  )('%s answers the owner without a providerRef', async name => {
    const response = await sendSample(account.rider.token, name).expect(200);
    expect(response.text ?? '').not.toContain('providerRef');
  });
});

describe('socket frames', () => {
  const rideId = account.liveRide.id;

  function buildFrames(credential) {
    return [
      { type: 'ops', key: credential },
      { type: 'follow', token: credential },
      { type: 'auth', token: credential },
      { type: 'unsubscribe', rideId: account.scheduledRide.id },
      { type: 'subscribe', rideId },
      { type: 'ping' },
    ];
  }

  /** Sends every frame, then returns what arrives while the account is active. */
  async function collectFrames(credential) {
    const outsider = await openSocket(server, ...buildFrames(credential));
    await outsider.waitForFrame('pong');
    const owner = await openRiderSocket(
      server,
      account.rider,
      account.liveRide
    );

    await account.rider.api.patch('/me').send({ pickupPin: false });
    await server.ops
      .post(`/ops/tickets/${account.ticket.id}/messages`)
      .send({ id: credential, body: MARKER });
    await server.ops
      .post(`/ops/rides/${account.completedRide.id}/refunds`)
      .send({ id: credential, amountCents: 1 });
    await scenarios.sendUpdate(account.rider, account.liveRide, {
      memo: credential,
    });
    await scenarios.reportLocation(account.liveRide);
    await Promise.all(
      ['account', 'message', 'notice', 'ride', 'location'].map(type =>
        owner.waitForFrame(type)
      )
    );
    await outsider.flushFrames();
    return outsider.frames.filter(
      ({ type }) => !['error', 'pong', 'ready'].includes(type)
    );
  }

  test('every client frame type is sent', () => {
    const frameTypes = clientFrameSchema.options.map(
      option => option.shape.type.value
    );
    expect(
      buildFrames('')
        .map(({ type }) => type)
        .sort()
    ).toEqual(frameTypes.sort());
  });

  test('a stranger receives no data', async () => {
    expect(await collectFrames('stranger')).toEqual([]);
  });

  test('a signed-out session receives no data', async () => {
    expect(await collectFrames(signedOutRider.token)).toEqual([]);
  });

  test('another rider receives no data', async () => {
    expect(await collectFrames((await server.createRider()).token)).toEqual([]);
  });

  test('a follower receives only the trip and its positions', async () => {
    const frames = await collectFrames(account.shareToken);
    expect(new Set(frames.map(({ type }) => type))).toEqual(
      new Set(['trip', 'location'])
    );
    expectNoPrivateData(JSON.stringify(frames));
    expect(JSON.stringify(frames)).not.toMatch(
      /Cents|"pin"|memo|flight|Note|range/
    );
  });
});
