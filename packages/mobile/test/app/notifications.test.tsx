import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, screen } from '@testing-library/react-native';
import { buildAssignedRide } from '../support/buildRide.ts';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
} from '../support/launchApp.tsx';

let backend;

function buildNotice(overrides = {}) {
  return {
    id: 'notice-1',
    kind: 'refunded',
    rideId: 'ride-1',
    title: 'Refund sent',
    message: 'We refunded $5.00.',
    at: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

function buildArrivalNotice(ride) {
  return buildNotice({
    kind: 'driver_arrived',
    title: 'Your car is here',
    rideId: ride.id,
  });
}

const DELIVERIES = {
  socket: notice => backend.socket.emitFrame({ type: 'notice', notice }),
  push: ({ id, title, message, rideId }) =>
    backend.emitPushMessage({
      id,
      title,
      text: message,
      rideId,
      ticketId: null,
    }),
};

async function deliverNotice(channel, notice = buildNotice()) {
  await act(async () => DELIVERIES[channel](notice));
}

beforeEach(() => {
  backend = createFakeBackend();
  backend.api.setResponse(endpoints.markNoticeRead);
  backend.api.setResponse(endpoints.registerDevice);
});

describe('a stored notice', () => {
  it('shows at launch and is marked read', async () => {
    backend.api.setResponse(endpoints.listNotices, { items: [buildNotice()] });

    await launchApp(backend);

    expect(await screen.findByText('Refund sent')).toBeOnTheScreen();
    expect(
      backend.api.listRequests(endpoints.markNoticeRead)[0].params
    ).toEqual({ id: 'notice-1' });
  });

  it('shows on a network that blocks the socket', async () => {
    backend.socket.setReachable(false);
    await launchApp(backend);
    await advanceTime(1000);
    backend.api.setResponse(endpoints.listNotices, { items: [buildNotice()] });

    await advanceTime(10_000);

    expect(screen.getByText('Refund sent')).toBeOnTheScreen();
  });

  it('does not show again, even if marking it read failed', async () => {
    backend.api.setResponse(endpoints.listNotices, { items: [buildNotice()] });
    backend.api.setError(endpoints.markNoticeRead, 503, {
      code: 'unavailable',
      message: 'Later.',
    });
    await launchApp(backend);
    await screen.findByText('Refund sent');

    await restartApp(backend);
    await advanceTime(100);

    expect(screen.queryByText('Refund sent')).toBeNull();
  });
});

describe('a stored progress notice', () => {
  // Home would open the live trip, which shows progress in place of a banner.
  beforeEach(async () => {
    await launchApp(backend);
    await navigateTo('Profile');
  });

  async function reconnectSocket() {
    await act(async () => backend.socket.dropConnections());
    await advanceTime(2000);
  }

  it.each([
    ['arrived', 1],
    ['in_trip', 0],
    ['completed', 0],
  ])(
    'about an arrival, for a ride that is now %s, shows %i times',
    async (status, expectedCount) => {
      const ride = buildAssignedRide({ status });
      backend.api.setResponse(endpoints.getRide, ride);
      backend.api.setResponse(endpoints.listNotices, {
        items: [buildArrivalNotice(ride)],
      });

      await reconnectSocket();

      expect(screen.queryAllByText('Your car is here')).toHaveLength(
        expectedCount
      );
    }
  );

  it('about a previous driver is skipped', async () => {
    const ride = buildAssignedRide();
    const items = ['New driver', 'Old driver'].map(title =>
      buildNotice({
        id: title,
        title,
        kind: 'driver_assigned',
        rideId: ride.id,
      })
    );
    backend.api.setResponse(endpoints.getRide, ride);
    backend.api.setResponse(endpoints.listNotices, { items });

    await reconnectSocket();

    expect(await screen.findByText('New driver')).toBeOnTheScreen();
    expect(screen.queryByText('Old driver')).toBeNull();
  });
});

describe('a live notice', () => {
  beforeEach(() => launchApp(backend));

  it('about an arrival is removed when the trip starts', async () => {
    const ride = buildAssignedRide({ status: 'in_trip' });
    await deliverNotice('socket', buildArrivalNotice(ride));
    expect(screen.getByText('Your car is here')).toBeOnTheScreen();

    await act(async () => backend.socket.emitFrame({ type: 'ride', ride }));

    expect(screen.queryByText('Your car is here')).toBeNull();
  });

  it('about an arrival raises no banner over that ride’s live trip', async () => {
    const ride = buildAssignedRide({ status: 'arrived' });
    backend.api.setResponse(endpoints.getRide, ride);
    await navigateTo('LiveTrip', { rideId: ride.id });

    await deliverNotice('socket', buildArrivalNotice(ride));

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
    expect(backend.api.listRequests(endpoints.markNoticeRead)).toHaveLength(1);
  });

  it('is removed after 10 s', async () => {
    await deliverNotice('socket');

    await advanceTime(9900);
    expect(screen.getByText('Refund sent')).toBeOnTheScreen();
    await advanceTime(200);
    expect(screen.queryByText('Refund sent')).toBeNull();
  });

  it.each([
    ['socket', 'push'],
    ['push', 'socket'],
  ])(
    'shows once when it arrives by %s and then by %s',
    async (firstChannel, secondChannel) => {
      await deliverNotice(firstChannel);
      await pressButton('Dismiss');

      await deliverNotice(secondChannel);

      expect(screen.queryByText('Refund sent')).toBeNull();
    }
  );
});

describe('push registration', () => {
  it('stores the device token on the server', async () => {
    const device = { token: 'push-token', platform: 'ios' };
    backend.ports.push.register.mockResolvedValue(device);

    await launchApp(backend);

    expect(backend.api.listRequests(endpoints.registerDevice)[0].body).toEqual(
      device
    );
  });

  it('offers the system settings when notifications are denied', async () => {
    backend.ports.push.register.mockResolvedValue(null);
    await launchApp(backend);

    await navigateTo('Profile');
    await pressButton(/Allow notifications/);

    expect(backend.ports.links.openSettings).toHaveBeenCalled();
    expect(backend.api.listRequests(endpoints.registerDevice)).toEqual([]);
  });
});
