export const sql = `
  CREATE TABLE city_datasets (
    id uuid PRIMARY KEY,
    format_version integer NOT NULL,
    -- Set once no area uses the dataset; it is deleted at this instant.
    delete_at timestamptz
  );

  CREATE TABLE service_areas (
    id uuid PRIMARY KEY,
    dataset_id uuid NOT NULL UNIQUE REFERENCES city_datasets,
    name text NOT NULL,
    polygon jsonb NOT NULL,
    active boolean NOT NULL DEFAULT true,
    country text NOT NULL,
    languages text[] NOT NULL,
    center jsonb NOT NULL,
    time_zone text NOT NULL,
    currency text NOT NULL,
    distance_unit text NOT NULL CHECK (distance_unit IN ('km', 'mi')),
    emergency_number text NOT NULL
  );

  CREATE TABLE vehicle_classes (
    id text PRIMARY KEY,
    display_name text NOT NULL,
    seats integer NOT NULL,
    base_fare integer NOT NULL,
    per_km integer NOT NULL,
    per_min integer NOT NULL,
    min_fare integer NOT NULL,
    stop_fee integer NOT NULL,
    currency text NOT NULL,
    active boolean NOT NULL,
    body_style text NOT NULL
  );

  -- Unlogged: a row is obsolete within a minute, so it needs no crash recovery.
  -- Cars are indexed by grid cell, not by coordinate, so that most position
  -- updates touch no index.
  CREATE UNLOGGED TABLE vehicles (
    id text PRIMARY KEY,
    vehicle_class_id text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    grid_cell integer NOT NULL,
    heading integer NOT NULL,
    available boolean NOT NULL,
    reported_at timestamptz NOT NULL
  ) WITH (fillfactor = 45);
  CREATE INDEX ON vehicles (grid_cell, vehicle_class_id) WHERE available;
`;
