// One more correct letter keeps a result, however many competitors that letter adds.
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createPlacesClient, importSearchTown } from './searchTown.ts';

function listCompetitors(count, createCompetitor) {
  return Array.from({ length: count }, (_, index) =>
    createCompetitor(index + 1)
  );
}

// The rider stands among the competitors, and the expected results are far away.
const server = await startTestServer();
const town = await importSearchTown(server.context, {
  crossStreet: 'Broadway',
  streets: {
    'Rider Road': listCompetitors(10, number => ({
      name: `Green ${number}`,
      alt_name: `Canal ${number}`,
      leisure: 'park',
    })),
    ...Object.fromEntries(
      listCompetitors(10, number => [`East Link ${number}`, []])
    ),
    'Far Road': [
      { name: 'Canal House', shop: 'books' },
      { name: 'Eastlake Tavern', amenity: 'pub' },
      { name: 'Nordic Books', shop: 'books' },
    ],
    ...Object.fromEntries(
      listCompetitors(400, number => [`North Row ${number}`, []])
    ),
    'North Northlake Place': [],
  },
});
const { listDroppingPrefixes } = await createPlacesClient(server);

test.each([
  ['a word that also splits in two', 'eastlake', 'Eastlake Tavern'],
  ['a word that completes alternative names', 'canal', 'Canal House'],
  ['a word that begins with a stop word', 'the nordic', 'Nordic Books'],
  [
    'a word that begins with a direction',
    'north northlake',
    'North Northlake Place',
  ],
])('typing %s keeps the result', async (_kind, text, label) => {
  const position = town.getCorner('Rider Road');
  expect(await listDroppingPrefixes(text, label, position)).toEqual([]);
});
