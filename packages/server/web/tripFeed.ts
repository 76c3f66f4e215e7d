// Follows a share token over the socket and folds its frames into one trip.
import type { SharedTrip } from '@evenfare/shared/contract/sharing';
import type { ServerFrame } from '@evenfare/shared/contract/socket';
import { openReconnectingSocket } from '@evenfare/shared/realtime/reconnectingSocket';
import { splitRouteIntoLegs } from '@evenfare/shared/tracking/routeProgress';
import { selectLatestLocation } from '@evenfare/shared/tracking/selectLatestLocation';
import type { FollowerState } from '../src/presenters/followerPage/followerState.ts';
import type { FollowedTrip } from '../src/presenters/followerPage/renderTripPanel.ts';

const SOCKET_URL = `${window.location.origin.replace(/^http/, 'ws')}/ws`;

interface FeedOptions {
  /** Aborting it closes the feed. */
  signal: AbortSignal;
  onChange: () => void;
  onEnd: () => void;
}

export function openTripFeed(
  state: FollowerState,
  { signal, onChange, onEnd }: FeedOptions
) {
  let { trip } = state;
  let { location } = trip;
  let legs = splitRouteIntoLegs(trip.routePolyline, trip.stops);
  let isOffline = false;

  function applyTrip(nextTrip: SharedTrip) {
    location =
      nextTrip.driverDropCount === trip.driverDropCount
        ? selectLatestLocation(location, nextTrip.location)
        : nextTrip.location;
    trip = nextTrip;
    legs = splitRouteIntoLegs(trip.routePolyline, trip.stops);
    isOffline = false;
  }

  function handleFrame(frame: ServerFrame) {
    if (frame.type === 'trip') {
      applyTrip(frame.trip);
      onChange();
    } else if (frame.type === 'location') {
      location = selectLatestLocation(location, frame);
      onChange();
    } else if (frame.type === 'ended') {
      onEnd();
    } else if (frame.type === 'error' && frame.code === 'not_found') {
      // The link was revoked while this page was disconnected.
      onEnd();
    }
  }

  function markOffline() {
    isOffline = true;
    onChange();
  }

  const socket = openReconnectingSocket({
    connect: ({ onOpen, onMessage, onClose }) => {
      const webSocket = new WebSocket(SOCKET_URL);
      const connection = new AbortController();
      const options = { signal: connection.signal };
      webSocket.addEventListener('open', onOpen, options);
      webSocket.addEventListener('close', onClose, options);
      webSocket.addEventListener(
        'message',
        event => onMessage(String(event.data)),
        options
      );
      return {
        send: text => webSocket.send(text),
        close: () => {
          connection.abort();
          webSocket.close();
        },
      };
    },
    onOpen: () => socket.send({ type: 'follow', token: state.token }),
    onFrame: handleFrame,
    onDisconnect: markOffline,
  });

  // Phones suspend the sockets of a background tab without closing them.
  function reconnectIfVisible() {
    if (!document.hidden) {
      socket.reconnect();
    }
  }

  window.addEventListener('offline', markOffline, { signal });
  window.addEventListener('online', socket.reconnect, { signal });
  document.addEventListener('visibilitychange', reconnectIfVisible, { signal });
  signal.addEventListener('abort', socket.close);

  return {
    isOffline: () => isOffline,
    getTrip: (): FollowedTrip => ({
      ...trip,
      legs,
      // A first position can arrive just before the frame that names its driver.
      location: trip.driverFirstName === null ? null : location,
    }),
  };
}
