// area_id has no foreign key: areas are never deleted, and the key's row lock
// would be shared by every booking in a city.
export const sql = `
  CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    area_id uuid NOT NULL,
    trip jsonb NOT NULL,
    route jsonb NOT NULL,
    currency text NOT NULL,
    options jsonb NOT NULL,
    scheduled_for timestamptz,
    ride_id uuid,
    trip_revision integer,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON quotes (user_id);
  CREATE INDEX ON quotes (expires_at);

  CREATE TABLE rides (
    id uuid PRIMARY KEY,
    sequence bigserial NOT NULL UNIQUE,
    version integer NOT NULL DEFAULT 1,
    user_id uuid NOT NULL REFERENCES users,
    status text NOT NULL CHECK (status IN (
      'requested', 'scheduled', 'matching', 'driver_assigned', 'arrived',
      'in_trip', 'completed', 'cancelled', 'no_driver'
    )),
    quote_id uuid UNIQUE,
    idempotency_key text,
    request_hash text,
    is_acknowledged boolean NOT NULL DEFAULT false,
    is_discarded boolean NOT NULL DEFAULT false,

    area_id uuid NOT NULL,
    time_zone text NOT NULL,
    distance_unit text NOT NULL,
    emergency_number text NOT NULL,
    vehicle_class_id text NOT NULL,
    vehicle_class_name text NOT NULL,
    body_style text NOT NULL,

    pickup jsonb NOT NULL,
    stops jsonb NOT NULL,
    destination jsonb NOT NULL,
    distance_m integer NOT NULL,
    duration_s integer NOT NULL,
    route_polyline text NOT NULL,
    stops_reached_at jsonb NOT NULL DEFAULT '[]',
    trip_revision integer NOT NULL DEFAULT 1,

    created_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    scheduled_for timestamptz,
    matching_deadline_at timestamptz,
    assigned_at timestamptz,
    promised_arrival_at timestamptz,
    late_notice_at timestamptz,
    arrived_at timestamptz,
    started_at timestamptz,
    ended_at timestamptz,
    next_deadline_at timestamptz,

    driver_id uuid,
    driver jsonb,
    driver_seen_at timestamptz,
    driver_drop_count integer NOT NULL DEFAULT 0,

    currency text NOT NULL,
    rates jsonb NOT NULL,
    quoted_fare_cents integer NOT NULL CHECK (quoted_fare_cents >= 0),
    final_fare_cents integer CHECK (final_fare_cents >= 0),
    fare_lines jsonb NOT NULL,
    payment_method_id uuid,

    cancel_reason text,
    cancellation_cause text,
    share_token text,
    rating_stars integer CHECK (rating_stars BETWEEN 1 AND 5),
    rating_comment text
  );
  CREATE UNIQUE INDEX ON rides (user_id, idempotency_key);
  CREATE UNIQUE INDEX ON rides (share_token) WHERE share_token IS NOT NULL;
  CREATE INDEX ON rides (user_id, sequence);
  CREATE INDEX ON rides (status, sequence);
  CREATE INDEX rides_open_by_user ON rides (user_id, sequence) WHERE ended_at IS NULL;
  CREATE INDEX rides_unassigned_by_area ON rides (area_id)
    WHERE status IN ('requested', 'scheduled', 'matching');
  CREATE INDEX rides_by_deadline ON rides (next_deadline_at)
    WHERE next_deadline_at IS NOT NULL;
  CREATE INDEX users_blocked ON users (id) WHERE status = 'blocked';

  CREATE TABLE ride_events (
    ride_id uuid NOT NULL REFERENCES rides,
    id text NOT NULL,
    type text NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (ride_id, id)
  );

  -- Half-empty pages and a single index keep each update on its own page.
  CREATE TABLE ride_locations (
    ride_id uuid PRIMARY KEY REFERENCES rides,
    driver_id uuid NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    heading integer NOT NULL,
    eta_s integer NOT NULL,
    at timestamptz NOT NULL
  ) WITH (fillfactor = 50);
`;
