import { beforeEach, describe, expect, test } from 'vitest';
import { computeRoute } from '../../src/services/routing/computeRoute.ts';
import { estimatePickupEtas } from '../../src/services/vehicles/estimatePickupEtas.ts';
import { saveVehicleClass } from '../../src/services/vehicles/saveVehicleClass.ts';
import { TEST_CLASSES } from '../support/testCity.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTextMap, importTextMap } from '../support/textMap.ts';

const server = await startTestServer();
const rider = await server.createRider();
const map = createTextMap({
  drawing: `
    A--p-----n----f---B=====m=====E
    ~~~~~~~~~~~~~~~~~~|
    C--r--------------D

    ~~~~~~~~~~~~~~~~~~~~
    F--i--G      x
  `,
  ways: {
    ABDC: { highway: 'secondary' },
    EB: { highway: 'motorway', oneway: 'yes' },
    FG: { highway: 'residential' },
  },
});
const { area } = await importTextMap(server.context, map);
const pickup = map.getCoordinate('p');

function createCar(nodeName, fields = {}) {
  return {
    id: nodeName,
    vehicleClassId: 'sedan',
    ...map.getCoordinate(nodeName),
    heading: 90,
    available: true,
    ...fields,
  };
}

function reportCars(...items) {
  return server.ops.put('/ops/vehicles').send({ items }).expect(204);
}

async function listNearbyCars(origin = pickup) {
  const response = await rider.api
    .get('/vehicles/nearby')
    .query(origin)
    .expect(200);
  return response.body.items;
}

async function listNearbyIds() {
  return (await listNearbyCars()).map(car => car.id);
}

// Expires the previous test's cars.
beforeEach(() => server.clock.advance(60));

describe('nearby cars', () => {
  test('a car has only its id, class, position and heading', async () => {
    await reportCars(createCar('n', { driverId: 'driver-1' }));
    expect(await listNearbyCars()).toEqual([
      {
        id: 'n',
        vehicleClassId: 'sedan',
        ...map.getCoordinate('n'),
        heading: 90,
      },
    ]);
  });

  test('a car keeps its id as it moves', async () => {
    await reportCars(createCar('m', { id: 'car-1' }));
    await reportCars(createCar('n', { id: 'car-1' }));
    expect(await listNearbyCars()).toMatchObject([
      { id: 'car-1', ...map.getCoordinate('n') },
    ]);
  });

  test('the last of two reports in one batch applies', async () => {
    await reportCars(
      createCar('n', { heading: 1 }),
      createCar('n', { heading: 2 })
    );
    expect(await listNearbyCars()).toMatchObject([{ heading: 2 }]);
  });

  test('a busy car is hidden', async () => {
    await reportCars(createCar('n'), createCar('f'));
    await reportCars(createCar('n', { available: false }));
    expect(await listNearbyIds()).toEqual(['f']);
  });

  test.each([
    [59, ['n']],
    [60, []],
  ])(
    '%i s after its last report the list is %j',
    async (silenceS, expectedIds) => {
      await reportCars(createCar('n'));
      server.clock.advance(silenceS);
      expect(await listNearbyIds()).toEqual(expectedIds);
    }
  );

  test('the cleanup job deletes only expired reports', async () => {
    await reportCars(createCar('n'));
    server.clock.advance(30);
    await reportCars(createCar('f'));
    await server.advanceClock(30);
    expect(
      await server.context.db.selectRows('SELECT id FROM vehicles')
    ).toEqual([{ id: 'f' }]);
  });

  test.each(['eastM', 'northM'])('the radius along %s is 5 km', async axis => {
    await reportCars(
      createCar('p', {
        id: 'inside',
        ...map.getCoordinate('p', { [axis]: 4950 }),
      }),
      createCar('p', {
        id: 'outside',
        ...map.getCoordinate('p', { [axis]: 5050 }),
      })
    );
    expect(await listNearbyIds()).toEqual(['inside']);
  });

  test('a dense fleet is limited to the nearest 20, nearest first', async () => {
    const cars = Array.from({ length: 50 }, (_value, index) =>
      createCar('p', {
        id: `car-${index}`,
        ...map.getCoordinate('p', { eastM: index * 20 }),
      })
    );
    await reportCars(...cars.toReversed());
    expect(await listNearbyIds()).toEqual(cars.slice(0, 20).map(car => car.id));
  });

  test('cars of classes that the area does not offer are hidden', async () => {
    await saveVehicleClass(server.context, {
      ...TEST_CLASSES.sedan,
      id: 'retired',
      active: false,
    });
    await saveVehicleClass(server.context, {
      ...TEST_CLASSES.sedan,
      id: 'european',
      currency: 'EUR',
    });
    await reportCars(
      ...['retired', 'european', 'unknown', 'suv'].map(id =>
        createCar('n', { id, vehicleClassId: id })
      )
    );
    expect(await listNearbyIds()).toEqual(['suv']);
  });

  test('no car is shown outside every area', async () => {
    await reportCars(createCar('n'));
    expect(
      await listNearbyCars(map.getCoordinate('n', { northM: 1500 }))
    ).toEqual([]);
  });

  test('concurrent batches in opposite orders all succeed', async () => {
    const cars = Array.from({ length: 1000 }, (_value, index) =>
      createCar('n', { id: `car-${index}` })
    );
    await Promise.all(
      [cars, cars.toReversed(), cars, cars.toReversed()].map(batch =>
        reportCars(...batch)
      )
    );
    expect(await listNearbyCars()).toHaveLength(20);
  });
});

describe('pickup estimates', () => {
  async function estimateWith(...cars) {
    await reportCars(...cars);
    return estimatePickupEtas(server.context, area, pickup);
  }

  async function getRoadTimeS(nodeName) {
    const route = await computeRoute(server.context, area, [
      map.getCoordinate(nodeName),
      pickup,
    ]);
    return route.durationS;
  }

  test('each class gets the road time of its own nearest car', async () => {
    const etas = await estimateWith(
      createCar('n'),
      createCar('f', { vehicleClassId: 'suv' })
    );
    expect(etas.get('sedan')).toBeCloseTo(await getRoadTimeS('n'), -1);
    expect(etas.get('suv')).toBeCloseTo(await getRoadTimeS('f'), -1);
  });

  test('a class with no car has no estimate', async () => {
    const etas = await estimateWith(createCar('n'));
    expect([...etas.keys()]).toEqual(['sedan']);
  });

  test.each([
    ['across the river', 'r'],
    ['on an island', 'i'],
    ['far from any road', 'x'],
  ])(
    'a nearer car %s does not replace the estimate',
    async (_name, nodeName) => {
      const etas = await estimateWith(createCar(nodeName), createCar('B'));
      expect(etas.get('sedan')).toBeCloseTo(await getRoadTimeS('B'), -1);
    }
  );

  test('cars that cannot reach the pickup give no estimate', async () => {
    expect(await estimateWith(createCar('i'), createCar('x'))).toEqual(
      new Map()
    );
  });

  test('a car on a motorway counts', async () => {
    const etas = await estimateWith(createCar('m'));
    expect(etas.get('sedan')).toBeGreaterThan(await getRoadTimeS('B'));
  });

  test('a car at the pickup is 0 s away', async () => {
    const etas = await estimateWith(createCar('p'));
    expect(etas.get('sedan')).toBe(0);
  });
});
