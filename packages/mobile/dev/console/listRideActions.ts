// What the driver or the operator can do to a ride in its current status.
import { endpoints } from '@evenfare/shared/contract/endpoints';
import type { OpsRide, RideEvent } from '@evenfare/shared/contract/opsRides';
import {
  isBeforeTrip,
  isOpenStatus,
} from '@evenfare/shared/rules/rideTransitions';
import { advanceClock, type ServerSnapshot } from './serverSnapshot.ts';

const PARTIAL_REFUND_CENTS = 200;
const LEAD_MINUTES_BY_LABEL = {
  'Skip to reminder': 75,
  'Skip to matching': 20,
  'Skip to 10 min before': 10,
  'Skip to pickup time': 0,
};

interface RideAction {
  label: string;
  isAvailable: boolean;
  run: () => Promise<unknown>;
}

export function listRideActions(
  { callOps, now }: ServerSnapshot,
  ride: OpsRide
): RideAction[] {
  const { status, driverId, location } = ride;
  const params = { id: ride.id };

  function sendEvent(type: RideEvent['type'], fields: object = {}) {
    const body = {
      id: crypto.randomUUID(),
      type,
      driverId,
      ...fields,
    } as RideEvent;
    return callOps(endpoints.sendRideEvent, { params, body });
  }

  function getSecondsUntil(instant: string | null): number {
    return Math.max(0, (Date.parse(instant ?? now) - Date.parse(now)) / 1000);
  }

  async function declareNoShow() {
    await advanceClock(getSecondsUntil(ride.freeWaitUntil));
    await sendEvent('no_show');
  }

  const skipActions = Object.entries(LEAD_MINUTES_BY_LABEL).map(
    ([label, leadMin]) => {
      const advanceS = getSecondsUntil(ride.scheduledFor) - leadMin * 60;
      return {
        label,
        isAvailable: isBeforeTrip(status) && advanceS > 0,
        run: () => advanceClock(advanceS),
      };
    }
  );

  const actions: RideAction[] = [
    ...skipActions,
    {
      label: 'Declare late',
      isAvailable: isBeforeTrip(status) && !ride.lateNoticeAt,
      run: () => sendEvent('late'),
    },
    {
      label: 'Driver drops the ride',
      isAvailable: isBeforeTrip(status) && driverId !== null,
      run: () => sendEvent('unassigned'),
    },
    { label: 'No-show', isAvailable: status === 'arrived', run: declareNoShow },
    {
      label: 'End the trip here',
      isAvailable: status === 'in_trip' && location !== null,
      run: () =>
        sendEvent('completed', {
          endPlace: { ...location, label: 'Early drop-off' },
        }),
    },
    {
      label: 'Cancel as operator',
      isAvailable: isOpenStatus(status),
      run: () =>
        sendEvent('cancelled', {
          reason: 'The car needs an unplanned charge.',
        }),
    },
    {
      label: 'Refund part',
      isAvailable: ride.payment?.status === 'captured',
      run: () =>
        callOps(endpoints.refundRide, {
          params,
          body: { id: crypto.randomUUID(), amountCents: PARTIAL_REFUND_CENTS },
        }),
    },
    {
      label: 'Write off',
      isAvailable: ride.owingCents > 0,
      run: () => callOps(endpoints.writeOffRide, { params }),
    },
  ];
  return actions.filter(action => action.isAvailable);
}
