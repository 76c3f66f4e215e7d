// Books rides in the demo town and plays their driver, through the public API.
import { randomUUID } from 'node:crypto';
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { computeHeading } from '@evenfare/shared/geo/distance';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';

export const DRIVER = {
  id: '7e0c1b8a-52d4-4c6f-8a31-9b2f6d4e0a11',
  firstName: 'Amara',
  rating: 4.94,
  vehicleModel: 'Aria Sedan',
  plate: 'EV 2041',
  photoUrl: null,
};

const EVENT_TYPE_BY_STATUS = {
  driver_assigned: 'assigned',
  arrived: 'arrived',
  in_trip: 'started',
  completed: 'completed',
};

export function createRideActions(backend) {
  async function findPlace(rider, q) {
    const { items } = await rider.callApi(endpoints.searchPlaces, {
      query: { q },
    });
    const [{ label, lat, lon }] = items;
    return { label, lat, lon };
  }

  /** Each place is a Place or a search query. `leadS` schedules the pickup. */
  async function bookRide(
    rider,
    {
      pickup = '162 Market Street',
      stops = [],
      destination = 'Port Alden International Airport',
      leadS = null,
      ...bookingFields
    } = {}
  ) {
    const resolvePlace = place =>
      typeof place === 'string' ? findPlace(rider, place) : place;
    const quote = await rider.callApi(endpoints.createQuote, {
      body: {
        pickup: await resolvePlace(pickup),
        stops: await Promise.all(stops.map(resolvePlace)),
        destination: await resolvePlace(destination),
        scheduledFor: leadS && (await backend.getInstantAfter(leadS)),
      },
    });
    return rider.callApi(endpoints.bookRide, {
      headers: { 'idempotency-key': randomUUID() },
      body: {
        quoteId: quote.id,
        vehicleClassId: quote.options[0].vehicleClassId,
        ...bookingFields,
      },
    });
  }

  function sendEvent(ride, type, fields = {}) {
    return backend.callOps(endpoints.sendRideEvent, {
      params: { id: ride.id },
      body: {
        id: randomUUID(),
        type,
        driverId: DRIVER.id,
        driver: DRIVER,
        pin: ride.pin,
        ...fields,
      },
    });
  }

  /** Sends the driver's remaining events up to `targetStatus`. */
  async function advanceRide(ride, targetStatus) {
    const { status } = await backend.callOps(endpoints.getOpsRide, {
      params: { id: ride.id },
    });
    const statuses = Object.keys(EVENT_TYPE_BY_STATUS);
    for (const nextStatus of statuses.slice(
      statuses.indexOf(status) + 1,
      statuses.indexOf(targetStatus) + 1
    )) {
      await sendEvent(ride, EVENT_TYPE_BY_STATUS[nextStatus]);
    }
  }

  /** Reports the car at `fraction` of the route's points, unless `fields` has lat and lon. */
  async function reportLocation(ride, { fraction = 0.2, ...fields } = {}) {
    const points = parseRoutePolyline(ride.routePolyline);
    const index = Math.floor(fraction * (points.length - 2));
    const report = {
      rideId: ride.id,
      driverId: DRIVER.id,
      ...points[index],
      heading: Math.round(computeHeading(points[index], points[index + 1])),
      etaS: 240,
      at: await backend.getInstantAfter(0),
      ...fields,
    };
    await backend.callOps(endpoints.reportLocations, {
      body: { items: [report] },
    });
  }

  /** Parks two free cars of each class near the rider, for the next 60 s. */
  async function reportNearbyCars() {
    const { riderPosition, vehicleClasses } = await backend.callDev(
      'GET',
      '/dev/state'
    );
    const items = [...vehicleClasses, ...vehicleClasses].map(
      ({ id }, index) => ({
        id: `car-${index}`,
        vehicleClassId: id,
        lat: riderPosition.lat + 0.0008 * (index + 2) * Math.cos(index * 2.4),
        lon: riderPosition.lon + 0.0008 * (index + 2) * Math.sin(index * 2.4),
        heading: (index * 90) % 360,
        available: true,
      })
    );
    await backend.callOps(endpoints.reportVehicles, { body: { items } });
  }

  return {
    findPlace,
    bookRide,
    sendEvent,
    advanceRide,
    reportLocation,
    reportNearbyCars,
  };
}
