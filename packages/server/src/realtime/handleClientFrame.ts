// Applies one validated client frame. A socket takes one role for its lifetime.
import { ApiError } from '@evenfare/shared/contract/errors';
import type { ClientFrame } from '@evenfare/shared/contract/socket';
import { authenticateOps } from '../services/auth/authenticateOps.ts';
import { authenticateRider } from '../services/auth/sessions.ts';
import type { ServiceContext } from '../services/context.ts';
import {
  createNotFoundError,
  createSessionEndedError,
} from '../services/errors.ts';
import { findRideByShareToken } from '../services/sharing/shareToken.ts';
import type { Connection } from './connection.ts';
import type { Feeds } from './feeds.ts';

const MAX_SUBSCRIPTION_COUNT = 50;

interface FrameScope {
  context: ServiceContext;
  feeds: Feeds;
  connection: Connection;
}

function assertAnonymous(connection: Connection): void {
  if (connection.role !== 'anonymous') {
    throw new ApiError(
      'invalid_state',
      'This connection is already in use. Open a new one.'
    );
  }
}

async function acceptRider(
  { context, feeds, connection }: FrameScope,
  token: string
): Promise<void> {
  assertAnonymous(connection);
  const session = await authenticateRider(context, token);
  feeds.riders.subscribe(connection, session);
  connection.role = 'rider';
  connection.session = session;
  connection.sendFrame({ type: 'ready' });
}

async function acceptFollower(
  { context, feeds, connection }: FrameScope,
  shareToken: string
): Promise<void> {
  assertAnonymous(connection);
  const ride = await findRideByShareToken(context, shareToken);
  if (!ride) {
    throw createNotFoundError('trip');
  }
  connection.role = 'follower';
  connection.shareToken = shareToken;
  await feeds.rides.subscribe(connection, ride.id);
}

function acceptOps(
  { context, feeds, connection }: FrameScope,
  key: string
): void {
  authenticateOps(context, key);
  assertAnonymous(connection);
  feeds.ops.connections.add(connection);
  connection.role = 'ops';
  connection.sendFrame({ type: 'ready' });
}

async function subscribeToRide(
  { feeds, connection }: FrameScope,
  rideId: string
): Promise<void> {
  if (connection.role !== 'rider') {
    throw createSessionEndedError();
  }
  if (
    !connection.rideIds.has(rideId) &&
    connection.rideIds.size >= MAX_SUBSCRIPTION_COUNT
  ) {
    throw new ApiError(
      'rate_limited',
      `One connection can follow up to ${MAX_SUBSCRIPTION_COUNT} rides.`
    );
  }
  await feeds.rides.subscribe(connection, rideId);
}

export async function handleClientFrame(
  scope: FrameScope,
  frame: ClientFrame
): Promise<void> {
  switch (frame.type) {
    case 'auth':
      return acceptRider(scope, frame.token);
    case 'follow':
      return acceptFollower(scope, frame.token);
    case 'ops':
      return acceptOps(scope, frame.key);
    case 'subscribe':
      return subscribeToRide(scope, frame.rideId);
    case 'unsubscribe':
      return scope.feeds.rides.unsubscribe(scope.connection, frame.rideId);
    case 'ping':
      return scope.connection.sendFrame({ type: 'pong' });
  }
}
