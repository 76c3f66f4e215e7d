// The signed-in rider's socket: authentication, ride subscriptions and listeners.
import type { RiderFrame } from '@evenfare/shared/contract/socket';
import {
  openReconnectingSocket,
  type ReconnectingSocket,
} from '@evenfare/shared/realtime/reconnectingSocket';
import { combineCleanups } from '../helpers/combineCleanups.ts';
import type { AppPorts } from '../ports/appPorts.ts';
import {
  addReconnectListener,
  reportConnectionFailure,
} from '../stores/connectivityStore.ts';
import { expireSession } from '../stores/sessionStore.ts';
import { addForegroundListener, isAppInBackground } from './appState.ts';

type FrameOfType<Type> = Extract<RiderFrame, { type: Type }>;

const FALLBACK_POLL_INTERVAL_MS = 10_000;

const frameListeners = new Set<(frame: RiderFrame) => void>();
const subscriberCountsByRideId = new Map<string, number>();

/** Set only between the `ready` frame and the end of that connection. */
let authenticatedSocket: ReconnectingSocket | null = null;

/** A `ready` frame marks every new connection. Returns the remove function. */
export function addFrameListener<Type extends RiderFrame['type']>(
  type: Type,
  listener: (frame: FrameOfType<Type>) => void
): () => void {
  function handleFrame(frame: RiderFrame) {
    if (frame.type === type) listener(frame as FrameOfType<Type>);
  }
  frameListeners.add(handleFrame);
  return () => frameListeners.delete(handleFrame);
}

/**
 * Calls `listener` whenever frames may have been missed: on each new connection,
 * and at intervals without one, because some networks block WebSockets.
 */
export function addResyncListener(listener: () => void): () => void {
  const pollTimer = setInterval(() => {
    if (!authenticatedSocket && !isAppInBackground()) listener();
  }, FALLBACK_POLL_INTERVAL_MS);
  return combineCleanups(
    () => clearInterval(pollTimer),
    addFrameListener('ready', listener)
  );
}

/** The subscription is restored after a reconnect. Returns the unsubscribe function. */
export function subscribeToRide(rideId: string): () => void {
  const subscriberCount = subscriberCountsByRideId.get(rideId) ?? 0;
  subscriberCountsByRideId.set(rideId, subscriberCount + 1);
  if (subscriberCount === 0) {
    authenticatedSocket?.send({ type: 'subscribe', rideId });
  }
  return () => unsubscribeFromRide(rideId);
}

function unsubscribeFromRide(rideId: string) {
  const subscriberCount = subscriberCountsByRideId.get(rideId) ?? 0;
  if (subscriberCount > 1) {
    subscriberCountsByRideId.set(rideId, subscriberCount - 1);
    return;
  }
  subscriberCountsByRideId.delete(rideId);
  authenticatedSocket?.send({ type: 'unsubscribe', rideId });
}

export function startRiderSocket(ports: AppPorts, token: string): () => void {
  const url = `${ports.apiBaseUrl.replace(/^http/, 'ws')}/ws`;

  const socket = openReconnectingSocket<RiderFrame>({
    connect: listeners => {
      authenticatedSocket = null;
      return ports.createSocket(url, listeners);
    },
    onOpen: () => socket.send({ type: 'auth', token }),
    onFrame: handleFrame,
    onDisconnect: reportConnectionFailure,
  });

  function handleFrame(frame: RiderFrame) {
    if (frame.type === 'ready') {
      authenticatedSocket = socket;
      for (const rideId of subscriberCountsByRideId.keys()) {
        socket.send({ type: 'subscribe', rideId });
      }
    }
    if (frame.type === 'error' && frame.code === 'unauthenticated') {
      expireSession();
    }
    frameListeners.forEach(listener => listener(frame));
  }

  return combineCleanups(
    socket.close,
    addForegroundListener(socket.reconnect),
    addReconnectListener(socket.reconnect)
  );
}
