export const sql = `
  ALTER TABLE rides
    ADD COLUMN pickup_note text,
    ADD COLUMN flight_number text,
    ADD COLUMN memo text,
    ADD COLUMN range_km double precision,
    ADD COLUMN pin text,
    ADD COLUMN pin_failure_count integer NOT NULL DEFAULT 0,
    ADD COLUMN pin_locked_until timestamptz,
    ADD COLUMN reminder_due_at timestamptz,
    ADD COLUMN warning_due_at timestamptz;

  CREATE INDEX rides_completed_distance ON rides (user_id) INCLUDE (distance_m)
    WHERE status = 'completed';

  UPDATE rides SET
    reminder_due_at = scheduled_for - interval '75 minutes',
    next_deadline_at = least(next_deadline_at, scheduled_for - interval '75 minutes')
  WHERE status IN ('requested', 'scheduled')
    AND scheduled_for - interval '75 minutes' > created_at;

  UPDATE rides SET
    warning_due_at = scheduled_for - interval '10 minutes',
    next_deadline_at = least(next_deadline_at, scheduled_for - interval '10 minutes')
  WHERE status IN ('matching', 'driver_assigned', 'arrived')
    AND scheduled_for IS NOT NULL;
`;
