import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';
import { createPlacesClient } from './searchTown.ts';

const server = await startTestServer();
const { api, searchPlaces } = await createPlacesClient(server);

test.each([
  ['a bollard ends at it', { barrier: 'bollard' }, 'x'],
  ['a private gate ends at it', { barrier: 'gate', access: 'private' }, 'x'],
  ['an open gate passes it', { barrier: 'gate' }, 'D'],
])(
  'a ride to a place behind %s',
  async (_description, barrierTags, expectedNode) => {
    const map = createTextMap({
      drawing: 'A-----B--x------D',
      ways: { AB: { highway: 'residential' }, BxD: { highway: 'service' } },
      nodes: { x: barrierTags, D: { name: 'Beach Lounge', amenity: 'bar' } },
    });
    await importTextMap(server.context, map);

    await expect
      .poll(async () => (await searchPlaces('beach lounge'))[0].lon)
      .toBeCloseTo(map.getCoordinate(expectedNode).lon, 5);
  }
);

describe('a town with a back alley and a district that is cut off', () => {
  const map = createTextMap({
    cellSizeM: 10,
    drawing: `
      A--------f------------------------------------B
      |

      |        h
      |
      C-----------------D                                                                     E--i--F
    `,
    ways: {
      AfB: { highway: 'residential', name: 'Front Street' },
      ACD: { highway: 'service', service: 'alley' },
      EF: { highway: 'residential', name: 'Island Road' },
    },
    nodes: {
      h: {
        'addr:housenumber': '5',
        'addr:street': 'Front Street',
        name: 'Corner Inn',
        tourism: 'hotel',
      },
      i: { 'addr:housenumber': '9', 'addr:street': 'Island Road' },
    },
    origin: { lat: 45, lon: -75 },
  });

  beforeAll(() => importTextMap(server.context, map, { name: 'Alleyton' }));

  test.each(['5 front st', 'corner inn'])(
    'a route to %j ends on its own street',
    async query => {
      const [destination] = await searchPlaces(query);
      const { body } = await api
        .post('/routes')
        .send({ pickup: map.getPlace('B'), destination })
        .expect(200);

      expect(parseRoutePolyline(body.routePolyline).at(-1).lat).toBeCloseTo(
        map.getCoordinate('f').lat,
        4
      );
    }
  );

  test('an address in that district keeps its position', async () => {
    expect((await searchPlaces('9 island road'))[0]).toMatchObject(
      map.getCoordinate('i')
    );
  });
});
