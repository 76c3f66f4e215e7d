// The city and vehicle classes that every integration test starts with.
import { saveVehicleClass } from '../../src/services/vehicles/saveVehicleClass.ts';
import { createTextMap, importTextMap } from './textMap.ts';

export const TEST_MAP = createTextMap({
  cellSizeM: 200,
  drawing: `
    A-p---B-----C-----D
    |     |     |     |
    |     s     |     o
    |     |     |     |
    E-----F--t--G-----H
    |     |     |     |
    |     |     |     |
    |  x  |     |     |
    |     |     |     |
    |     |     |     |
    I-----J-----K---d-L
  `,
  ways: {
    ABCD: { highway: 'secondary', name: 'North Street' },
    EFGH: { highway: 'primary', name: 'Main Street' },
    IJKL: { highway: 'secondary', name: 'Harbor Road' },
    AEI: { highway: 'residential', name: 'First Avenue' },
    BFJ: { highway: 'tertiary', name: 'Second Avenue' },
    CGK: { highway: 'tertiary', name: 'Third Avenue' },
    DHL: { highway: 'residential', name: 'Fourth Avenue' },
  },
  nodes: {
    p: {
      name: 'Grand Hotel',
      tourism: 'hotel',
      'addr:housenumber': '12',
      'addr:street': 'North Street',
    },
    s: { name: 'Corner Bakery', shop: 'bakery' },
    t: { name: 'City Library', amenity: 'library' },
    d: { name: 'Union Station', railway: 'station' },
    o: { name: 'Maritime Museum', tourism: 'museum' },
  },
});

export const TEST_PLACES = {
  pickup: TEST_MAP.getPlace('p'),
  firstStop: TEST_MAP.getPlace('s'),
  secondStop: TEST_MAP.getPlace('t'),
  /** 4.8 km from the pickup by road, with or without the stops. */
  destination: TEST_MAP.getPlace('d'),
  /** 3.6 km from the pickup by road. */
  otherDestination: TEST_MAP.getPlace('o'),
  /** Inside the area, 600 m from the nearest road. */
  offRoad: { ...TEST_MAP.getPlace('x'), label: 'Long Meadow' },
  outside: { label: 'Faraway Farm', lat: 42.5, lon: -73 },
};

export const TEST_CLASSES = {
  sedan: {
    id: 'sedan',
    displayName: 'Aria Sedan',
    seats: 4,
    baseFare: 500,
    perKm: 185,
    perMin: 45,
    minFare: 800,
    stopFee: 150,
    currency: 'USD',
    active: true,
    bodyStyle: 'sedan',
    luggageCount: 2,
  },
  suv: {
    id: 'suv',
    displayName: 'Summit SUV',
    seats: 6,
    baseFare: 800,
    perKm: 260,
    perMin: 60,
    minFare: 1500,
    stopFee: 200,
    currency: 'USD',
    active: true,
    bodyStyle: 'suv',
    luggageCount: 5,
  },
};

export async function seedTestCity(storageContext) {
  const { area } = await importTextMap(storageContext, TEST_MAP);
  for (const vehicleClass of Object.values(TEST_CLASSES)) {
    await saveVehicleClass(storageContext, vehicleClass);
  }
  return area;
}
