// Reads one socket's frames in order, within its rate and time limits.
import { clientFrameSchema } from '@evenfare/shared/contract/socket';
import type { WebSocket } from 'ws';
import { reportError } from '../middleware/errorHandler.ts';
import { parseInput } from '../middleware/parseInput.ts';
import type { ServiceContext } from '../services/context.ts';
import {
  createInvalidFieldError,
  createRateLimitError,
  createUnavailableError,
} from '../services/errors.ts';
import { Connection } from './connection.ts';
import type { Feeds } from './feeds.ts';
import { handleClientFrame } from './handleClientFrame.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const RATE_WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 300;

function parseJsonFrame(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw createInvalidFieldError('frame', 'The frame is not valid JSON.');
  }
}

export function serveConnection(
  context: ServiceContext,
  feeds: Feeds,
  socket: WebSocket
): void {
  const connection = new Connection(socket);
  let lastTask = Promise.resolve();
  let rateWindow = { startMs: performance.now(), frameCount: 0 };

  function enqueueTask(task: () => void | Promise<void>): void {
    lastTask = lastTask.then(task);
  }

  async function processFrame(data: Buffer): Promise<void> {
    if (!connection.isOpen) {
      return;
    }
    try {
      const frame = parseInput(clientFrameSchema, parseJsonFrame(data));
      if (frame.type !== 'ping' && !context.changeFeed.isDatabaseReachable) {
        throw createUnavailableError();
      }
      await handleClientFrame({ context, feeds, connection }, frame);
    } catch (error) {
      const errorBody = reportError(error, context.logger);
      // After a server-side failure the client must reconnect and resend the frame.
      if (errorBody.code === 'unavailable' || errorBody.code === 'internal') {
        connection.closeWithError(errorBody);
      } else {
        connection.sendError(errorBody);
      }
    }
  }

  function closeIfAnonymous(): void {
    if (connection.role === 'anonymous') {
      socket.terminate();
    }
  }

  // Queued, so that an authentication in progress is allowed to finish.
  const authenticationTimer = setTimeout(
    () => enqueueTask(closeIfAnonymous),
    AUTHENTICATION_TIMEOUT_MS
  );

  socket.on('message', (data: Buffer) => {
    if (performance.now() - rateWindow.startMs > RATE_WINDOW_MS) {
      rateWindow = { startMs: performance.now(), frameCount: 0 };
    }
    rateWindow.frameCount += 1;
    if (rateWindow.frameCount > MAX_FRAMES_PER_WINDOW) {
      connection.closeWithError(createRateLimitError(RATE_WINDOW_MS));
    } else {
      enqueueTask(() => processFrame(data));
    }
  });

  socket.on('close', () => {
    clearTimeout(authenticationTimer);
    // Queued, so that it also removes a subscription that is being added.
    enqueueTask(() => feeds.removeConnection(connection));
  });
}
