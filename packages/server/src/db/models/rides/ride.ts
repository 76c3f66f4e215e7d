// A ride copies its area's and class's details at booking, so later changes to
// the catalog alter neither its fare nor its receipt.
import type { DistanceUnit } from '@evenfare/shared/contract/areas';
import type { Place } from '@evenfare/shared/contract/places';
import type { FareLine } from '@evenfare/shared/contract/quotes';
import type {
  CancellationCause,
  Driver,
  RideStatus,
} from '@evenfare/shared/contract/ride';
import type { BodyStyle, Rates } from '@evenfare/shared/contract/vehicles';
import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type Sequelize,
} from 'sequelize';
import { createUuidKeyColumn, type TableRow } from '../columns.ts';

export interface RideRow extends TableRow<RideRow> {
  id: CreationOptional<string>;
  /** Booking order. */
  sequence: CreationOptional<string>;
  version: CreationOptional<number>;
  userId: string;
  status: RideStatus;
  /** The quote that this ride spent; null after a declined authorization. */
  quoteId: string | null;
  idempotencyKey: string | null;
  requestHash: string | null;
  /** A booking response reported the ride while it was still `requested`. */
  isAcknowledged: CreationOptional<boolean>;
  /** Declined during the booking request. Kept for replays, and in no list. */
  isDiscarded: CreationOptional<boolean>;

  areaId: string;
  timeZone: string;
  distanceUnit: DistanceUnit;
  emergencyNumber: string;
  vehicleClassId: string;
  vehicleClassName: string;
  bodyStyle: BodyStyle;

  pickup: Place;
  stops: Place[];
  destination: Place;
  distanceM: number;
  durationS: number;
  routePolyline: string;
  stopsReachedAt: CreationOptional<string[]>;
  /** Increases when the route, the pickup time or the stops reached change. */
  tripRevision: CreationOptional<number>;

  createdAt: Date;
  /** When the authorization succeeded. Operations see only confirmed rides. */
  confirmedAt: Date | null;
  scheduledFor: Date | null;
  matchingDeadlineAt: Date | null;
  assignedAt: Date | null;
  promisedArrivalAt: Date | null;
  lateNoticeAt: Date | null;
  arrivedAt: Date | null;
  startedAt: Date | null;
  /** Set exactly when the status is a finished one. */
  endedAt: Date | null;
  reminderDueAt: Date | null;
  warningDueAt: Date | null;
  /** The earliest of the ride's deadlines, derived on every save. */
  nextDeadlineAt: Date | null;

  driverId: string | null;
  driver: Driver | null;
  driverSeenAt: Date | null;
  driverDropCount: CreationOptional<number>;
  rangeKm: number | null;

  currency: string;
  rates: Rates;
  quotedFareCents: number;
  finalFareCents: number | null;
  fareLines: FareLine[];
  paymentMethodId: string | null;

  cancelReason: string | null;
  cancellationCause: CancellationCause | null;
  shareToken: string | null;
  ratingStars: number | null;
  ratingComment: string | null;
  pickupNote: string | null;
  flightNumber: string | null;
  memo: string | null;
  pin: string | null;
  pinFailureCount: CreationOptional<number>;
  pinLockedUntil: Date | null;
}

/** A ride's columns without the model's methods, as `raw: true` returns them. */
export type RideAttributes = InferAttributes<RideRow>;

export function defineRideModel(sequelize: Sequelize) {
  return sequelize.define<RideRow>('Ride', {
    id: createUuidKeyColumn(),
    sequence: DataTypes.BIGINT,
    version: DataTypes.INTEGER,
    userId: DataTypes.UUID,
    status: DataTypes.TEXT,
    quoteId: DataTypes.UUID,
    idempotencyKey: DataTypes.TEXT,
    requestHash: DataTypes.TEXT,
    isAcknowledged: DataTypes.BOOLEAN,
    isDiscarded: DataTypes.BOOLEAN,

    areaId: DataTypes.UUID,
    timeZone: DataTypes.TEXT,
    distanceUnit: DataTypes.TEXT,
    emergencyNumber: DataTypes.TEXT,
    vehicleClassId: DataTypes.TEXT,
    vehicleClassName: DataTypes.TEXT,
    bodyStyle: DataTypes.TEXT,

    pickup: DataTypes.JSONB,
    stops: DataTypes.JSONB,
    destination: DataTypes.JSONB,
    distanceM: DataTypes.INTEGER,
    durationS: DataTypes.INTEGER,
    routePolyline: DataTypes.TEXT,
    stopsReachedAt: DataTypes.JSONB,
    tripRevision: DataTypes.INTEGER,

    createdAt: DataTypes.DATE,
    confirmedAt: DataTypes.DATE,
    scheduledFor: DataTypes.DATE,
    matchingDeadlineAt: DataTypes.DATE,
    assignedAt: DataTypes.DATE,
    promisedArrivalAt: DataTypes.DATE,
    lateNoticeAt: DataTypes.DATE,
    arrivedAt: DataTypes.DATE,
    startedAt: DataTypes.DATE,
    endedAt: DataTypes.DATE,
    reminderDueAt: DataTypes.DATE,
    warningDueAt: DataTypes.DATE,
    nextDeadlineAt: DataTypes.DATE,

    driverId: DataTypes.UUID,
    driver: DataTypes.JSONB,
    driverSeenAt: DataTypes.DATE,
    driverDropCount: DataTypes.INTEGER,
    rangeKm: DataTypes.DOUBLE,

    currency: DataTypes.TEXT,
    rates: DataTypes.JSONB,
    quotedFareCents: DataTypes.INTEGER,
    finalFareCents: DataTypes.INTEGER,
    fareLines: DataTypes.JSONB,
    paymentMethodId: DataTypes.UUID,

    cancelReason: DataTypes.TEXT,
    cancellationCause: DataTypes.TEXT,
    shareToken: DataTypes.TEXT,
    ratingStars: DataTypes.INTEGER,
    ratingComment: DataTypes.TEXT,
    pickupNote: DataTypes.TEXT,
    flightNumber: DataTypes.TEXT,
    memo: DataTypes.TEXT,
    pin: DataTypes.TEXT,
    pinFailureCount: DataTypes.INTEGER,
    pinLockedUntil: DataTypes.DATE,
  });
}
