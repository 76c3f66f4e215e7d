// Routes database notifications to the ride, rider and operations feeds.
import type { Change } from '../db/publishChange.ts';
import { presentOpsRidesByIds } from '../presenters/opsRides.ts';
import type { ServiceContext } from '../services/context.ts';
import { createBatcher } from '../services/createBatcher.ts';
import { parseLocationsPayload } from '../services/tracking/storeLocations.ts';
import type { Connection } from './connection.ts';
import { FrameQueue } from './frameQueue.ts';
import { loadChangeFrames } from './loadChangeFrames.ts';
import { retryWhileUnavailable } from './retryWhileUnavailable.ts';
import { RideFeed } from './rideFeed.ts';
import { RiderFeed } from './riderFeed.ts';
import { shareLoad } from './shareLoad.ts';

const MAX_OPS_BATCH_SIZE = 200;

export function createFeeds(context: ServiceContext) {
  const rides = new RideFeed(context);
  const riders = new RiderFeed(context);
  const ops = new FrameQueue(context.logger);

  async function loadOpsRideFrames(rideIds: string[]) {
    const opsRides = await presentOpsRidesByIds(context, rideIds);
    return opsRides.map(ride => ({ type: 'ride' as const, ride }));
  }

  const sendOpsRides = createBatcher(
    (rideIds: string[]) => ops.sendFrames(() => loadOpsRideFrames(rideIds)),
    MAX_OPS_BATCH_SIZE
  );

  function handleChange(change: Change): void {
    switch (change.kind) {
      case 'ride':
        void rides.refreshRide(change.rideId);
        void sendOpsRides([change.rideId]);
        break;
      case 'account':
      case 'notice':
        riders.sendFrames(change.userId, () =>
          loadChangeFrames(context, change)
        );
        break;
      case 'message': {
        const loadFrames = shareLoad(() => loadChangeFrames(context, change));
        riders.sendFrames(change.userId, loadFrames);
        void ops.sendFrames(loadFrames);
        break;
      }
      case 'ticket':
        void ops.sendFrames(() => loadChangeFrames(context, change));
        break;
      case 'session_ended':
        riders.closeSession(change.userId, change.sessionId);
        break;
      case 'catalog':
        break;
    }
  }

  function handleLocations(payload: string): void {
    parseLocationsPayload(payload).forEach(report =>
      rides.sendLocation(report)
    );
  }

  async function resyncFeeds(): Promise<void> {
    const sessionCheck = retryWhileUnavailable(() => riders.resyncRiders());
    await rides.refreshAllRidesAfter(sessionCheck);
    await ops.sendFrames(() => Promise.resolve([{ type: 'ready' }]));
  }

  function removeConnection(connection: Connection): void {
    connection.rideIds.forEach(rideId => rides.unsubscribe(connection, rideId));
    if (connection.session) {
      riders.unsubscribe(connection, connection.session.userId);
    }
    ops.connections.delete(connection);
  }

  return {
    rides,
    riders,
    ops,
    handleChange,
    handleLocations,
    resyncFeeds,
    removeConnection,
  };
}

export type Feeds = ReturnType<typeof createFeeds>;
