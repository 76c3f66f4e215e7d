import { gzipSync } from 'node:zlib';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { describe, expect, it } from 'vitest';
import { createRideScenarios, TEST_DRIVER } from '../support/rideScenarios.ts';
import { TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const scenarios = createRideScenarios(server);

function sendShare(rider, ride) {
  return rider.api.post(`/rides/${ride.id}/share`);
}

async function getSharePath(rider, ride) {
  const { body } = await sendShare(rider, ride).expect(200);
  return new URL(body.url).pathname;
}

async function createRide(status) {
  const rider = await scenarios.createPayingRider();
  return { rider, ride: await scenarios.createRideInStatus(rider, status) };
}

async function createSharedRide(status) {
  const { rider, ride } = await createRide(status);
  return { rider, ride, path: await getSharePath(rider, ride) };
}

async function getPageText(path) {
  return (await server.anonymous.get(path).expect(200)).text;
}

describe('share links', () => {
  it('builds the link from PUBLIC_URL and a 192-bit token', async () => {
    const { rider, ride } = await createRide('matching');

    const { body } = await sendShare(rider, ride);

    expect(body.url).toMatch(/^http:\/\/rides\.example\.com\/t\/[\da-f]{48}$/);
  });

  it('gives concurrent first requests the same link', async () => {
    const { rider, ride } = await createRide('matching');

    const paths = await Promise.all(
      Array.from({ length: 5 }, () => getSharePath(rider, ride))
    );

    expect(new Set(paths).size).toBe(1);
  });

  it('refuses to share a finished ride', async () => {
    const { rider, ride } = await createRide('completed');

    const { body } = await sendShare(rider, ride).expect(409);

    expect(body.code).toBe('invalid_state');
  });

  it('answers a revoked link exactly like an unknown one', async () => {
    const { rider, ride, path } = await createSharedRide('in_trip');

    await rider.api.delete(`/rides/${ride.id}/share`).expect(204);

    const unknownPage = await server.anonymous.get('/t/unknown').expect(404);
    await server.anonymous.get(path).expect(404, unknownPage.text);
  });

  it('keeps a revoked link inactive when the ride is shared again', async () => {
    const { rider, ride, path } = await createSharedRide('in_trip');
    await rider.api.delete(`/rides/${ride.id}/share`);

    const newPath = await getSharePath(rider, ride);

    await server.anonymous.get(newPath).expect(200);
    await server.anonymous.get(path).expect(404);
  });

  it.each(['post', 'delete'])('refuses another rider’s %s', async method => {
    const { ride } = await createSharedRide('in_trip');
    const stranger = await server.createRider();

    await stranger.api[method](`/rides/${ride.id}/share`).expect(404);
  });
});

describe('the follower page', () => {
  it('has the status, estimate and vehicle in its first response', async () => {
    const { ride, path } = await createSharedRide('driver_assigned');
    await scenarios.reportLocation(ride, { etaS: 240 });

    const visibleText = (await getPageText(path)).replace(/<[^>]*>/g, '');

    expect(visibleText).toMatch(
      /Mara is on the way.*4 min.*En route.*Aria Sedan.*EVN 204/s
    );
  });

  it('is not stored, indexed or sent as a referrer', async () => {
    const { path } = await createSharedRide('matching');

    const { headers } = await server.anonymous.get(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  it('holds none of the rider’s private data', async () => {
    const rider = await scenarios.createPayingRider({ pickupPin: true });
    const ride = await scenarios.createRideInStatus(
      rider,
      'arrived',
      {},
      {
        pickupNote: 'Side entrance',
        flightNumber: 'BA117',
      }
    );

    const page = await getPageText(await getSharePath(rider, ride));

    const privateValues = [
      'Ada Rider',
      rider.id,
      rider.contact,
      ride.id,
      ride.pickup.label,
      ride.pickupNote,
      ride.flightNumber,
      `&quot;${ride.pin}&quot;`,
      'FareCents',
    ];
    expect(privateValues.filter(value => page.includes(value))).toEqual([]);
  });

  it('is the same "Trip ended" page after any ending of any ride', async () => {
    const completed = await createSharedRide('in_trip');
    await scenarios.reportLocation(completed.ride);
    await scenarios.sendEvent(completed.ride, 'completed');
    const cancelled = await createSharedRide('scheduled');
    await scenarios.sendCancellation(cancelled.rider, cancelled.ride);

    const page = await getPageText(completed.path);

    expect(page).toContain('Trip ended');
    expect(page).not.toContain(String(completed.ride.pickup.lat));
    expect(await getPageText(cancelled.path)).toBe(page);
  });

  it('escapes markup in the driver’s details', async () => {
    const { ride, path } = await createSharedRide('matching');
    const markup = '"><marquee>';
    await scenarios.sendEvent(ride, 'assigned', {
      driver: {
        ...TEST_DRIVER,
        firstName: markup,
        vehicleModel: markup,
        plate: markup,
      },
    });

    const page = await getPageText(path);

    expect(page).not.toContain('<marquee');
    expect(page).toContain('&quot;&gt;&lt;marquee&gt; is on the way');
  });

  it.each(['%00', '%3Cb%3E', 'a'.repeat(48)])(
    'answers the token %s with a plain page',
    async token => {
      const { text } = await server.anonymous.get(`/t/${token}`).expect(404);

      expect(text).toContain('This link isn’t active');
    }
  );

  async function loadPageWithAssets() {
    const { path } = await createSharedRide('in_trip');
    const page = await getPageText(path);
    const assets = await Promise.all(
      page
        .match(/\/follower-assets\/[^"]+/g)
        .map(assetPath => server.anonymous.get(assetPath).expect(200))
    );
    return { page, assets };
  }

  it('is at most 30 KB compressed, with its script and styles', async () => {
    const { page, assets } = await loadPageWithAssets();

    const compressedFiles = [page, ...assets.map(asset => asset.text)].map(
      text => gzipSync(text)
    );

    expect(Buffer.concat(compressedFiles).length).toBeLessThanOrEqual(30_000);
  });

  it('lets browsers cache its assets', async () => {
    const { assets } = await loadPageWithAssets();

    expect(assets[0].headers['cache-control']).toContain('immutable');
  });
});

describe('the approach route', () => {
  it('leads from the car to the pickup', async () => {
    const { rider, ride } = await createRide('driver_assigned');
    const { lat, lon } = TEST_PLACES.secondStop;
    await scenarios.reportLocation(ride, { lat, lon });

    const { body } = await rider.api.get(`/rides/${ride.id}/approach`);

    const route = parseRoutePolyline(body.routePolyline);
    expect(computeDistanceM(route[0], { lat, lon })).toBeLessThan(10);
    expect(computeDistanceM(route.at(-1), ride.pickup)).toBeLessThan(10);
  });

  it('is refused before the car has reported a position', async () => {
    const { rider, ride } = await createRide('driver_assigned');

    await rider.api.get(`/rides/${ride.id}/approach`).expect(409);
  });
});
