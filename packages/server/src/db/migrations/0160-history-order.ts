export const sql = `
  CREATE INDEX rides_past_by_trip_time
    ON rides (user_id, coalesce(started_at, scheduled_for, created_at), sequence)
    WHERE ended_at IS NOT NULL;
`;
