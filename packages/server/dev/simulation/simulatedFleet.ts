// Dispatches the nearest free car to each matching ride, and moves every car.
import { randomInt, randomUUID } from 'node:crypto';
import {
  opsRideEndpoints,
  type OpsRide,
} from '@evenfare/shared/contract/opsRides';
import type { RideStatus } from '@evenfare/shared/contract/ride';
import {
  vehicleEndpoints,
  type VehicleClass,
} from '@evenfare/shared/contract/vehicles';
import { computeDistanceM } from '@evenfare/shared/geo/distance';
import { ASSIGNED_STATUSES } from '@evenfare/shared/rules/rideTransitions';
import { driveRide } from './driveRide.ts';
import { createCars, cruiseCar } from './freeCars.ts';
import type { SimulatedCar } from './simulatedCar.ts';
import type { SimulationContext } from './simulationContext.ts';

const MATCHING_TICK_COUNT = 3;

async function listRides(
  { callOps }: SimulationContext,
  status: RideStatus
): Promise<OpsRide[]> {
  const { items } = await callOps(opsRideEndpoints.listOpsRides, {
    query: { status },
  });
  return items;
}

function selectCar(
  freeCars: Set<SimulatedCar>,
  ride: OpsRide
): SimulatedCar | undefined {
  const getDistanceM = (car: SimulatedCar) =>
    computeDistanceM(car.position, ride.pickup);
  const candidates = [...freeCars]
    .filter(car => car.vehicleClassId === ride.vehicleClassId)
    .sort((first, second) => getDistanceM(first) - getDistanceM(second));
  // After a drop, the nearest car is the one that dropped the ride.
  return candidates[ride.driverDropCount % candidates.length];
}

/** Returns the function that runs one tick. */
export function createSimulatedFleet(
  context: SimulationContext,
  vehicleClasses: VehicleClass[]
): () => Promise<void> {
  const { callOps, controls } = context;
  const cars = createCars(vehicleClasses, context.center);
  let tickCountByRideId = new Map<string, number>();

  async function dispatchCars(freeCars: Set<SimulatedCar>): Promise<void> {
    const rides = await listRides(context, 'matching');
    tickCountByRideId = new Map(
      rides.map(({ id }) => [id, (tickCountByRideId.get(id) ?? 0) + 1])
    );
    for (const ride of rides) {
      const car = selectCar(freeCars, ride);
      if (car && (tickCountByRideId.get(ride.id) ?? 0) >= MATCHING_TICK_COUNT) {
        freeCars.delete(car);
        const { driver } = car;
        await callOps(opsRideEndpoints.sendRideEvent, {
          params: { id: ride.id },
          body: {
            id: randomUUID(),
            type: 'assigned',
            driverId: driver.id,
            driver,
            rangeKm: randomInt(180, 420),
          },
        });
      }
    }
  }

  async function reportCars(freeCars: Set<SimulatedCar>): Promise<void> {
    const items = cars.map((car, index) => ({
      id: `car-${index}`,
      vehicleClassId: car.vehicleClassId,
      lat: car.position.lat,
      lon: car.position.lon,
      heading: car.heading,
      available:
        controls.isAcceptingRides && freeCars.has(car) && car.target !== null,
    }));
    await callOps(vehicleEndpoints.reportVehicles, { body: { items } });
  }

  return async () => {
    const assignedRides = (
      await Promise.all(
        ASSIGNED_STATUSES.map(status => listRides(context, status))
      )
    ).flat();
    const freeCars = new Set<SimulatedCar>();
    for (const car of cars) {
      const ride = assignedRides.find(
        ({ driverId }) => driverId === car.driver.id
      );
      if (ride) {
        await driveRide(context, car, ride);
      } else {
        freeCars.add(car);
        await cruiseCar(context, car);
      }
    }
    if (controls.isAcceptingRides) {
      await dispatchCars(freeCars);
    }
    await reportCars(freeCars);
  };
}
