// Delivers ride state and positions to this server's subscribers. State is
// loaded in batches, so a mass reconnect costs few queries.
import type { Ride } from '@evenfare/shared/contract/ride';
import type { LocationReport } from '@evenfare/shared/contract/tracking';
import { reportError } from '../middleware/errorHandler.ts';
import { presentRidesByIds } from '../presenters/rides.ts';
import type { ServiceContext } from '../services/context.ts';
import { createBatcher, type Batcher } from '../services/createBatcher.ts';
import { createNotFoundError } from '../services/errors.ts';
import type { Connection } from './connection.ts';
import { retryWhileUnavailable } from './retryWhileUnavailable.ts';
import { RideChannel } from './rideChannel.ts';

const MAX_BATCH_SIZE = 200;

export class RideFeed {
  private readonly channelsByRideId = new Map<string, RideChannel>();
  private readonly context: ServiceContext;
  private readonly loadRides: Batcher<string, Map<string, Ride>>;

  constructor(context: ServiceContext) {
    this.context = context;
    this.loadRides = createBatcher(async rideIds => {
      const rides = await retryWhileUnavailable(() =>
        presentRidesByIds(context, rideIds)
      );
      return new Map(rides.map(ride => [ride.id, ride]));
    }, MAX_BATCH_SIZE);
  }

  subscribe(connection: Connection, rideId: string): Promise<void> {
    const channel = this.channelsByRideId.get(rideId) ?? new RideChannel();
    this.channelsByRideId.set(rideId, channel);
    channel.connections.add(connection);
    connection.rideIds.add(rideId);
    return this.sendCurrentState(rideId, channel, [connection]);
  }

  unsubscribe(connection: Connection, rideId: string): void {
    const channel = this.channelsByRideId.get(rideId);
    connection.rideIds.delete(rideId);
    channel?.removeConnection(connection);
    if (channel?.connections.size === 0) {
      this.channelsByRideId.delete(rideId);
    }
  }

  sendLocation(report: LocationReport): void {
    this.channelsByRideId.get(report.rideId)?.sendLocation(report);
  }

  async refreshRide(rideId: string): Promise<void> {
    const channel = this.channelsByRideId.get(rideId);
    if (channel) {
      await this.sendCurrentState(rideId, channel, [...channel.connections]);
    }
  }

  /** Sends nothing until `sessionCheck` has closed the sessions that ended unannounced. */
  async refreshAllRidesAfter(sessionCheck: Promise<void>): Promise<void> {
    const channels = new Map(this.channelsByRideId);
    channels.forEach(channel => channel.beginLoad());
    try {
      await sessionCheck;
      await Promise.all(
        [...channels.keys()].map(rideId => this.refreshRide(rideId))
      );
    } finally {
      channels.forEach(channel => channel.endLoad());
    }
  }

  private async sendCurrentState(
    rideId: string,
    channel: RideChannel,
    recipients: Connection[]
  ): Promise<void> {
    channel.beginLoad();
    try {
      const ride = (await this.loadRides([rideId])).get(rideId);
      const stillSubscribed = recipients.filter(({ rideIds }) =>
        rideIds.has(rideId)
      );
      for (const connection of stillSubscribed) {
        if (!ride || !channel.sendState(connection, ride)) {
          this.rejectSubscriber(connection, rideId);
        }
      }
    } catch (error) {
      // A reconnect delivers the current state; an open socket would stay stale.
      const errorBody = reportError(error, this.context.logger);
      recipients.forEach(connection => connection.closeWithError(errorBody));
    } finally {
      channel.endLoad();
    }
  }

  private rejectSubscriber(connection: Connection, rideId: string): void {
    this.unsubscribe(connection, rideId);
    if (connection.role === 'follower') {
      connection.sendFrame({ type: 'ended' });
    } else {
      connection.sendError(createNotFoundError('ride'));
    }
  }
}
