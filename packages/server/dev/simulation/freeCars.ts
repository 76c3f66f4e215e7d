// Creates the cars, and cruises the free ones between random nearby points.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { VehicleClass } from '@evenfare/shared/contract/vehicles';
import { SimulatedCar } from './simulatedCar.ts';
import {
  TICK_INTERVAL_S,
  type SimulationContext,
} from './simulationContext.ts';

const CARS_PER_CLASS = 3;
const CRUISE_RADIUS_DEGREES = 0.012;
const DRIVER_NAMES = [
  'Amara',
  'Daniel',
  'Sofia',
  'Kenji',
  'Priya',
  'Marcus',
  'Elena',
  'Tomás',
  'Noor',
  'Henrik',
  'Grace',
  'Idris',
];

function pickNearbyPoint({ lat, lon }: Coordinate): Coordinate {
  const pickOffset = () => (2 * Math.random() - 1) * CRUISE_RADIUS_DEGREES;
  return { lat: lat + pickOffset(), lon: lon + pickOffset() };
}

export function createCars(
  vehicleClasses: VehicleClass[],
  center: Coordinate
): SimulatedCar[] {
  const classOfEachCar = vehicleClasses.flatMap(vehicleClass =>
    Array.from({ length: CARS_PER_CLASS }, () => vehicleClass)
  );
  return classOfEachCar.map((vehicleClass, index) => {
    const driver = {
      // Deterministic, so that a restarted server resumes its drivers' rides.
      id: `d0000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      firstName: DRIVER_NAMES[index] ?? 'Alex',
      rating: (484 + ((index * 7) % 16)) / 100,
      vehicleModel: vehicleClass.displayName,
      plate: `EV ${2041 + index * 613}`,
      photoUrl: null,
    };
    return new SimulatedCar(driver, vehicleClass.id, pickNearbyPoint(center));
  });
}

export async function cruiseCar(
  { findRoute, center }: SimulationContext,
  car: SimulatedCar
): Promise<void> {
  if (car.hasArrived) {
    const target = pickNearbyPoint(center);
    const route = await findRoute([car.position, target]);
    if (route) {
      car.startRoute(target, route);
    } else if (!car.target) {
      // The random starting point may be in the water.
      car.position = pickNearbyPoint(center);
    }
  }
  car.driveFor(TICK_INTERVAL_S);
}
