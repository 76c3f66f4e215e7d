export const sql = `
  -- Cities, states and postcodes that a pasted address may include.
  CREATE TABLE search_regions (
    dataset_id uuid PRIMARY KEY REFERENCES city_datasets ON DELETE CASCADE,
    names text[] NOT NULL
  );

  -- Streets and named places. Each server holds them in memory.
  CREATE TABLE search_entries (
    dataset_id uuid REFERENCES city_datasets ON DELETE CASCADE,
    id integer,
    category text NOT NULL,
    label text NOT NULL,
    alternative_names text[] NOT NULL,
    address text,
    localities text[] NOT NULL,
    importance real NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    polylines text[] NOT NULL,
    crossings jsonb NOT NULL,
    PRIMARY KEY (dataset_id, id)
  );

  CREATE TABLE search_addresses (
    dataset_id uuid REFERENCES city_datasets ON DELETE CASCADE,
    street_id integer,
    number integer,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    lat_band integer GENERATED ALWAYS AS (floor(lat * 1000)) STORED,
    suffix text COLLATE "C",
    PRIMARY KEY (dataset_id, street_id, number, suffix)
  );
  -- Finds the addresses around a point with one short range scan per band.
  CREATE INDEX ON search_addresses (lat_band, lon);
`;
