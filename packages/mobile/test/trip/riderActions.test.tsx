import { endpoints } from '@evenfare/shared/contract/endpoints';
import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef.ts';
import { useBookingDraftStore } from '../../src/stores/bookingDraftStore.ts';
import {
  buildAssignedRide,
  buildRide,
  getInstantAfter,
} from '../support/buildRide.ts';
import { buildUser } from '../support/buildUser.ts';
import { advanceTime, pressButton, restartApp } from '../support/launchApp.tsx';
import { launchLiveTrip } from './launchLiveTrip.ts';

describe('cancelling', () => {
  it('counts down the free time', async () => {
    const trip = await launchLiveTrip(buildAssignedRide());
    await trip.emitRideChange({ assignedAt: getInstantAfter(-0.999) });

    await advanceTime(48_000);

    expect(screen.getByText('Free for 1:12')).toBeOnTheScreen();
  });

  it('shows the fee once the free time has passed', async () => {
    await launchLiveTrip(
      buildAssignedRide({ assignedAt: getInstantAfter(-118) })
    );

    await advanceTime(4000);

    expect(screen.getByText('$5.00 fee')).toBeOnTheScreen();
  });

  it('asks again when the fee rose, and sends only fees that it showed', async () => {
    const { api } = await launchLiveTrip(buildAssignedRide());
    api.setError(endpoints.cancelRide, 409, {
      code: 'fee_changed',
      message: 'Cancelling now costs $5.00.',
      details: { feeCents: 500, currency: 'USD' },
    });

    await pressButton(/Cancel ride/);
    await pressButton('Cancel for free');
    await advanceTime(0);
    await pressButton('Cancel for $5.00');

    expect(
      api.listRequests(endpoints.cancelRide).map(({ body }) => body)
    ).toEqual([{ maxFeeCents: 0 }, { maxFeeCents: 500 }]);
  });

  it('reports a failed request in the dialog', async () => {
    const trip = await launchLiveTrip(buildAssignedRide());
    await pressButton(/Cancel ride/);
    await trip.disconnect();

    await pressButton('Cancel for free');

    expect(
      await screen.findByText(/We can’t reach Evenfare/)
    ).toBeOnTheScreen();
  });

  it('is withdrawn when the trip starts', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'arrived' }));
    await pressButton(/Cancel ride/);

    await trip.emitRideChange({ status: 'in_trip' });

    expect(screen.queryAllByText(/Cancel/)).toEqual([]);
  });
});

describe('a cancelled ride', () => {
  it('that was for tomorrow is booked again as a scheduled ride', async () => {
    const trip = await launchLiveTrip(
      buildRide({
        status: 'requested',
        matchingDeadlineAt: null,
        scheduledFor: getInstantAfter(86_400),
      })
    );
    await trip.emitRideChange({
      status: 'cancelled',
      cancellationCause: 'payment_failed',
    });

    await pressButton('Book again');

    expect(useBookingDraftStore.getState().isScheduling).toBe(true);
  });

  it.each([
    ['operator', 'We had to cancel your ride', 'Book again'],
    ['driver_silent', 'We had to cancel your ride', 'Book again'],
    ['area_closed', 'We had to cancel your ride', 'Done'],
    ['account_blocked', 'We had to cancel your ride', 'Contact support'],
    ['payment_failed', 'Your ride wasn’t booked', 'Book again'],
    ['no_show', 'We missed you', 'Book again'],
  ])(
    'with cause %s gives the reason and a next step',
    async (cancellationCause, title, buttonName) => {
      const trip = await launchLiveTrip(buildAssignedRide());

      await trip.emitRideChange({
        status: 'cancelled',
        cancellationCause,
        cancelReason: 'The road is closed.',
      });

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.getByText('The road is closed.')).toBeOnTheScreen();
      expect(screen.getByText(buttonName)).toBeOnTheScreen();
    }
  );
});

describe('the Safety sheet', () => {
  it('shows the plate and the last street after a restart with no network', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'in_trip' }));
    trip.api.setResponse(endpoints.reverseGeocode, { label: '48 Harbor Road' });
    await trip.emitLocation();
    await trip.disconnect();
    await restartApp(trip);

    await pressButton('Safety');

    expect(screen.getByText('48 Harbor Road')).toBeOnTheScreen();
    expect(screen.getAllByText('EVN 204')).toHaveLength(2);
  });

  it('dials the emergency number of the ride’s area', async () => {
    const { ports } = await launchLiveTrip(
      buildAssignedRide({ emergencyNumber: '112' })
    );

    await pressButton('Safety');
    await pressButton('Call emergency services');

    expect(ports.links.openDialer).toHaveBeenCalledWith('112');
  });

  it('gives the number when the device has no dialer', async () => {
    const { ports } = await launchLiveTrip(buildAssignedRide());
    ports.links.openDialer.mockRejectedValue(new Error('No handler for tel:'));

    await pressButton('Safety');
    await pressButton('Call emergency services');

    expect(await screen.findByText(/Dial 911 from a phone/)).toBeOnTheScreen();
  });

  it('stays open with the car’s position when the driver completes the trip', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'in_trip' }));
    await trip.emitLocation({ lat: 41.505, lon: -71.3 });
    await pressButton('Safety');

    await trip.emitRideChange({ status: 'completed', finalFareCents: 1682 });

    expect(screen.getByText('41.50500, -71.30000')).toBeOnTheScreen();
  });

  it('opens a safety report for this ride', async () => {
    const ride = buildAssignedRide();
    await launchLiveTrip(ride);

    await pressButton('Safety');
    await pressButton('Report a safety issue');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { kind: 'safety', rideId: ride.id },
    });
  });
});

it('a blocked rider opens on their live trip, above the blocked screen', async () => {
  await launchLiveTrip(buildAssignedRide(), buildUser({ status: 'blocked' }));

  await pressButton('Back');

  expect(screen.getByText("Your account can't book rides")).toBeOnTheScreen();
});
