// Traffic and snapping rules, each on a small street map of its own.
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { describe, expect, test } from 'vitest';
import { computeRoute } from '../../src/services/routing/computeRoute.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';

const { context } = await startTestServer();

const STREET = { highway: 'residential' };

async function openMap(definition, cityFields = {}) {
  const map = createTextMap(definition);
  const { area } = await importTextMap(context, map, cityFields);

  function findNodeName(coordinate) {
    return map.nodeNames.find(
      name => computeDistanceM(map.getCoordinate(name), coordinate) < 2
    );
  }

  /** Takes node names or coordinates. `path` spells the nodes that the route passes. */
  async function routeThrough(...places) {
    const coordinates = places.map(place =>
      typeof place === 'string' ? map.getCoordinate(place) : place
    );
    const route = await computeRoute(context, area, coordinates);
    const path = parseRoutePolyline(route.routePolyline)
      .map(findNodeName)
      .join('');
    return { ...route, path };
  }

  return { ...map, routeThrough };
}

describe('a one-way street', async () => {
  const { routeThrough } = await openMap({
    drawing: `
      A-->--B
      |     |
      C-----D
    `,
    ways: { AB: { ...STREET, oneway: 'yes' }, ACDB: STREET },
  });

  test('is used in its direction', async () => {
    expect((await routeThrough('A', 'B')).path).toBe('AB');
  });

  test('is avoided in the opposite direction', async () => {
    expect((await routeThrough('B', 'A')).path).toBe('BDCA');
  });
});

describe('a turn restriction', async () => {
  const { routeThrough } = await openMap({
    drawing: `
      A--B
      |  |
      C--D--E
         |
         F
    `,
    ways: { FD: STREET, DC: STREET, DE: STREET, DBAC: STREET },
    relations: [
      {
        tags: { type: 'restriction', restriction: 'no_left_turn' },
        members: { FD: 'from', D: 'via', DC: 'to' },
      },
    ],
  });

  test('forces a detour', async () => {
    expect((await routeThrough('F', 'C')).path).toBe('FDBAC');
  });

  test('does not affect the reverse trip', async () => {
    expect((await routeThrough('C', 'F')).path).toBe('CDF');
  });
});

describe('a shortcut that is not for cars', async () => {
  const { routeThrough } = await openMap({
    drawing: `
      I---A---C---E---G
      x   :   :   ~   |
      J---B---D---F---H
    `,
    ways: {
      IACEGHFDBJ: STREET,
      IxJ: STREET,
      AB: { highway: 'footway' },
      CD: { highway: 'service', access: 'no', bus: 'yes' },
      EF: { route: 'ferry', motorcar: 'yes' },
    },
    nodes: { x: { barrier: 'bollard' } },
  });

  test.each([
    ['a street with a bollard', 'I', 'J'],
    ['a footway', 'A', 'B'],
    ['a bus road', 'C', 'D'],
    ['a ferry', 'E', 'F'],
  ])('%s is avoided', async (_name, from, to) => {
    expect((await routeThrough(from, to)).path).toContain('GH');
  });
});

describe('a pin 5 m from one road and 30 m from a street', () => {
  test.each([
    ['a motorway', { highway: 'motorway', oneway: 'yes' }],
    ['a motorway ramp', { highway: 'motorway_link', oneway: 'yes' }],
    ['a tunnel', { highway: 'primary', tunnel: 'yes' }],
    ['a viaduct', { highway: 'primary', bridge: 'yes' }],
  ])('starts on the street if that road is %s', async (_name, tags) => {
    const { routeThrough, getCoordinate } = await openMap({
      cellSizeM: 17.5,
      drawing: `
        A====================B
        |                    |
        C---------s----------D---------E
      `,
      ways: { AB: tags, ACDE: STREET, BD: STREET },
    });
    const route = await routeThrough(getCoordinate('s', { northM: 30 }), 'E');
    expect(route.path).toBe('sDE');
  });
});

describe('a town with a long bridge and an island', async () => {
  const { routeThrough, getCoordinate } = await openMap({
    drawing: `
      A--s--B=====m=====C--D        E--F
    `,
    ways: {
      AB: STREET,
      BC: { ...STREET, bridge: 'yes' },
      CD: STREET,
      EF: STREET,
    },
  });

  test('a pin on the bridge with no other road nearby starts there', async () => {
    expect((await routeThrough('m', 'D')).path).toBe('mCD');
  });

  test('a pin 295 m from a road is routed', async () => {
    const route = await routeThrough(getCoordinate('s', { northM: 295 }), 'A');
    expect(route.path).toBe('sA');
  });

  test('a pin 305 m from a road is refused', async () => {
    await expect(
      routeThrough(getCoordinate('s', { northM: 305 }), 'A')
    ).rejects.toMatchObject({
      code: 'no_route',
      details: { placeIndex: 0 },
    });
  });

  test('the island has no route', async () => {
    await expect(routeThrough('A', 'F')).rejects.toMatchObject({
      code: 'no_route',
    });
  });
});

test('a pin beside a disconnected lane starts on the road network', async () => {
  const rows = [
    'abcdefghij',
    'klmnopqrst',
    'ABCDEFGHIJ',
    'KLMNOPQRST',
    '0123456789',
    'uvwxyzUVWX',
  ];
  const columns = [...rows[0]].map((_name, index) =>
    rows.map(row => row[index]).join('')
  );
  const { routeThrough } = await openMap({
    drawing: ['YZ', ...rows].join('\n'),
    ways: Object.fromEntries(
      ['YZ', ...rows, ...columns].map(way => [way, STREET])
    ),
  });
  expect((await routeThrough('Z', 'B')).path).toMatch(/^b/);
});

test('priced time uses a typical speed, not the speed limit', async () => {
  const { routeThrough } = await openMap({
    drawing: 'A-------------------B',
    ways: { AB: { highway: 'secondary', maxspeed: '60' } },
  });
  const { distanceM, durationS } = await routeThrough('A', 'B');
  expect(Math.round((distanceM / durationS) * 3.6)).toBe(42);
});

test.each([
  { drivingSide: 'right', withTraffic: 'E', acrossTraffic: 'W' },
  { drivingSide: 'left', withTraffic: 'W', acrossTraffic: 'E' },
])(
  'in $drivingSide-hand traffic, the turn across traffic takes longer',
  async ({ drivingSide, withTraffic, acrossTraffic }) => {
    const crossroads = {
      drawing: `
        N
      W-X-E
        S
    `,
      ways: { WXE: STREET, NXS: STREET },
    };
    const { routeThrough } = await openMap(crossroads, { drivingSide });
    const nearTurn = await routeThrough('S', withTraffic);
    const farTurn = await routeThrough('S', acrossTraffic);
    expect(farTurn.durationS).toBeGreaterThan(nearTurn.durationS);
  }
);
