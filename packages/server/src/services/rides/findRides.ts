// Reads single rides and pages of rides, for riders and for operations.
import { uuidSchema } from '@evenfare/shared/contract/primitives';
import type { RideStatus } from '@evenfare/shared/contract/ride';
import { getTripInstant } from '@evenfare/shared/rules/rideCharges';
import {
  col,
  fn,
  literal,
  Op,
  Sequelize,
  type WhereAttributeHash,
} from 'sequelize';
import type { RideAttributes } from '../../db/models/rides/ride.ts';
import type { ServiceContext } from '../context.ts';
import { createInvalidFieldError, createNotFoundError } from '../errors.ts';
import { TRIP_INSTANT_SQL } from './tripInstantSql.ts';

const RIDER_PAGE_SIZE = 20;
const OPS_PAGE_SIZE = 50;

type RideFilter = WhereAttributeHash<RideAttributes>;

const OPS_FILTER: RideFilter = { confirmedAt: { [Op.ne]: null } };

const FILTER_BY_SCOPE = {
  open: { endedAt: null },
  past: { endedAt: { [Op.ne]: null } },
} satisfies Record<string, RideFilter>;

const SORT_KEY_BY_ORDER = {
  booking: {
    columns: [col('sequence')],
    getValues: (ride: RideAttributes) => [ride.sequence],
  },
  trip: {
    columns: [literal(TRIP_INSTANT_SQL), col('sequence')],
    getValues: (ride: RideAttributes) => [getTripInstant(ride), ride.sequence],
  },
};

// No response shows these, and decoding them would slow every page.
const UNLISTED_ATTRIBUTES = [
  'sequence',
  'quoteId',
  'idempotencyKey',
  'requestHash',
  'confirmedAt',
  'promisedArrivalAt',
  'nextDeadlineAt',
  'driverSeenAt',
  'rates',
] as const;

export type ListedRide = Omit<
  RideAttributes,
  (typeof UNLISTED_ATTRIBUTES)[number]
>;

interface PageQuery {
  order?: keyof typeof SORT_KEY_BY_ORDER;
  cursor?: string;
}

/** Identifies a ride on behalf of a rider. Another rider's is `not_found`. */
export type OwnRideKey = Pick<RideAttributes, 'id' | 'userId'>;

interface RidePage {
  rides: ListedRide[];
  nextCursor: string | null;
}

function getRide(
  { db }: ServiceContext,
  where: RideFilter
): Promise<RideAttributes> {
  return db.Ride.findOne({
    where,
    raw: true,
    rejectOnEmpty: createNotFoundError('ride'),
  });
}

// A cursor is the id of a page's last ride. The sequence number would disclose
// the service's booking volume.
async function getCursorRide(
  { db }: ServiceContext,
  cursor: string
): Promise<RideAttributes> {
  const lastRide = uuidSchema.safeParse(cursor).success
    ? await db.Ride.findByPk(cursor, { raw: true })
    : null;
  if (!lastRide) {
    throw createInvalidFieldError('cursor', 'That page doesn’t exist.');
  }
  return lastRide;
}

async function loadPage(
  context: ServiceContext,
  filter: RideFilter,
  { order = 'booking', cursor }: PageQuery,
  pageSize: number
): Promise<RidePage> {
  const { columns, getValues } = SORT_KEY_BY_ORDER[order];
  const lastValues = cursor && getValues(await getCursorRide(context, cursor));
  const cursorFilter = lastValues
    ? Sequelize.where(fn('ROW', ...columns), Op.lt, fn('ROW', ...lastValues))
    : {};
  const rows = await context.db.Ride.findAll({
    attributes: { exclude: [...UNLISTED_ATTRIBUTES] },
    where: { [Op.and]: [filter, cursorFilter] },
    order: columns.map(column => [column, 'DESC']),
    limit: pageSize + 1,
    raw: true,
  });
  const rides = rows.slice(0, pageSize);
  const cursorRide = rows.length > pageSize ? rides.at(-1) : null;
  return { rides, nextCursor: cursorRide?.id ?? null };
}

export function getOwnRide(
  context: ServiceContext,
  { id, userId }: OwnRideKey
): Promise<RideAttributes> {
  return getRide(context, { id, userId });
}

export function listOwnRides(
  context: ServiceContext,
  userId: string,
  { scope, ...pageQuery }: PageQuery & { scope?: keyof typeof FILTER_BY_SCOPE }
): Promise<RidePage> {
  return loadPage(
    context,
    { userId, isDiscarded: false, ...(scope && FILTER_BY_SCOPE[scope]) },
    pageQuery,
    RIDER_PAGE_SIZE
  );
}

export function findRidesByIds(
  { db }: ServiceContext,
  rideIds: string[]
): Promise<RideAttributes[]> {
  return db.Ride.findAll({ where: { id: rideIds }, raw: true });
}

export function getOpsRide(
  context: ServiceContext,
  rideId: string
): Promise<RideAttributes> {
  return getRide(context, { id: rideId, ...OPS_FILTER });
}

export function listOpsRides(
  context: ServiceContext,
  { status, cursor }: { status?: RideStatus; cursor?: string }
): Promise<RidePage> {
  return loadPage(
    context,
    { ...OPS_FILTER, ...(status && { status }) },
    { cursor },
    OPS_PAGE_SIZE
  );
}

export function findOpsRidesByIds(
  { db }: ServiceContext,
  rideIds: string[]
): Promise<RideAttributes[]> {
  return db.Ride.findAll({ where: { id: rideIds, ...OPS_FILTER }, raw: true });
}
