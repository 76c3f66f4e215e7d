import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openReconnectingSocket } from '../reconnectingSocket.ts';

let connections;
let socket;

/** Fails the latest connection and returns the delay until the next attempt. */
function measureBackoffMs() {
  const failedAtMs = Date.now();
  connections.at(-1).onClose();
  vi.advanceTimersToNextTimer();
  return Date.now() - failedAtMs;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  connections = [];
  socket = openReconnectingSocket({
    connect(listeners) {
      connections.push({ ...listeners, send: vi.fn(), close: vi.fn() });
      return connections.at(-1);
    },
    onOpen: vi.fn(),
    onFrame: vi.fn(),
    onDisconnect: vi.fn(),
  });
});

afterEach(() => {
  socket.close();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('doubles the backoff up to 10 s', () => {
  expect(Array.from({ length: 6 }, measureBackoffMs)).toEqual([
    1000, 2000, 4000, 8000, 10_000, 10_000,
  ]);
});

it('shortens the backoff at random by up to half', () => {
  Math.random.mockReturnValue(0);

  expect(measureBackoffMs()).toBe(500);
});

it.each([
  ['ready', 1000],
  ['error', 2000],
])(
  'after a failure and then a %s frame, backs off for %i ms',
  (type, expectedMs) => {
    measureBackoffMs();
    connections.at(-1).onOpen();
    connections.at(-1).onMessage(JSON.stringify({ type }));

    expect(measureBackoffMs()).toBe(expectedMs);
  }
);

it('keeps an idle connection that answers its pings', () => {
  const [connection] = connections;
  connection.send.mockImplementation(() =>
    connection.onMessage('{"type":"pong"}')
  );
  connection.onOpen();

  vi.advanceTimersByTime(60_000);

  expect(connection.send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(connections).toHaveLength(1);
});

it('replaces a connection that does not answer a ping', () => {
  connections[0].onOpen();

  vi.advanceTimersByTime(11_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('replaces a connection that never opens', () => {
  vi.advanceTimersByTime(11_000);

  expect(connections).toHaveLength(2);
});

it('does not reconnect after close', () => {
  connections[0].onClose();
  socket.close();

  vi.advanceTimersByTime(60_000);

  expect(connections).toHaveLength(1);
});
