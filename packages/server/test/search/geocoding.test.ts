import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';
import { createPlacesClient } from './searchTown.ts';

const KIOSK = { name: 'News Stand', shop: 'kiosk' };
const MAP = createTextMap({
  cellSizeM: 50,
  drawing: `
    A--1---2---B----x----C----------------------D
    |          |         |
    |          |         |   a-----------------------------b
    3          |         |   |                             |
    |          |         E---|-k--F              M--N      |
    |          |             |e-f                i-----j   |
    |          |             |h-g                m-----l   |
    |          |             |                             |
    |          |             d-----------------------------c
    |          |
    |          |  o-------------------------p
    |          |  |                         |
    |   y      G==|=========================|====H
    |          |  |         O---P           |
    |          I..|.........................|....J
    |          |  |                         |
    4          |  r---5---------------------q
    |          |
    K----------L------z-----------R-------U------Q
                                  |       |
                                  S-------T
  `,
  ways: {
    ABCD: { highway: 'secondary', name: 'North Road' },
    AK: { highway: 'residential', name: 'Mill Lane' },
    BGIL: { highway: 'secondary', name: 'High Street' },
    RSTU: { highway: 'residential', name: 'Moon Crescent' },
    KLRUQ: { highway: 'secondary', name: 'South Road' },
    CEF: { highway: 'tertiary', name: 'Departures Drive' },
    DMN: { highway: 'service', access: 'private' },
    GH: { highway: 'motorway', name: 'Bypass' },
    IJ: { highway: 'primary', tunnel: 'yes' },
    OP: { highway: 'footway' },
    abcda: { aeroway: 'aerodrome', name: 'Earhart Field', iata: 'EHF' },
    efghe: { aeroway: 'terminal', name: 'Terminal 1' },
    ijlmi: { aeroway: 'terminal', name: 'Cargo Center' },
    opq5ro: { leisure: 'park', name: 'Great Meadow' },
  },
  nodes: {
    1: {
      'addr:housenumber': '14',
      'addr:street': 'North Road',
      name: 'Corner Bakery',
      shop: 'bakery',
    },
    2: { name: 'Grand Hotel', tourism: 'hotel' },
    3: KIOSK,
    4: KIOSK,
    5: { entrance: 'main' },
    O: { name: 'Bandstand', tourism: 'attraction' },
  },
});

const server = await startTestServer();
await importTextMap(server.context, MAP);
const { api, searchPlaces, reverseGeocode } = await createPlacesClient(server);

describe('the point of a place', () => {
  test.each(['earhart field', 'EHF', 'airport', 'ehf terminal 1'])(
    'for %j ends a route at the passenger terminal',
    async query => {
      const [destination] = await searchPlaces(query);
      const response = await api
        .post('/routes')
        .send({ pickup: MAP.getPlace('1'), destination })
        .expect(200);

      const routeEnd = parseRoutePolyline(response.body.routePolyline).at(-1);
      expect(destination.kind).toBe('airport');
      expect(computeDistanceM(routeEnd, MAP.getCoordinate('k'))).toBeLessThan(
        10
      );
    }
  );

  test('is the curb at the main entrance of a large park', async () => {
    const [place] = await searchPlaces('great meadow');

    expect(computeDistanceM(place, MAP.getCoordinate('z'))).toBeLessThan(10);
  });

  test('is on a street when a motorway, a tunnel and a path are nearer', async () => {
    const [place] = await searchPlaces('bandstand');

    expect(place.lat).toBeCloseTo(MAP.getCoordinate('L').lat, 5);
  });

  test('is never a motorway, even by name', async () => {
    expect(await searchPlaces('bypass')).toEqual([]);
  });
});

test('places with one name on one street differ by their cross street', async () => {
  const places = await searchPlaces('news stand', MAP.getCoordinate('A'));

  expect(places.map(place => place.detail)).toEqual([
    'Mill Lane near North Road, Testville',
    'Mill Lane near South Road, Testville',
  ]);
});

test('the two intersections of a crescent differ by their side', async () => {
  const places = await searchPlaces('moon & south rd', MAP.getCoordinate('R'));

  expect(places.map(place => place.detail)).toEqual([
    'West side, Testville',
    'East side, Testville',
  ]);
});

describe('reverse geocoding', () => {
  test('names the address, and the business at it', async () => {
    const point = MAP.getCoordinate('1', { northM: 10 });

    expect(await reverseGeocode(point)).toEqual({
      label: '14 North Road',
      detail: 'Corner Bakery, Testville',
      kind: 'address',
      ...point,
    });
  });

  test.each([
    ['at a place without an address', '2', 'Grand Hotel'],
    ['on a street without addresses', 'x', 'North Road'],
    ['inside a park', 'P', 'Great Meadow'],
    ['a short walk from a street', 'y', 'Near Mill Lane'],
  ])('names a point %s', async (_description, nodeName, expectedLabel) => {
    const point = MAP.getCoordinate(nodeName);

    expect(await reverseGeocode(point)).toMatchObject({
      label: expectedLabel,
      ...point,
    });
  });

  test.each([
    [0, 0, 'Pinned location (0.0000, 0.0000)'],
    [90, 180, 'Pinned location (90.0000, 180.0000)'],
    [-33.85678, -180, 'Pinned location (-33.8568, -180.0000)'],
  ])(
    'labels %d, %d although no map covers it',
    async (lat, lon, expectedLabel) => {
      expect(await reverseGeocode({ lat, lon })).toMatchObject({
        label: expectedLabel,
        detail: null,
        lat,
        lon,
      });
    }
  );
});
