// Accepts WebSockets at /ws and drops those that stop responding.
import { once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import proxyAddress from 'proxy-addr';
import { WebSocketServer, type WebSocket } from 'ws';
import { openSocketGauge } from '../metrics.ts';
import type { ServiceContext } from '../services/context.ts';
import { createRateLimitError } from '../services/errors.ts';
import { Connection } from './connection.ts';
import { createFeeds } from './feeds.ts';
import { serveConnection } from './serveConnection.ts';

const MAX_FRAME_BYTES = 4096;
const PING_INTERVAL_MS = 30_000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;
const SERVICE_RESTART_CLOSE_CODE = 1012;

// One timer for each socket spreads the pings; a shared one would send them in a burst.
function startKeepAlive(socket: WebSocket): void {
  let hasResponded = true;
  const timer = setInterval(() => {
    if (hasResponded) {
      hasResponded = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (hasResponded = true));
  socket.on('close', () => clearInterval(timer));
}

/** Returns a function that closes every socket and stops accepting new ones. */
export function attachSocketServer(
  context: ServiceContext,
  httpServer: Server
): () => Promise<void> {
  const { settings, changeFeed, logger } = context;
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
  });
  const feeds = createFeeds(context);
  const socketCountByAddress = new Map<string, number>();

  function adjustSocketCount(address: string, delta: number): number {
    const count = (socketCountByAddress.get(address) ?? 0) + delta;
    if (count === 0) {
      socketCountByAddress.delete(address);
    } else {
      socketCountByAddress.set(address, count);
    }
    openSocketGauge.inc(delta);
    return count;
  }

  function handleConnection(socket: WebSocket, request: IncomingMessage): void {
    const address = proxyAddress(
      request,
      (_address, hopIndex) => hopIndex < settings.trustedProxyCount
    );
    // ws closes the socket itself, but throws if nothing listens for the error.
    socket.on('error', error =>
      logger.debug({ err: error }, 'WebSocket error')
    );
    socket.on('close', () => adjustSocketCount(address, -1));
    if (adjustSocketCount(address, 1) > settings.limits.socketsPerAddress) {
      new Connection(socket).closeWithError(
        createRateLimitError(PING_INTERVAL_MS)
      );
      return;
    }
    startKeepAlive(socket);
    serveConnection(context, feeds, socket);
  }

  function closeAllSockets(): void {
    for (const socket of socketServer.clients) {
      socket.close(SERVICE_RESTART_CLOSE_CODE);
      setTimeout(() => socket.terminate(), CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
    }
  }

  httpServer.on('upgrade', (request, socket, head) =>
    socketServer.handleUpgrade(request, socket, head, handleConnection)
  );
  changeFeed.on('change', feeds.handleChange);
  changeFeed.on('locations', feeds.handleLocations);
  changeFeed.on('resync', () => {
    feeds.resyncFeeds().catch(closeAllSockets);
  });

  return async () => {
    socketServer.close();
    closeAllSockets();
    await once(socketServer, 'close');
  };
}
