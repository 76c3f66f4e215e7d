import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createPlacesClient, importSearchTown } from './searchTown.ts';

const server = await startTestServer();
const { sequelize } = server.context.db;
const { searchLabels } = await createPlacesClient(server);

function importStreet(name) {
  return importSearchTown(server.context, {
    crossStreet: 'Broadway',
    streets: { [name]: [], 'Main Street': [] },
  });
}

test('the previous import answers while a new one is slow to load', async () => {
  await importStreet('Old Mill Road');
  await searchLabels('mill');
  await importStreet('New Mill Road');

  await sequelize.transaction(async transaction => {
    await sequelize.query('LOCK TABLE search_addresses', { transaction });
    expect(await searchLabels('mill')).toEqual(['Old Mill Road']);
  });

  await expect.poll(() => searchLabels('mill')).toEqual(['New Mill Road']);
});
