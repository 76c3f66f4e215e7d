import { describe, expect, it } from 'vitest';
import { encodeRoutePolyline } from '../../geo/routePolyline.ts';
import {
  computeTrackCarPose,
  computeTrackShape,
  computeTripProgress,
} from '../arrivalTrack.ts';
import { isOnLine, splitRouteIntoLegs } from '../routeProgress.ts';
import { computeFollowBounds } from '../tripCamera.ts';
import {
  describeArrival,
  explainStillCar,
  formatTripHeadline,
} from '../tripStatusText.ts';

const METERS_PER_DEGREE = 111_195;
const REPORTED_AT = '2027-03-10T15:00:00Z';
const REPORTED_AT_MS = Date.parse(REPORTED_AT);

function createCoordinate(eastM, northM = 0) {
  return { lat: northM / METERS_PER_DEGREE, lon: eastM / METERS_PER_DEGREE };
}

function createLocation(eastM, northM = 0) {
  const coordinate = createCoordinate(eastM, northM);
  return { ...coordinate, heading: 90, etaS: 240, at: REPORTED_AT };
}

/** A trip that drives 1 km east to a stop and returns on the same street. */
function createRoundTrip(overrides = {}) {
  const origin = createCoordinate(0);
  const stop = createCoordinate(1000);
  return {
    status: 'in_trip',
    scheduledFor: null,
    startedAt: REPORTED_AT,
    utcOffsetMin: -300,
    pickup: origin,
    destination: origin,
    legs: splitRouteIntoLegs(encodeRoutePolyline([origin, stop, origin]), [
      stop,
    ]),
    reachedStopCount: 0,
    driverDropCount: 0,
    driverFirstName: 'Maya',
    location: createLocation(250),
    ...overrides,
  };
}

describe('computeTripProgress', () => {
  it('uses the outward leg of a round trip before the stop', () => {
    expect(computeTripProgress(createRoundTrip())).toBeCloseTo(0.25);
  });

  it('uses the return leg of a round trip after the stop', () => {
    const trip = createRoundTrip({ reachedStopCount: 1 });
    expect(computeTripProgress(trip)).toBeCloseTo(1.75);
  });

  it('keeps a car on a detour on its current leg', () => {
    const trip = createRoundTrip({ location: createLocation(500, 400) });
    expect(computeTripProgress(trip)).toBeCloseTo(0.5);
  });

  it('passes a stop that the driver did not report', () => {
    const route = [createCoordinate(0), createCoordinate(2000)];
    const trip = createRoundTrip({
      legs: splitRouteIntoLegs(encodeRoutePolyline(route), [
        createCoordinate(1000),
      ]),
      location: createLocation(1500),
    });
    expect(computeTripProgress(trip)).toBeCloseTo(1.5);
  });

  it('follows the estimate on the way to the pickup', () => {
    const trip = createRoundTrip({ status: 'driver_assigned' });
    expect(computeTripProgress(trip)).toBeCloseTo(-0.4);
  });
});

describe('isOnLine', () => {
  it.each([
    [45, true],
    [55, false],
  ])('at %i m from the line is %s', (northM, expected) => {
    const line = [createCoordinate(0), createCoordinate(1000)];
    expect(isOnLine(line, createCoordinate(500, northM))).toBe(expected);
  });
});

describe('computeTrackCarPose', () => {
  const layout = { width: 160, rowHeight: 26, waypointCount: 3 };

  it.each([0, 1, 2])('puts the car on dot %i at that progress', index => {
    const { x, y } = computeTrackShape(layout).dots[index];
    expect(computeTrackCarPose(layout, index)).toEqual({
      x,
      y: expect.closeTo(y),
      heading: 180,
    });
  });

  it('is continuous through the corner', () => {
    for (let progress = -1; progress < 0; progress += 0.005) {
      const pose = computeTrackCarPose(layout, progress);
      const next = computeTrackCarPose(layout, progress + 0.005);
      expect(Math.hypot(next.x - pose.x, next.y - pose.y)).toBeLessThan(1);
    }
  });
});

describe('computeFollowBounds', () => {
  it('does not change when the car moves a few meters', () => {
    const [first, second] = [500, 490].map(eastM =>
      computeFollowBounds(
        createRoundTrip({
          reachedStopCount: 1,
          location: createLocation(eastM),
        })
      )
    );
    expect(second).toEqual(first);
  });

  it('excludes the road behind the car', () => {
    const trip = createRoundTrip({ reachedStopCount: 1 });
    const [, northeast] = computeFollowBounds(trip);
    expect(northeast.lon).toBeGreaterThan(trip.location.lon);
    expect(northeast.lon).toBeLessThan(createCoordinate(500).lon);
  });
});

describe('status wording', () => {
  it('gives the arrival time in the pickup’s zone', () => {
    expect(describeArrival(createRoundTrip())).toMatchObject({
      countdown: '4 min',
      clockTime: '10:04 AM',
      statusLabel: 'In trip',
    });
  });

  it('gives no estimate before the first position', () => {
    expect(describeArrival(createRoundTrip({ location: null }))).toMatchObject({
      countdown: '– min',
      clockTime: null,
    });
  });

  it('does not present the pickup estimate as the drop-off estimate', () => {
    const trip = createRoundTrip({ startedAt: '2027-03-10T15:00:01Z' });
    expect(describeArrival(trip).clockTime).toBeNull();
  });

  it('says that a dropped ride needs a new driver', () => {
    const trip = createRoundTrip({ status: 'matching', driverDropCount: 1 });
    expect(formatTripHeadline(trip)).toBe('Finding a new driver');
  });
});

describe('explainStillCar', () => {
  const online = { nowMs: REPORTED_AT_MS, isOffline: false };

  it('has no explanation for a position that is 45 s old', () => {
    const viewer = { ...online, nowMs: REPORTED_AT_MS + 45_000 };
    expect(explainStillCar(createRoundTrip(), viewer)).toBeNull();
  });

  it('names the time of a position that is 46 s old', () => {
    const viewer = { ...online, nowMs: REPORTED_AT_MS + 46_000 };
    expect(explainStillCar(createRoundTrip(), viewer).text).toBe(
      'The car hasn’t reported its position since 10:00 AM.'
    );
  });

  it('attributes an old position to the connection when offline', () => {
    const viewer = { nowMs: REPORTED_AT_MS + 300_000, isOffline: true };
    expect(explainStillCar(createRoundTrip(), viewer).text).toBe(
      'Offline. Position last updated 10:00 AM.'
    );
  });

  it('recognizes a planned stop', () => {
    const trip = createRoundTrip({
      reachedStopCount: 1,
      location: createLocation(990),
    });
    expect(explainStillCar(trip, online).text).toBe(
      'The car is at a planned stop.'
    );
  });
});
