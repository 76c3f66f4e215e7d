import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef.ts';
import { buildAssignedRide, getInstantAfter } from '../support/buildRide.ts';
import { buildUser } from '../support/buildUser.ts';
import {
  createFakeBackend,
  launchApp,
  navigateTo,
  pressButton,
  SESSION_TOKEN,
} from '../support/launchApp.tsx';

const FARE_CENTS = 1682;

function buildEvent(kind, amountCents = FARE_CENTS) {
  return {
    kind,
    amountCents,
    at: '2027-03-10T15:20:00Z',
    utcOffsetMin: -300,
    paymentMethod: { kind: 'card', brand: 'Visa', last4: '4242' },
    isFromHold: kind === 'charged',
  };
}

function buildPaidRide(overrides = {}) {
  return buildAssignedRide({
    status: 'completed',
    startedAt: '2027-03-11T03:00:00Z',
    endedAt: getInstantAfter(0),
    finalFareCents: FARE_CENTS,
    payment: { status: 'captured', amountCents: FARE_CENTS },
    paymentEvents: [buildEvent('held'), buildEvent('charged')],
    hasReceipt: true,
    cancellation: null,
    ...overrides,
  });
}

async function openScreen(routeName, ride = buildPaidRide(), user?) {
  const backend = createFakeBackend(user);
  backend.api.setResponse(endpoints.getRide, ride);
  backend.api.setResponse(endpoints.rateRide, {});
  backend.api.setResponse(endpoints.listRides, ({ query }) => ({
    items: query.scope === 'past' ? [ride] : [],
  }));
  await launchApp(backend);
  await navigateTo(routeName, { rideId: ride.id });
  return { ...backend, ride };
}

async function chooseStars(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function typeComment(text) {
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), text);
}

function waitForRoute(name) {
  return waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
}

describe('Download receipt', () => {
  test('saves the file under the local date and says where it is', async () => {
    const { ports, ride } = await openScreen('TripDetail');

    await pressButton('Download receipt');

    await screen.findByText('Find evenfare-receipt-2027-03-10.pdf in Files.');
    expect(ports.files.downloadFile).toHaveBeenCalledWith({
      url: `${ports.apiBaseUrl}/rides/${ride.id}/receipt.pdf`,
      sessionToken: SESSION_TOKEN,
      fileName: 'evenfare-receipt-2027-03-10.pdf',
    });
  });

  test('a 401 shows no success and returns to Sign-in', async () => {
    const { ports } = await openScreen('TripDetail');
    ports.files.downloadFile.mockResolvedValue({
      status: 'http_error',
      httpStatus: 401,
    });

    await pressButton('Download receipt');

    await waitForRoute('Welcome');
    expect(screen.queryByText('Receipt saved')).toBeNull();
  });

  test.each([
    [{ status: 'http_error', httpStatus: 503 }, /couldn’t download/],
    [{ status: 'permission_denied' }, /permission to save files/],
  ])(
    'the result %j shows its error and no success',
    async (result, message) => {
      const { ports } = await openScreen('TripDetail');
      ports.files.downloadFile.mockResolvedValue(result);

      await pressButton('Download receipt');

      await screen.findByText(message);
      expect(screen.queryByText('Receipt saved')).toBeNull();
    }
  );
});

describe('Trip end', () => {
  test('an unsent rating does not carry over to another trip', async () => {
    const { api } = await openScreen('TripEnd');
    const otherRide = buildPaidRide({
      id: '00000000-0000-4000-8000-0000000000f2',
    });
    await chooseStars('1 star');
    api.setResponse(endpoints.getRide, otherRide);

    await navigateTo('TripEnd', { rideId: otherRide.id });

    expect(
      await screen.findByRole('radio', { name: '1 star' })
    ).not.toBeChecked();
  });

  test('the payment status follows the socket', async () => {
    const payment = { status: 'pending', amountCents: FARE_CENTS };
    const { socket } = await openScreen('TripEnd', buildPaidRide({ payment }));
    await screen.findByText('Processing payment');

    const ride = buildPaidRide({ version: 2 });
    act(() => socket.emitFrame({ type: 'ride', ride }));

    expect(screen.getByText('Paid')).toBeVisible();
  });

  test('Done without stars sends no rating', async () => {
    const { api } = await openScreen('TripEnd');

    await pressButton('Done');

    await waitForRoute('Home');
    expect(api.listRequests(endpoints.rateRide)).toEqual([]);
  });

  test('a comment may have 500 code points but not 501', async () => {
    await openScreen('TripEnd');
    await chooseStars('5 stars');

    typeComment('🚗'.repeat(500));
    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();

    typeComment('🚗'.repeat(501));
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('a failed rating keeps the comment', async () => {
    const { api } = await openScreen('TripEnd');
    await chooseStars('4 stars');
    typeComment('Smooth ride');
    api.setReachable(false);

    await pressButton('Done');

    await screen.findByText(/We can’t reach Evenfare/);
    expect(screen.getByDisplayValue('Smooth ride')).toBeVisible();
  });

  test('leaving with an unsent rating asks first', async () => {
    await openScreen('TripEnd');
    await chooseStars('4 stars');

    await pressButton('Back');

    expect(
      await screen.findByText(/rating hasn’t been sent/)
    ).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('a hold that is still being released reads "Not charged"', async () => {
    const ride = buildPaidRide({
      status: 'cancelled',
      finalFareCents: 0,
      payment: { status: 'pending', amountCents: FARE_CENTS },
      paymentEvents: [buildEvent('held')],
    });

    await openScreen('History', ride);

    expect(await screen.findByText('Not charged')).toBeVisible();
  });

  test('a partial refund is deducted from the amount', async () => {
    const paymentEvents = [buildEvent('charged'), buildEvent('refunded', 682)];

    await openScreen('History', buildPaidRide({ paymentEvents }));

    expect(await screen.findByText('Partly refunded')).toBeVisible();
    expect(screen.getByText('$10.00')).toBeVisible();
  });

  test('a blocked rider is not offered another booking', async () => {
    const user = buildUser({ status: 'blocked' });

    await openScreen('History', buildPaidRide(), user);

    await screen.findByText('Union Station');
    expect(screen.queryByText('Book again')).toBeNull();
  });

  test('the next page is requested with the cursor and appended', async () => {
    const backend = createFakeBackend();
    const ride = buildPaidRide();
    const destination = { ...ride.destination, label: 'Maritime Museum' };
    backend.api.setResponse(endpoints.listRides, ({ query }) => {
      if (query.scope !== 'past') return { items: [] };
      return query.cursor === 'page-2'
        ? { items: [{ ...ride, id: 'earlier', destination }], nextCursor: null }
        : { items: [ride], nextCursor: 'page-2' };
    });
    await launchApp(backend);
    await navigateTo('History');

    fireEvent(await screen.findByText('Union Station'), 'endReached');

    expect(await screen.findByText('Maritime Museum')).toBeVisible();
    expect(screen.getByText('Union Station')).toBeVisible();
  });
});
