// Delivers notices, messages and account changes to a rider's own sockets.
import type { ServerFrame } from '@evenfare/shared/contract/socket';
import { LRUCache } from 'lru-cache';
import type { RiderSession } from '../services/auth/sessions.ts';
import type { ServiceContext } from '../services/context.ts';
import {
  createRateLimitError,
  createSessionEndedError,
} from '../services/errors.ts';
import type { Connection } from './connection.ts';
import { FrameQueue } from './frameQueue.ts';

export class RiderFeed {
  private readonly queuesByUserId = new Map<string, FrameQueue>();
  /** Covers a sign-out that is announced while a socket is authenticating. */
  private readonly endedSessionIds = new LRUCache<string, true>({ max: 1000 });
  private readonly context: ServiceContext;

  constructor(context: ServiceContext) {
    this.context = context;
  }

  subscribe(connection: Connection, { userId, sessionId }: RiderSession): void {
    if (this.endedSessionIds.has(sessionId)) {
      throw createSessionEndedError();
    }
    const queue =
      this.queuesByUserId.get(userId) ?? new FrameQueue(this.context.logger);
    if (
      queue.connections.size >= this.context.settings.limits.socketsPerRider
    ) {
      throw createRateLimitError(60_000);
    }
    queue.connections.add(connection);
    this.queuesByUserId.set(userId, queue);
  }

  unsubscribe(connection: Connection, userId: string): void {
    const queue = this.queuesByUserId.get(userId);
    queue?.connections.delete(connection);
    if (queue?.connections.size === 0) {
      this.queuesByUserId.delete(userId);
    }
  }

  sendFrames(userId: string, loadFrames: () => Promise<ServerFrame[]>): void {
    void this.queuesByUserId.get(userId)?.sendFrames(loadFrames);
  }

  closeSession(userId: string, sessionId: string): void {
    this.endedSessionIds.set(sessionId, true);
    const connections = this.queuesByUserId.get(userId)?.connections ?? [];
    for (const connection of connections) {
      if (connection.session?.sessionId === sessionId) {
        connection.closeWithError(createSessionEndedError());
      }
    }
  }

  /** After missed notifications: closes ended sessions and tells the rest to refetch. */
  async resyncRiders(): Promise<void> {
    const connections = [...this.queuesByUserId.values()].flatMap(queue => [
      ...queue.connections,
    ]);
    const sessions = await this.context.db.Session.findAll({
      attributes: ['id'],
      where: { userId: [...this.queuesByUserId.keys()] },
      raw: true,
    });
    const activeSessionIds = new Set(sessions.map(session => session.id));
    for (const connection of connections) {
      if (
        connection.session &&
        activeSessionIds.has(connection.session.sessionId)
      ) {
        connection.sendFrame({ type: 'ready' });
      } else {
        connection.closeWithError(createSessionEndedError());
      }
    }
  }
}
