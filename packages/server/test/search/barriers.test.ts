import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';
import { createPlacesClient } from './searchTown.ts';

const server = await startTestServer();
const { searchPlaces } = await createPlacesClient(server);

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
