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
      { name: 'Parade Books', shop: 'books' },
      { name: 'Eastlake Tavern', amenity: 'pub' },
      { name: 'Tower Books', shop: 'books' },
      { name: 'The Toy Box', shop: 'toys' },
    ],
    ...Object.fromEntries(
      listCompetitors(400, number => [`North Row ${number}`, []])
    ),
    'North Northlake Place': [],
  },
});
const { listDroppingPrefixes, searchLabels } = await createPlacesClient(server);
const position = town.getCorner('Rider Road');

test.each([
  ['also splits in two', 'eastlake', 'Eastlake Tavern'],
  ['begins a category', 'parade', 'Parade Books'],
  ['completes alternative names', 'canal', 'Canal House'],
])('typing a word that %s keeps the result', async (_kind, text, label) => {
  expect(await listDroppingPrefixes(text, label, position)).toEqual([]);
});

test.each([
  ['a stop word', 'the to', 'Tower Books'],
  ['the start of a common direction', 'north nor', 'North Northlake Place'],
])('an unfinished word may look like %s', async (_kind, text, label) => {
  expect(await searchLabels(text, position)).toContain(label);
});
