import { expect, onTestFinished, test } from 'vitest';
import { TEST_CLASSES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';

const OMITTED_FIELDS = {
  currency: undefined,
  bodyStyle: undefined,
  luggageCount: undefined,
};

const server = await startTestServer();
const rider = await server.createRider();

function saveClass(id, fields = {}) {
  return server.ops
    .put(`/ops/vehicle-classes/${id}`)
    .send({ ...TEST_CLASSES.sedan, ...fields });
}

async function listClassIds(api = rider.api) {
  const response = await api.get('/vehicle-classes').expect(200);
  return response.body.items.map(vehicleClass => vehicleClass.id);
}

test('saving returns the class under the id in the path', async () => {
  await saveClass('van', { seats: 7 }).expect(200, {
    ...TEST_CLASSES.sedan,
    id: 'van',
    seats: 7,
  });
});

test('repricing keeps the fields that the request omits', async () => {
  const storedClass = { ...TEST_CLASSES.suv, id: 'wagon', currency: 'EUR' };
  await saveClass('wagon', storedClass).expect(200);

  await saveClass('wagon', {
    ...storedClass,
    ...OMITTED_FIELDS,
    perKm: 300,
  }).expect(200, { ...storedClass, perKm: 300 });
});

test('a new class without a currency takes that of the open areas', async () => {
  const { body } = await saveClass('compact', OMITTED_FIELDS).expect(200);
  expect(body.currency).toBe('USD');
});

test('a new class needs a currency while no area is open', async () => {
  const { ServiceArea } = server.context.db;
  await ServiceArea.update({ active: false }, { where: {} });
  onTestFinished(() => ServiceArea.update({ active: true }, { where: {} }));

  const { body } = await saveClass('shuttle', OMITTED_FIELDS).expect(400);
  expect(body.details).toHaveProperty('currency');
});

test('a retired class leaves the list at once', async () => {
  await saveClass('coupe').expect(200);
  expect(await listClassIds()).toContain('coupe');
  await saveClass('coupe', { active: false }).expect(200);
  expect(await listClassIds()).not.toContain('coupe');
});

test('a negative rate is refused by field name', async () => {
  const response = await saveClass('sedan', { perKm: -1 }).expect(400);
  expect(response.body.details).toHaveProperty('perKm');
});

test('another server sees a new class', async () => {
  const peerApi = (await server.startPeer()).createClient(rider.token);
  expect(await listClassIds(peerApi)).not.toContain('limousine');
  await saveClass('limousine').expect(200);
  await expect.poll(() => listClassIds(peerApi)).toContain('limousine');
});

test('a change whose notification was lost appears after a resync', async () => {
  await saveClass('roadster').expect(200);
  expect(await listClassIds()).toContain('roadster');
  await server.context.db.VehicleClass.update(
    { active: false },
    { where: { id: 'roadster' } }
  );
  server.context.changeFeed.emit('resync');
  expect(await listClassIds()).not.toContain('roadster');
});
