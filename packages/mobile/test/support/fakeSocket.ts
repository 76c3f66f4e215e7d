// An in-memory socket server that emits the frames of the real one.
import type { ClientFrame, RiderFrame } from '@evenfare/shared/contract/socket';
import type { TransportListeners } from '@evenfare/shared/realtime/reconnectingSocket';
import type { SocketFactory } from '../../src/ports/socket.ts';

export function createFakeSocket() {
  const openConnections = new Set<TransportListeners>();
  const stalledConnections = new WeakSet<TransportListeners>();
  const sentFrames: ClientFrame[] = [];
  let isReachable = true;

  function deliverFrame(connection: TransportListeners, frame: RiderFrame) {
    if (
      openConnections.has(connection) &&
      !stalledConnections.has(connection)
    ) {
      connection.onMessage(JSON.stringify(frame));
    }
  }

  function receiveFrame(connection: TransportListeners, frame: ClientFrame) {
    sentFrames.push(frame);
    // Promises keep replies asynchronous, and still run under fake timers.
    void Promise.resolve().then(() => {
      if (frame.type === 'auth') deliverFrame(connection, { type: 'ready' });
      if (frame.type === 'ping') deliverFrame(connection, { type: 'pong' });
    });
  }

  const createSocket: SocketFactory = (_url, connection) => {
    let isClosedByClient = false;
    void Promise.resolve().then(() => {
      if (isClosedByClient) return;
      if (isReachable) {
        openConnections.add(connection);
        connection.onOpen();
      } else {
        connection.onClose();
      }
    });
    return {
      send(text) {
        if (openConnections.has(connection)) {
          receiveFrame(connection, JSON.parse(text));
        }
      },
      close() {
        isClosedByClient = true;
        openConnections.delete(connection);
      },
    };
  };

  function dropConnections() {
    const connections = [...openConnections];
    openConnections.clear();
    connections.forEach(connection => connection.onClose());
  }

  return {
    createSocket: jest.fn(createSocket),
    /** Every frame that the app has sent, oldest first. */
    sentFrames,
    emitFrame(frame: RiderFrame) {
      [...openConnections].forEach(connection =>
        deliverFrame(connection, frame)
      );
    },
    dropConnections,
    /** Open connections stop delivering frames without closing. */
    stallConnections() {
      openConnections.forEach(connection => stalledConnections.add(connection));
    },
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) dropConnections();
    },
  };
}
