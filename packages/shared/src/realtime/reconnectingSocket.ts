// A /ws client that detects a silent connection and reconnects with jittered
// backoff. It imports only types, so the follower page stays small.
import type { ClientFrame, ServerFrame } from '../contract/socket.ts';

// Every runtime has timers, but the ES2022 library types do not declare them.
declare function setTimeout(callback: () => void, delayMs: number): number;
declare function clearTimeout(timer: number | undefined): void;

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_BEFORE_PING_MS = 5_000;
const PONG_TIMEOUT_MS = 5_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 10_000;

export interface TransportListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called when the connection fails or the server closes it. */
  onClose: () => void;
}

export interface Transport {
  send: (text: string) => void;
  /** Must detach the listeners, so that none is called afterwards. */
  close: () => void;
}

interface ReconnectingSocketOptions<Frame> {
  connect: (listeners: TransportListeners) => Transport;
  /** Called for every new connection. Authenticate and subscribe here. */
  onOpen: () => void;
  onFrame: (frame: Frame) => void;
  /** Called when a connection or an attempt fails. */
  onDisconnect: () => void;
}

export interface ReconnectingSocket {
  /** Drops `frame` unless a connection is open. */
  send: (frame: ClientFrame) => void;
  /** Replaces the connection at once, skipping any backoff. */
  reconnect: () => void;
  close: () => void;
}

function computeBackoffMs(failureCount: number): number {
  const limitMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS
  );
  return limitMs * (0.5 + Math.random() / 2);
}

export function openReconnectingSocket<Frame extends ServerFrame>(
  options: ReconnectingSocketOptions<Frame>
): ReconnectingSocket {
  let transport: Transport | undefined;
  let isOpen = false;
  let failureCount = 0;
  // Each state has exactly one deadline, so one timer is enough.
  let timer: number | undefined;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(frame: ClientFrame) {
    if (isOpen) transport?.send(JSON.stringify(frame));
  }

  function close() {
    clearTimeout(timer);
    transport?.close();
    transport = undefined;
    isOpen = false;
  }

  function sendPing() {
    restartTimer(handleFailure, PONG_TIMEOUT_MS);
    send({ type: 'ping' });
  }

  function handleOpen() {
    isOpen = true;
    restartTimer(sendPing, IDLE_BEFORE_PING_MS);
    options.onOpen();
  }

  function handleMessage(text: string) {
    const frame = JSON.parse(text) as Frame;
    // A server that accepts connections only to reject them keeps its backoff.
    if (frame.type !== 'error') failureCount = 0;
    restartTimer(sendPing, IDLE_BEFORE_PING_MS);
    options.onFrame(frame);
  }

  function handleFailure() {
    close();
    restartTimer(reconnect, computeBackoffMs(failureCount));
    failureCount += 1;
    options.onDisconnect();
  }

  function reconnect() {
    close();
    restartTimer(handleFailure, CONNECT_TIMEOUT_MS);
    transport = options.connect({
      onOpen: handleOpen,
      onMessage: handleMessage,
      onClose: handleFailure,
    });
  }

  reconnect();
  return { send, reconnect, close };
}
