import { endpoints } from '@evenfare/shared/contract/endpoints';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { subscribeToRide } from '../../src/services/riderSocket.ts';
import {
  advanceTime,
  createFakeBackend,
  launchApp,
  navigateTo,
  SESSION_TOKEN,
} from '../support/launchApp.tsx';

const OFFLINE_TEXT = 'You’re offline';

let backend;

function emitNetworkState(state) {
  act(() => NetInfo.addEventListener.mock.lastCall[0](state));
}

function listSentFrames(type) {
  return backend.socket.sentFrames.filter(frame => frame.type === type);
}

beforeEach(async () => {
  jest.clearAllMocks();
  backend = createFakeBackend();
  await launchApp(backend);
});

describe('the offline banner', () => {
  it.each([false, null])(
    'stays hidden while the server answers and isConnected is %s',
    async isConnected => {
      emitNetworkState({ isConnected, isInternetReachable: isConnected });
      await advanceTime(100);

      expect(backend.api.listRequests(endpoints.checkLiveness)).toHaveLength(1);
      expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
    }
  );

  it('shows when the system is online but the server does not answer', async () => {
    backend.api.setReachable(false);
    emitNetworkState({ isConnected: true, isInternetReachable: true });

    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('shows when only a proxy answers', async () => {
    backend.api.setError(endpoints.checkLiveness, 502, '<h1>Bad Gateway</h1>');
    act(() => backend.socket.setReachable(false));

    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  it('hides by itself when the server answers again', async () => {
    backend.api.setReachable(false);
    emitNetworkState({ isConnected: true });
    await screen.findByText(OFFLINE_TEXT);

    backend.api.setReachable(true);
    await advanceTime(2000);

    expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
  });
});

describe('a failed read', () => {
  it.each([
    { status: 503, code: 'unavailable', expectedRequestCount: 3 },
    { status: 404, code: 'not_found', expectedRequestCount: 1 },
  ])(
    'is sent $expectedRequestCount times on a $status',
    async ({ status, code, expectedRequestCount }) => {
      backend.api.setError(endpoints.listTickets, status, {
        code,
        message: 'No list.',
      });

      await navigateTo('Support');
      await advanceTime(4000);

      expect(backend.api.listRequests(endpoints.listTickets)).toHaveLength(
        expectedRequestCount
      );
      expect(screen.getByText('No list.')).toBeOnTheScreen();
    }
  );

  it('is repeated when the server is reachable again', async () => {
    backend.api.setReachable(false);
    await navigateTo('Support');
    await advanceTime(3000);

    backend.api.setReachable(true);
    await advanceTime(2000);

    expect(screen.getByText('No messages')).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  it('authenticates with the session token', () => {
    expect(listSentFrames('auth')).toEqual([
      { type: 'auth', token: SESSION_TOKEN },
    ]);
  });

  it('shares one subscription until its last subscriber leaves', () => {
    const unsubscribeFirst = subscribeToRide('ride-1');
    const unsubscribeSecond = subscribeToRide('ride-1');
    unsubscribeFirst();
    expect(listSentFrames('subscribe')).toHaveLength(1);
    expect(listSentFrames('unsubscribe')).toHaveLength(0);

    unsubscribeSecond();
    expect(listSentFrames('unsubscribe')).toHaveLength(1);
  });

  it('restores subscriptions within 15 s after the connection goes silent', async () => {
    const unsubscribe = subscribeToRide('ride-1');

    backend.socket.stallConnections();
    await advanceTime(15_000);
    unsubscribe();

    expect(listSentFrames('subscribe')).toHaveLength(2);
  });

  it('reconnects at once when the app returns to the foreground', async () => {
    await act(async () => {
      for (const [eventName, listener] of AppState.addEventListener.mock
        .calls) {
        if (eventName === 'change') listener('active');
      }
    });

    expect(listSentFrames('auth')).toHaveLength(2);
  });

  it('returns to Sign-in and stays closed when the session has ended', async () => {
    act(() =>
      backend.socket.emitFrame({
        type: 'error',
        code: 'unauthenticated',
        message: 'Ended.',
      })
    );
    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(backend.socket.createSocket).toHaveBeenCalledTimes(1);
  });
});
