/** The SQL form of `getTripInstant`. */
export const TRIP_INSTANT_SQL =
  'coalesce(started_at, scheduled_for, created_at)';
