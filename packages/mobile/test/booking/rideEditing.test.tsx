import { endpoints } from '@evenfare/shared/contract/endpoints';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAssignedRide,
  buildRide,
  getInstantAfter,
} from '../support/buildRide.ts';
import { navigateTo } from '../support/launchApp.tsx';
import {
  createBookingBackend,
  failFirstRequest,
  fillWaypoint,
  flushQueries,
  listBodies,
  openHome,
  PLACES,
  pressAndFlush,
} from './bookingBackend.ts';

let backend;

beforeEach(() => {
  backend = createBookingBackend();
});

describe('editing a ride', () => {
  function buildScheduledRide() {
    return buildRide({
      status: 'scheduled',
      scheduledFor: getInstantAfter(3 * 3600),
    });
  }

  async function openEditor(ride) {
    await openHome(backend);
    backend.api.setResponse(endpoints.getRide, ride);
    backend.api.setResponse(endpoints.updateRide, ride);
    await navigateTo('EditRide', { rideId: ride.id });
    await flushQueries();
  }

  it('moves the time without a new quote', async () => {
    await openEditor(buildScheduledRide());
    await pressAndFlush(/March 10 at 12:00 PM/);
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'change',
      '2027-03-11T08:00'
    );
    await pressAndFlush('Set pickup time');
    await pressAndFlush('Save changes');

    expect(listBodies(backend, endpoints.updateRide)).toEqual([
      { scheduledFor: '2027-03-11T13:00:00.000Z' },
    ]);
    expect(listBodies(backend, endpoints.createQuote)).toEqual([]);
  });

  it('compares the new fare with the agreed one', async () => {
    await openEditor(buildScheduledRide());
    await fillWaypoint('Destination', PLACES.hotel);

    expect(
      screen.getByText('$3.18 more than your current fare of $16.82.')
    ).toBeOnTheScreen();
  });

  it('keeps the edit on screen when the server refuses it', async () => {
    const ride = buildScheduledRide();
    await openEditor(ride);
    failFirstRequest(
      backend,
      endpoints.updateRide,
      { status: 409, code: 'edit_closed' },
      ride
    );
    await fillWaypoint('Destination', PLACES.hotel);
    await pressAndFlush('Accept $20.00 fare');

    expect(screen.getByText('Refused: edit_closed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Destination')).toHaveDisplayValue(
      'Grand Hotel'
    );
  });

  it('asks before discarding a change', async () => {
    await openEditor(buildScheduledRide());
    await fillWaypoint('Destination', PLACES.hotel);
    await pressAndFlush('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('locks the pickup and the stops already reached during a trip', async () => {
    await openEditor(
      buildAssignedRide({
        status: 'in_trip',
        stops: [PLACES.hotel, PLACES.museum],
        stopsReachedAt: [getInstantAfter(0)],
      })
    );

    const lockStates = ['Pickup', 'Stop 1', 'Stop 2', 'Destination'].map(
      name => screen.getByLabelText(name).props.readOnly
    );
    expect(lockStates).toEqual([true, true, false, false]);
  });
});
