export const sql = `
  ALTER TABLE users ADD COLUMN pickup_pin boolean NOT NULL DEFAULT false;

  CREATE TABLE saved_places (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('home', 'work', 'starred')),
    place jsonb NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON saved_places (user_id);
  CREATE UNIQUE INDEX saved_places_one_home_and_work ON saved_places (user_id, kind)
    WHERE kind <> 'starred';
`;
