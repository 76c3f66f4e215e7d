// The riders and followers of one ride on this server.
import type { Ride } from '@evenfare/shared/contract/ride';
import type { LocationReport } from '@evenfare/shared/contract/tracking';
import {
  isAssignedStatus,
  isFinishedStatus,
} from '@evenfare/shared/rules/rideTransitions';
import { presentSharedTrip } from '../presenters/presentSharedTrip.ts';
import { broadcastFrame, type Connection } from './connection.ts';

export class RideChannel {
  readonly connections = new Set<Connection>();

  /** Checked against the ride's latest state. Only these receive positions. */
  private readonly authorizedConnections = new Set<Connection>();
  private currentDriverId: string | null = null;
  private pendingLoadCount = 0;
  private deferredReports: LocationReport[] = [];

  removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    this.authorizedConnections.delete(connection);
  }

  /** Defers positions, as the state being loaded may revoke a link or change the driver. */
  beginLoad(): void {
    this.pendingLoadCount += 1;
  }

  endLoad(): void {
    this.pendingLoadCount -= 1;
    const reports = this.deferredReports;
    this.deferredReports = [];
    reports.forEach(report => this.sendLocation(report));
  }

  sendLocation(report: LocationReport): void {
    if (this.pendingLoadCount > 0) {
      this.deferredReports.push(report);
    } else if (report.driverId === this.currentDriverId) {
      const { rideId, lat, lon, heading, etaS, at } = report;
      broadcastFrame(this.authorizedConnections, {
        type: 'location',
        rideId,
        lat,
        lon,
        heading,
        etaS,
        at,
      });
    }
  }

  /** Returns false, sending nothing, if `connection` may not see this ride. */
  sendState(connection: Connection, ride: Ride): boolean {
    this.currentDriverId = isAssignedStatus(ride.status) ? ride.driverId : null;

    const hasLiveLink =
      connection.role === 'follower' &&
      connection.shareToken === ride.shareToken &&
      !isFinishedStatus(ride.status);
    if (hasLiveLink) {
      connection.sendFrame({ type: 'trip', trip: presentSharedTrip(ride) });
    } else if (connection.session?.userId === ride.userId) {
      connection.sendFrame({ type: 'ride', ride });
    } else {
      return false;
    }
    this.authorizedConnections.add(connection);
    return true;
  }
}
