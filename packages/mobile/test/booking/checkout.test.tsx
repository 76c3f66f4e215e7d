import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef.ts';
import { buildRide } from '../support/buildRide.ts';
import {
  advanceTime,
  readDeviceStorage,
  restartApp,
} from '../support/launchApp.tsx';
import {
  createBookingBackend,
  failFirstRequest,
  flushQueries,
  listBodies,
  openVehicleChoice,
  pressAndFlush,
  SECOND_CARD,
  setQuotedFare,
} from './bookingBackend.ts';

const CONFIRM = /^Confirm/;

let backend;

function failFirstBooking(status, code) {
  failFirstRequest(backend, endpoints.bookRide, { status, code }, buildRide());
}

function listIdempotencyKeys() {
  return backend.api
    .listRequests(endpoints.bookRide)
    .map(({ headers }) => headers['idempotency-key']);
}

beforeEach(() => {
  backend = createBookingBackend();
});

describe('vehicle choice', () => {
  it('shows each class with its estimate, seats, luggage and fare', async () => {
    await openVehicleChoice(backend);

    const [sedan, suv] = screen.getAllByRole('radio');
    expect(sedan).toHaveTextContent(/3 min away4 seats · 2 bags\$20.00/);
    expect(suv).toHaveTextContent(/No car nearby6 seats · 5 bags\$30.00/);
  });

  it('books a class that has no car nearby', async () => {
    await openVehicleChoice(backend);
    fireEvent.press(screen.getByRole('radio', { name: /Terra SUV/ }));
    await pressAndFlush('Confirm Terra SUV · $30.00');

    expect(listBodies(backend, endpoints.bookRide)).toMatchObject([
      { vehicleClassId: 'suv' },
    ]);
  });

  it('books with the method chosen for this ride', async () => {
    await openVehicleChoice(backend);
    await pressAndFlush(/^Pay with/);
    fireEvent.press(screen.getByRole('radio', { name: /1881/ }));
    await pressAndFlush(CONFIRM);

    expect(listBodies(backend, endpoints.bookRide)).toMatchObject([
      { paymentMethodId: SECOND_CARD.id },
    ]);
  });

  it('reopens the note instead of sending an invalid flight number', async () => {
    await openVehicleChoice(backend);
    await pressAndFlush('Add note');
    fireEvent.changeText(
      screen.getByLabelText(/^Flight number/),
      'the red-eye'
    );
    await pressAndFlush('Close');
    await pressAndFlush(CONFIRM);

    expect(screen.getByText(/Enter a flight number like/)).toBeOnTheScreen();
    expect(listIdempotencyKeys()).toEqual([]);
  });

  it('sends one booking for a double tap', async () => {
    await openVehicleChoice(backend);
    const button = screen.getByRole('button', { name: CONFIRM });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushQueries();

    expect(listIdempotencyKeys()).toHaveLength(1);
  });

  it('disables Confirm while money is owed', async () => {
    backend = createBookingBackend({
      owing: [{ rideId: 'ride-1', amountCents: 900, currency: 'USD' }],
    });
    await openVehicleChoice(backend);

    expect(screen.getByText(/You owe \$9.00/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Confirm Aria Sedan · $20.00' })
    ).toBeDisabled();
  });

  it('opens Payment methods from the payment row while money is owed', async () => {
    backend = createBookingBackend({
      owing: [{ rideId: 'ride-1', amountCents: 900, currency: 'USD' }],
    });
    await openVehicleChoice(backend);

    await pressAndFlush(/^Pay with/);

    expect(
      screen.getByRole('button', { name: /^Try Visa .* again$/ })
    ).toBeOnTheScreen();
  });

  it('disables Confirm while offline', async () => {
    await openVehicleChoice(backend);
    backend.api.setReachable(false);
    backend.socket.setReachable(false);
    await advanceTime(12_000);

    expect(
      screen.getByRole('button', { name: 'Confirm Aria Sedan · $20.00' })
    ).toBeDisabled();
  });

  it('shows the blocked screen when the booking is refused as blocked', async () => {
    failFirstBooking(403, 'blocked');
    await openVehicleChoice(backend);
    backend.api.setResponse(endpoints.getProfile, {
      ...backend.user,
      status: 'blocked',
    });
    await pressAndFlush(CONFIRM);

    expect(screen.getByText(/Your account can.t book rides/)).toBeOnTheScreen();
  });
});

describe('an expired quote', () => {
  it('is replaced on screen without a notice if the fare is the same', async () => {
    await openVehicleChoice(backend);
    await advanceTime(602_000);
    await flushQueries();
    expect(screen.queryByText(/fare has changed/)).toBeNull();
    await pressAndFlush(CONFIRM);

    expect(listBodies(backend, endpoints.bookRide)).toMatchObject([
      { quoteId: 'quote-2' },
    ]);
  });

  it('is replaced and booked in one tap if the fare is the same', async () => {
    failFirstBooking(409, 'quote_expired');
    await openVehicleChoice(backend);
    await pressAndFlush(CONFIRM);

    expect(listBodies(backend, endpoints.bookRide)).toMatchObject([
      { quoteId: 'quote-1' },
      { quoteId: 'quote-2' },
    ]);
    expect(navigationRef.getCurrentRoute().name).toBe('LiveTrip');
  });

  it('asks again if the new fare differs', async () => {
    failFirstBooking(409, 'quote_expired');
    await openVehicleChoice(backend);
    setQuotedFare(backend, 2150);
    await pressAndFlush(CONFIRM);

    expect(screen.getByText(/from \$20.00 to \$21.50/)).toBeOnTheScreen();
    expect(listIdempotencyKeys()).toHaveLength(1);
  });
});

describe('the idempotency key', () => {
  it('is on disk before the booking is sent', async () => {
    let storedItems;
    backend.api.setResponse(endpoints.bookRide, async () => {
      storedItems = await readDeviceStorage();
      return buildRide();
    });
    await openVehicleChoice(backend);
    await pressAndFlush(CONFIRM);

    expect(JSON.stringify(storedItems)).toContain(listIdempotencyKeys()[0]);
  });

  it('is replaced after a decline, while the quote is kept', async () => {
    failFirstBooking(402, 'payment_declined');
    await openVehicleChoice(backend);
    await pressAndFlush(CONFIRM);
    expect(screen.getByText('Refused: payment_declined')).toBeOnTheScreen();
    await pressAndFlush(CONFIRM);

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
    expect(listBodies(backend, endpoints.createQuote)).toHaveLength(1);
  });

  it.each([
    [503, 'unavailable'],
    [429, 'rate_limited'],
  ])('is resent after a %i', async (status, code) => {
    failFirstBooking(status, code);
    await openVehicleChoice(backend);
    await pressAndFlush(CONFIRM);
    expect(screen.getByText('Checking on your booking')).toBeOnTheScreen();
    await advanceTime(4000);

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([firstKey, firstKey]);
  });

  it('is resent after a restart, and then forgotten', async () => {
    failFirstBooking(503, 'unavailable');
    await openVehicleChoice(backend);
    await pressAndFlush(CONFIRM);
    await restartApp(backend);
    await advanceTime(4000);
    await flushQueries();

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([firstKey, firstKey]);
    expect(JSON.stringify(await readDeviceStorage())).not.toContain(firstKey);
  });
});

describe('a scheduled pickup', () => {
  async function pickTime(now, wallClock, deviceOffsetMin = -300) {
    jest.setSystemTime(new Date(now));
    jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(-deviceOffsetMin);
    await openVehicleChoice(backend);
    await pressAndFlush('Schedule');
    fireEvent(screen.getByTestId('date-time-picker'), 'change', wallClock);
  }

  function getQuotedTime() {
    return listBodies(backend, endpoints.createQuote).at(-1).scheduledFor;
  }

  function getSubmitButton() {
    return screen.getByRole('button', { name: 'Set pickup time' });
  }

  afterEach(() => Date.prototype.getTimezoneOffset.mockRestore());

  it('spells out the day, the 12-hour time and the lead above Confirm', async () => {
    await pickTime('2027-03-10T14:00:00Z', '2027-03-10T17:00');
    await pressAndFlush('Set pickup time');

    expect(
      screen.getByText('Wednesday, March 10 at 5:00 PM')
    ).toBeOnTheScreen();
    expect(screen.getByText('Pickup in 8 hr')).toBeOnTheScreen();
    expect(screen.queryByText(/can’t be edited/)).toBeNull();
  });

  it('uses the pickup’s zone across a clock change, and also shows the phone’s', async () => {
    await pickTime('2027-03-10T14:00:00Z', '2027-03-14T05:00', 540);
    await pressAndFlush('Set pickup time');

    expect(getQuotedTime()).toBe('2027-03-14T09:00:00.000Z');
    expect(screen.getByText('Sunday, March 14 at 5:00 AM')).toBeOnTheScreen();
    expect(screen.getByText(/6:00 PM your time/)).toBeOnTheScreen();
  });

  it('refuses a time that the clocks skip', async () => {
    await pickTime('2027-03-10T14:00:00Z', '2027-03-14T02:30');

    expect(screen.getByText(/skip this time/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it.each([
    ['Before the clocks go back', '2027-11-07T05:30:00.000Z'],
    ['After the clocks go back', '2027-11-07T06:30:00.000Z'],
  ])('resolves a repeated time by the choice "%s"', async (name, expected) => {
    await pickTime('2027-11-05T14:00:00Z', '2027-11-07T01:30');
    expect(getSubmitButton()).toBeDisabled();
    fireEvent.press(screen.getByRole('radio', { name }));
    await pressAndFlush('Set pickup time');

    expect(getQuotedTime()).toBe(expected);
  });

  it('warns that a ride under 60 minutes away is not editable or free to cancel', async () => {
    await pickTime('2027-03-10T14:00:00Z', '2027-03-10T09:45');
    await pressAndFlush('Set pickup time');

    expect(
      screen.getByText(/can’t be edited and costs \$5.00 to cancel/)
    ).toBeOnTheScreen();
  });
});
