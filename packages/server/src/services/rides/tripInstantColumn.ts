import { col, fn } from 'sequelize';

/** The SQL form of `getTripInstant`. */
export const TRIP_INSTANT_COLUMN = fn(
  'coalesce',
  col('started_at'),
  col('scheduled_for'),
  col('created_at')
);
