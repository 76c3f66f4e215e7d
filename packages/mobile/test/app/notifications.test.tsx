import { endpoints } from '@evenfare/shared/contract/endpoints';
import { act, screen } from '@testing-library/react-native';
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
  jest.useFakeTimers();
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

  it('is skipped when a later notice supersedes it', async () => {
    const anHourAgo = new Date(Date.now() - 3_600_000).toISOString();
    backend.api.setResponse(endpoints.listNotices, {
      items: [
        buildNotice({
          id: 'notice-2',
          kind: 'cancelled',
          title: 'Ride cancelled',
        }),
        buildNotice({
          kind: 'driver_arrived',
          title: 'Your car is here',
          at: anHourAgo,
        }),
      ],
    });

    await launchApp(backend);

    expect(await screen.findByText('Ride cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Your car is here')).toBeNull();
  });
});

describe('a live notice', () => {
  beforeEach(() => launchApp(backend));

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
