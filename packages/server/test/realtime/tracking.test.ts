import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createRideScenarios,
  OTHER_DRIVER,
  TEST_DRIVER,
} from '../support/rideScenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createShareToken,
  openFollowerSocket,
  openRiderSocket,
  openSocket,
} from '../support/testSocket.ts';

const server = await startTestServer();
const peer = await server.startPeer();
const scenarios = createRideScenarios(server);

// Both sockets are on the peer, so every frame has crossed PostgreSQL.
async function startTrackedRide(status = 'in_trip') {
  const rider = await scenarios.createPayingRider();
  const ride = await scenarios.createRideInStatus(rider, status);
  const shareToken = await createShareToken(rider, ride);
  return {
    rider,
    ride,
    shareToken,
    riderSocket: await openRiderSocket(peer, rider, ride),
    followerSocket: await openFollowerSocket(peer, shareToken),
  };
}

function buildReport(ride, fields = {}) {
  return {
    rideId: ride.id,
    driverId: TEST_DRIVER.id,
    lat: 41.12345678901234,
    lon: -71.12345678901234,
    heading: 359,
    etaS: 60,
    at: server.clock.getInstantAfter(0),
    ...fields,
  };
}

async function postReports(items, target = server) {
  return (await target.ops.post('/ops/locations').send({ items }).expect(200))
    .body.acceptedCount;
}

test('a position reaches the rider and the follower unchanged', async () => {
  const { ride, riderSocket, followerSocket } = await startTrackedRide();
  const { driverId, ...location } = buildReport(ride);
  await postReports([{ driverId, ...location }]);
  expect(await riderSocket.waitForFrame('location')).toEqual({
    type: 'location',
    ...location,
  });
  expect(await followerSocket.waitForFrame('location')).toEqual({
    type: 'location',
    ...location,
  });
});

test('1,000 positions of one ride all arrive, in order', async () => {
  const { ride, riderSocket } = await startTrackedRide();
  const etas = Array.from({ length: 1000 }, (_, index) => 600_000 - index);
  await postReports(
    etas.map((etaS, index) =>
      buildReport(ride, {
        etaS,
        at: server.clock.getInstantAfter(index - 1000.123),
      })
    )
  );
  await riderSocket.waitForFrame(
    'location',
    frame => frame.etaS === etas.at(-1)
  );
  expect(riderSocket.listFrames('location').map(frame => frame.etaS)).toEqual(
    etas
  );
});

test('concurrent reports to two servers leave the newest position stored', async () => {
  const { rider, ride } = await startTrackedRide();
  await Promise.all(
    Array.from({ length: 30 }, (_, ageS) =>
      postReports(
        [
          buildReport(ride, {
            etaS: ageS,
            at: server.clock.getInstantAfter(-ageS),
          }),
        ],
        ageS % 2 ? peer : server
      )
    )
  );
  expect((await scenarios.getRide(rider, ride)).location.etaS).toBe(0);
});

test.each([
  ['older than the latest', () => ({ at: server.clock.getInstantAfter(-1) })],
  ['far in the future', () => ({ at: server.clock.getInstantAfter(121) })],
  ['from another driver', () => ({ driverId: OTHER_DRIVER.id })],
  ['for an unknown ride', () => ({ rideId: randomUUID() })],
])(
  'a position %s is dropped without affecting its batch',
  async (_name, getFields) => {
    const { ride, riderSocket } = await startTrackedRide();
    await postReports([buildReport(ride, { etaS: 1 })]);
    const acceptedCount = await postReports([
      buildReport(ride, { etaS: 2, ...getFields() }),
      buildReport(ride, { etaS: 3 }),
    ]);
    await riderSocket.waitForFrame('location', frame => frame.etaS === 3);
    expect(acceptedCount).toBe(1);
    expect(riderSocket.listFrames('location').map(frame => frame.etaS)).toEqual(
      [1, 3]
    );
  }
);

test('a fractional heading and ETA are rounded', async () => {
  const { ride, riderSocket } = await startTrackedRide();
  await postReports([buildReport(ride, { heading: 90.4, etaS: 59.6 })]);
  expect(await riderSocket.waitForFrame('location')).toMatchObject({
    heading: 90,
    etaS: 60,
  });
});

test('a position for a completed ride is dropped', async () => {
  const ride = await scenarios.createRideInStatus(
    await scenarios.createPayingRider(),
    'completed'
  );
  expect(await postReports([buildReport(ride)])).toBe(0);
});

test('a promise and a late estimate in one batch send the late notice', async () => {
  const { ride, riderSocket } = await startTrackedRide('driver_assigned');
  await postReports([
    buildReport(ride, { etaS: 60 }),
    buildReport(ride, { etaS: 361 }),
  ]);
  const { notice } = await riderSocket.waitForFrame(
    'notice',
    frame => frame.notice.kind === 'late'
  );
  expect(notice.rideId).toBe(ride.id);
});

test('the earliest estimate of a batch is the promised one, in any order', async () => {
  const { rider, ride } =
    await scenarios.createRiderWithRide('driver_assigned');
  await postReports([
    buildReport(ride, { etaS: 400 }),
    buildReport(ride, { etaS: 60, at: server.clock.getInstantAfter(-1) }),
  ]);
  expect(await scenarios.listNoticeKinds(rider)).toContain('late');
});

test('a revoked link receives no further position', async () => {
  const { rider, ride, riderSocket, followerSocket } = await startTrackedRide();
  await rider.api.delete(`/rides/${ride.id}/share`).expect(204);
  await postReports([buildReport(ride)]);
  await riderSocket.waitForFrame('location');
  await followerSocket.waitForFrame('ended');
  await followerSocket.flushFrames();
  expect(followerSocket.listFrames('location')).toEqual([]);
});

test('a cancellation ends the follower’s feed', async () => {
  const { rider, ride, followerSocket } =
    await startTrackedRide('driver_assigned');
  await scenarios.sendCancellation(rider, ride).expect(200);
  expect(await followerSocket.waitForFrame('ended')).toEqual({ type: 'ended' });
});

test('following a finished ride yields only `ended`', async () => {
  const { rider, ride, shareToken } = await startTrackedRide();
  await scenarios.advanceRide(rider, ride, 'completed');
  const lateFollower = await openSocket(peer, {
    type: 'follow',
    token: shareToken,
  });
  await lateFollower.flushFrames();
  expect(lateFollower.frames).toEqual([{ type: 'ended' }, { type: 'pong' }]);
});
