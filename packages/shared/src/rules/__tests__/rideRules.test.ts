// Each time limit of a ride, one millisecond on either side.
import { describe, expect, test } from 'vitest';
import { getCancellationTerms } from '../cancellation.ts';
import { estimateCo2AvoidedG } from '../emissions.ts';
import { classifyArrivalEstimate } from '../lateness.ts';
import {
  canEditScheduledRide,
  getFreeWaitUntil,
  getScheduleWindowError,
} from '../schedule.ts';

const PICKUP = '2027-03-14T09:00:00.000Z';
const PICKUP_MS = Date.parse(PICKUP);
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function buildRide(fields) {
  return {
    scheduledFor: null,
    assignedAt: null,
    promisedArrivalAt: null,
    lateNoticeAt: null,
    ...fields,
  };
}

describe('getCancellationTerms', () => {
  test.each(['in_trip', 'completed', 'cancelled', 'no_driver'])(
    'is null when %s',
    status => {
      const ride = buildRide({ status, lateNoticeAt: PICKUP });
      expect(getCancellationTerms(ride, PICKUP_MS)).toBeNull();
    }
  );

  test.each(['requested', 'matching'])(
    'is free with no limit when %s',
    status => {
      const ride = buildRide({ status, scheduledFor: PICKUP });
      expect(getCancellationTerms(ride, PICKUP_MS)).toEqual({
        feeCents: 0,
        freeUntil: null,
      });
    }
  );

  test.each(['driver_assigned', 'arrived'])(
    'is free for 120 s after assignment when %s',
    status => {
      const ride = buildRide({ status, assignedAt: PICKUP });
      expect(getCancellationTerms(ride, PICKUP_MS + 120_000)).toEqual({
        feeCents: 0,
        freeUntil: '2027-03-14T09:02:00.000Z',
      });
      expect(getCancellationTerms(ride, PICKUP_MS + 120_001)).toEqual({
        feeCents: 500,
        freeUntil: null,
      });
    }
  );

  test('is free until an hour before a scheduled pickup', () => {
    const ride = buildRide({ status: 'scheduled', scheduledFor: PICKUP });
    expect(getCancellationTerms(ride, PICKUP_MS - HOUR_MS).feeCents).toBe(0);
    expect(getCancellationTerms(ride, PICKUP_MS - HOUR_MS + 1).feeCents).toBe(
      500
    );
  });

  test('is free after a late notice', () => {
    const ride = buildRide({
      status: 'arrived',
      assignedAt: PICKUP,
      lateNoticeAt: PICKUP,
    });
    expect(getCancellationTerms(ride, PICKUP_MS + HOUR_MS).feeCents).toBe(0);
  });
});

describe('scheduling', () => {
  test.each([30 * MINUTE_MS, 168 * HOUR_MS])(
    'accepts a pickup %i ms ahead',
    leadMs => {
      expect(getScheduleWindowError(PICKUP, PICKUP_MS - leadMs)).toBeNull();
    }
  );

  test.each([
    [30 * MINUTE_MS - 1, '30 minutes'],
    [168 * HOUR_MS + 1, '7 days'],
  ])('rejects a pickup %i ms ahead, naming %s', (leadMs, limitText) => {
    expect(getScheduleWindowError(PICKUP, PICKUP_MS - leadMs)).toContain(
      limitText
    );
  });

  test('allows editing until an hour before the pickup', () => {
    const ride = buildRide({ status: 'scheduled', scheduledFor: PICKUP });
    expect(canEditScheduledRide(ride, PICKUP_MS - HOUR_MS)).toBe(true);
    expect(canEditScheduledRide(ride, PICKUP_MS - HOUR_MS + 1)).toBe(false);
  });

  test.each([
    { arrivalMin: 0, scheduledFor: null, expectedMin: 5 },
    { arrivalMin: -10, scheduledFor: PICKUP, expectedMin: 15 },
    { arrivalMin: 4, scheduledFor: PICKUP, expectedMin: 19 },
  ])(
    'waits until minute $expectedMin after arriving at minute $arrivalMin',
    ({ arrivalMin, scheduledFor, expectedMin }) => {
      const freeWaitUntil = getFreeWaitUntil(
        PICKUP_MS + arrivalMin * MINUTE_MS,
        scheduledFor
      );
      expect(freeWaitUntil.getTime()).toBe(PICKUP_MS + expectedMin * MINUTE_MS);
    }
  );
});

describe('classifyArrivalEstimate', () => {
  test.each(['scheduledFor', 'promisedArrivalAt'])(
    'is late more than 300 s after %s',
    field => {
      const ride = buildRide({ status: 'driver_assigned', [field]: PICKUP });
      expect(
        classifyArrivalEstimate(ride, { at: PICKUP_MS, etaS: 300 })
      ).toBeNull();
      expect(
        classifyArrivalEstimate(ride, { at: PICKUP_MS + 1, etaS: 300 })
      ).toBe('late');
    }
  );

  test('takes the first position of a ride-now as its promise', () => {
    const ride = buildRide({ status: 'driver_assigned' });
    expect(classifyArrivalEstimate(ride, { at: PICKUP, etaS: 9000 })).toBe(
      'first_promise'
    );
  });

  test.each([
    { status: 'arrived' },
    { status: 'in_trip' },
    { status: 'driver_assigned', lateNoticeAt: PICKUP },
  ])('ignores a position of %o', fields => {
    const ride = buildRide({ scheduledFor: PICKUP, ...fields });
    expect(
      classifyArrivalEstimate(ride, { at: PICKUP, etaS: 9000 })
    ).toBeNull();
  });
});

describe('estimateCo2AvoidedG', () => {
  const factors = { petrolGPerKm: 249, vehicleKwhPerKm: 0.2, gridGPerKwh: 370 };

  test('subtracts the electricity from the petrol figure', () => {
    expect(estimateCo2AvoidedG(38_000, factors)).toBe(6650);
  });

  test('is never negative', () => {
    expect(estimateCo2AvoidedG(38_000, { ...factors, gridGPerKwh: 2000 })).toBe(
      0
    );
  });
});
