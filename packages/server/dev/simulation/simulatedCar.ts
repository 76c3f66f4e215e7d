// A simulated car and its movement along a route.
import type { Coordinate, Route } from '@evenfare/shared/contract/places';
import type { Driver } from '@evenfare/shared/contract/ride';
import {
  computeDistanceM,
  computeHeading,
  interpolateCoordinate,
} from '@evenfare/shared/geo/distance';
import { parseRoutePolyline } from '@evenfare/shared/geo/routePolyline';

export class SimulatedCar {
  readonly driver: Driver;
  readonly vehicleClassId: string;
  position: Coordinate;
  heading = 0;
  target: Coordinate | null = null;
  routeDurationS = 0;
  remainingS = 0;

  private remainingPath: Coordinate[] = [];
  private speedMps = 0;

  constructor(driver: Driver, vehicleClassId: string, position: Coordinate) {
    this.driver = driver;
    this.vehicleClassId = vehicleClassId;
    this.position = position;
  }

  get hasArrived(): boolean {
    return this.remainingPath.length === 0;
  }

  /** With no `route`, as for a ride in another city, the car jumps to `target`. */
  startRoute(target: Coordinate, route: Route | null): void {
    this.target = target;
    this.remainingPath = route ? parseRoutePolyline(route.routePolyline) : [];
    this.position = this.remainingPath.shift() ?? target;
    this.routeDurationS = route?.durationS ?? 0;
    this.remainingS = this.routeDurationS;
    this.speedMps = Math.max(
      1,
      (route?.distanceM ?? 0) / Math.max(1, this.routeDurationS)
    );
  }

  driveFor(durationS: number): void {
    this.remainingS = Math.max(0, this.remainingS - durationS);
    let distanceM = durationS * this.speedMps;
    while (distanceM > 0 && this.remainingPath[0]) {
      const nextPoint = this.remainingPath[0];
      const segmentM = computeDistanceM(this.position, nextPoint);
      if (segmentM > 0) {
        this.heading =
          Math.round(computeHeading(this.position, nextPoint)) % 360;
        this.position = interpolateCoordinate(
          this.position,
          nextPoint,
          Math.min(1, distanceM / segmentM)
        );
      }
      if (distanceM >= segmentM) {
        this.remainingPath.shift();
      }
      distanceM -= segmentM;
    }
  }
}
