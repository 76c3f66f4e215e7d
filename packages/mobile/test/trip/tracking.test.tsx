import { endpoints } from '@evenfare/shared/contract/endpoints';
import { encodeRoutePolyline } from '@evenfare/shared/geo/routePolyline';
import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef.ts';
import {
  buildAssignedRide,
  buildLocation,
  buildRide,
  getInstantAfter,
} from '../support/buildRide.ts';
import {
  advanceTime,
  pressButton,
  readDeviceStorage,
  restartApp,
} from '../support/launchApp.tsx';
import { getTripMap, launchLiveTrip } from './launchLiveTrip.ts';

const COMPLETION = { status: 'completed', finalFareCents: 1682 };

function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}

function listHostElements(root) {
  return root.findAll(element => typeof element.type === 'string');
}

describe('positions', () => {
  it('move the marker and update the estimate', async () => {
    const trip = await launchLiveTrip(
      buildAssignedRide({ location: buildLocation() })
    );

    await trip.emitLocation({ lat: 41.505, heading: 170, etaS: 120 });

    expect(getTripMap().props.cars).toMatchObject([
      { lat: 41.505, heading: 170 },
    ]);
    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  it('re-render only the map view and the arrival panel', async () => {
    const trip = await launchLiveTrip(
      buildAssignedRide({ location: buildLocation(), pin: '4821' })
    );
    // A component that renders again gives its elements new props objects.
    const previousProps = new Set(
      listHostElements(screen.UNSAFE_root).map(element => element.props)
    );

    await trip.emitLocation({ lat: 41.505, etaS: 120 });

    const panelElements = listHostElements(screen.getByTestId('arrival-panel'));
    const renderedOutsidePanel = listHostElements(screen.UNSAFE_root)
      .filter(
        element =>
          !previousProps.has(element.props) && !panelElements.includes(element)
      )
      .map(element => element.props.accessibilityLabel ?? element.type);
    expect(renderedOutsidePanel).toEqual(['Map of your ride']);
  });

  it('leave the map’s route and pins unchanged', async () => {
    const trip = await launchLiveTrip(
      buildAssignedRide({ status: 'in_trip', location: buildLocation() })
    );
    const { route, pins } = getTripMap().props;

    await trip.emitLocation({ lon: -71.28 });

    expect(getTripMap().props.route).toBe(route);
    expect(getTripMap().props.pins).toBe(pins);
  });

  it('are discarded when older than the one shown', async () => {
    const trip = await launchLiveTrip(
      buildAssignedRide({ location: buildLocation({ etaS: 240 }) })
    );

    await trip.emitLocation({ etaS: 600, at: getInstantAfter(-30) });

    expect(screen.getByText('4 min')).toBeOnTheScreen();
  });

  it('are kept when they arrive just before the assignment', async () => {
    const trip = await launchLiveTrip(buildRide());

    await trip.emitLocation();
    await trip.emitRideChange(buildAssignedRide());

    expect(getTripMap().props.cars).toHaveLength(1);
  });

  it('of a driver who dropped the ride are not shown for the next driver', async () => {
    const trip = await launchLiveTrip(
      buildAssignedRide({ location: buildLocation() })
    );

    await trip.emitRideChange({ driverDropCount: 1, location: null });

    expect(getTripMap().props.cars).toEqual([]);
  });
});

describe('the map', () => {
  it('stops following after a pan, until the rider recenters it', async () => {
    await launchLiveTrip(buildAssignedRide({ location: buildLocation() }));

    fireEvent(getTripMap(), 'userPan');
    expect(getTripMap().props.camera).toBeNull();

    await pressButton('Recentre map');
    expect(getTripMap().props.camera.kind).toBe('fit');
  });

  it.each([
    { position: 'on it', lon: -71.3, delayMs: 10_000, requestCount: 1 },
    { position: 'off it', lon: -71.31, delayMs: 10_000, requestCount: 2 },
    { position: 'off it', lon: -71.31, delayMs: 9000, requestCount: 1 },
  ])(
    'has fetched the approach $requestCount times when the car is $position after $delayMs ms',
    async ({ lon, delayMs, requestCount }) => {
      const ride = buildAssignedRide();
      const trip = await launchLiveTrip(ride);
      trip.api.setResponse(endpoints.getApproachRoute, {
        routePolyline: encodeRoutePolyline([buildLocation(), ride.pickup]),
      });
      await trip.emitLocation();

      await advanceTime(delayMs);
      await trip.emitLocation({ lat: 41.505, lon });

      expect(trip.api.listRequests(endpoints.getApproachRoute)).toHaveLength(
        requestCount
      );
    }
  );
});

describe('ride updates', () => {
  it('ignore a lower version', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ version: 5 }));

    await trip.emitFrame({ type: 'ride', ride: buildRide({ version: 4 }) });

    expect(screen.getByText('Mara is on the way')).toBeOnTheScreen();
  });

  it('reach Trip end within 15 s when the socket goes silent', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'in_trip' }));
    trip.socket.stallConnections();
    trip.changeRide(COMPLETION);

    await advanceTime(15_000);

    expect(getRouteName()).toBe('TripEnd');
  });

  it('reach Trip end on a network that blocks only the socket', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'in_trip' }));
    trip.socket.setReachable(false);
    trip.changeRide(COMPLETION);

    await advanceTime(15_000);

    expect(getRouteName()).toBe('TripEnd');
  });

  it('lead from Confirming payment to the confirmation of a scheduled ride', async () => {
    const trip = await launchLiveTrip(
      buildRide({
        status: 'requested',
        matchingDeadlineAt: null,
        scheduledFor: getInstantAfter(7200),
      })
    );
    expect(
      screen.getByRole('heading', { name: 'Confirming payment' })
    ).toBeOnTheScreen();

    await trip.emitRideChange({ status: 'scheduled' });

    expect(getRouteName()).toBe('ScheduledConfirmation');
  });
});

describe('after a restart', () => {
  it('shows the last position and the PIN with no network', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ pin: '4821' }));
    await trip.emitLocation({ lat: 41.505 });
    await trip.disconnect();

    await restartApp(trip);

    expect(await screen.findByText(/last updated/)).toBeOnTheScreen();
    expect(getTripMap().props.cars).toMatchObject([{ lat: 41.505 }]);
    expect(screen.getByLabelText('PIN 4 8 2 1')).toBeOnTheScreen();
  });

  it('opens Trip end for a ride that completed in the meantime', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'in_trip' }));
    trip.changeRide(COMPLETION);

    await restartApp(trip);
    await advanceTime(0);

    expect(getRouteName()).toBe('TripEnd');
  });

  it('returns to Trip end until the rider has left it', async () => {
    const trip = await launchLiveTrip(buildAssignedRide({ status: 'in_trip' }));
    await trip.emitRideChange(COMPLETION);

    await restartApp(trip);
    await advanceTime(0);
    expect(getRouteName()).toBe('TripEnd');

    await pressButton('Done');
    await advanceTime(0);
    expect(getRouteName()).toBe('Home');
  });

  it('shows an ending again that the rider had not dismissed', async () => {
    const trip = await launchLiveTrip(buildRide());
    await trip.emitRideChange({ status: 'no_driver' });

    await restartApp(trip);

    expect(await screen.findByText('No drivers available')).toBeOnTheScreen();
  });

  it('has nothing of a ride whose ending the rider dismissed', async () => {
    const ride = buildAssignedRide({ location: buildLocation() });
    const trip = await launchLiveTrip(ride);
    await trip.emitRideChange({
      status: 'cancelled',
      cancellationCause: 'operator',
      cancelReason: 'The road is closed.',
      location: null,
    });
    await pressButton('Done');

    await restartApp(trip);
    await advanceTime(0);

    expect(getRouteName()).toBe('Home');
    expect(JSON.stringify(await readDeviceStorage())).not.toContain(ride.id);
  });
});
