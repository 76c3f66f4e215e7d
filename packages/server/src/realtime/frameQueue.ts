// Loads frames from the database and sends them to a group of sockets, in order.
import type { ServerFrame } from '@evenfare/shared/contract/socket';
import type { Logger } from 'pino';
import { reportError } from '../middleware/errorHandler.ts';
import { broadcastFrame, type Connection } from './connection.ts';
import { retryWhileUnavailable } from './retryWhileUnavailable.ts';

export class FrameQueue {
  readonly connections = new Set<Connection>();

  private lastDelivery = Promise.resolve();
  private readonly logger: Logger;

  constructor(logger: Logger) {
    this.logger = logger;
  }

  /** Never rejects: a failed load closes the sockets, so that they reconnect and refetch. */
  sendFrames(loadFrames: () => Promise<ServerFrame[]>): Promise<void> {
    this.lastDelivery = this.lastDelivery.then(() =>
      this.deliverFrames(loadFrames)
    );
    return this.lastDelivery;
  }

  private async deliverFrames(
    loadFrames: () => Promise<ServerFrame[]>
  ): Promise<void> {
    if (this.connections.size === 0) {
      return;
    }
    try {
      const frames = await retryWhileUnavailable(loadFrames);
      frames.forEach(frame => broadcastFrame(this.connections, frame));
    } catch (error) {
      const errorBody = reportError(error, this.logger);
      this.connections.forEach(connection =>
        connection.closeWithError(errorBody)
      );
    }
  }
}
