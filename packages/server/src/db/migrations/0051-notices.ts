export const sql = `
  CREATE TABLE notices (
    id uuid PRIMARY KEY,
    sequence bigserial NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    ride_id uuid REFERENCES rides,
    kind text NOT NULL,
    title text NOT NULL,
    message text NOT NULL,
    at timestamptz NOT NULL,
    read_at timestamptz
  );
  CREATE INDEX ON notices (user_id, sequence);

  CREATE TABLE outbox_messages (
    id bigserial PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    channel text NOT NULL CHECK (channel IN ('push', 'contact')),
    toggle text NOT NULL,
    content jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
  );
  CREATE INDEX ON outbox_messages (channel, next_attempt_at);
`;
