import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { expect, test } from 'vitest';
import { computeRoute } from '../../src/services/routing/computeRoute.ts';
import { TEST_MAP, TEST_PLACES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const rider = await server.createRider();
const { pickup, destination, firstStop, secondStop, offRoad, outside } =
  TEST_PLACES;

function requestRoute(tripFields = {}) {
  return rider.api.post('/routes').send({ pickup, destination, ...tripFields });
}

function findShapeIndex(route, place) {
  return parseRoutePolyline(route.routePolyline).findIndex(
    point => computeDistanceM(point, place) < 2
  );
}

test('the distance follows the streets', async () => {
  const { body } = await requestRoute().expect(200);
  expect(body.distanceM).toBeCloseTo(4800, -2);
});

test('the polyline at precision 5 ends on the road beside both places', async () => {
  const { body } = await requestRoute({
    pickup: TEST_MAP.getPlace('p', { northM: 25 }),
    destination: TEST_MAP.getPlace('d', { northM: -25 }),
  }).expect(200);
  const shape = parseRoutePolyline(body.routePolyline, 5);
  expect(computeDistanceM(shape[0], pickup)).toBeLessThan(2);
  expect(computeDistanceM(shape.at(-1), destination)).toBeLessThan(2);
});

test('stops are visited in the given order, even if it is longer', async () => {
  const { body } = await requestRoute({
    stops: [secondStop, firstStop],
  }).expect(200);
  const shape = parseRoutePolyline(body.routePolyline);
  const lastVisitIndex = shape.findLastIndex(
    point => computeDistanceM(point, firstStop) < 2
  );
  expect(findShapeIndex(body, secondStop)).toBeGreaterThan(0);
  expect(lastVisitIndex).toBeGreaterThan(findShapeIndex(body, secondStop));
});

test('a round trip through a stop counts both ways', async () => {
  const { body } = await requestRoute({
    stops: [firstStop],
    destination: pickup,
  }).expect(200);
  expect(body.distanceM).toBeCloseTo(2400, -2);
});

test('the route is the same in the evening rush hour', async () => {
  const morning = await requestRoute().expect(200);
  server.clock.advance(7.5 * 3600);
  await requestRoute().expect(200, morning.body);
});

test.each([
  ['a pickup outside the area', { pickup: outside }, 'outside_area', 0],
  [
    'a destination outside the area',
    { destination: outside },
    'outside_area',
    1,
  ],
  [
    'a stop 49 m from the pickup',
    { stops: [TEST_MAP.getPlace('p', { eastM: 49 })] },
    'stops_too_close',
    1,
  ],
  [
    'a destination at the pickup',
    { destination: pickup },
    'stops_too_close',
    1,
  ],
  ['a stop far from any road', { stops: [firstStop, offRoad] }, 'no_route', 2],
  ['a stop off the map', { stops: [outside] }, 'no_route', 1],
  [
    'a stop at the pole',
    { stops: [{ label: 'Pole', lat: 90, lon: 180 }] },
    'no_route',
    1,
  ],
])('%s is refused', async (_name, tripFields, code, placeIndex) => {
  const { body } = await requestRoute(tripFields).expect(422);
  expect(body).toMatchObject({ code, details: { placeIndex } });
});

test('a destination 51 m from the pickup is routed', async () => {
  const { body } = await requestRoute({
    destination: TEST_MAP.getPlace('p', { eastM: 51 }),
  }).expect(200);
  expect(body.distanceM).toBeCloseTo(51, -1);
});

test('places that snap to one point have no route', async () => {
  const { body } = await requestRoute({
    destination: TEST_MAP.getPlace('p', { northM: 100 }),
  }).expect(422);
  expect(body.code).toBe('no_route');
});

test('a third stop is an invalid request', async () => {
  await requestRoute({ stops: [firstStop, secondStop, firstStop] }).expect(400);
});

test('a missing routing archive is a server error, not a missing road', async () => {
  await expect(
    computeRoute(server.context, { datasetId: 'missing' }, [
      pickup,
      destination,
    ])
  ).rejects.toMatchObject({
    code: 'ENOENT',
  });
});
