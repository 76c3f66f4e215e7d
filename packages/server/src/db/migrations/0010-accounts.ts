export const sql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_subject text UNIQUE,
    name text,
    phone text,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'blocked')),
    default_payment_method_id uuid,
    notifications jsonb NOT NULL
      DEFAULT '{"rideUpdates": true, "supportReplies": true, "scheduledRideAlerts": true}',
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz,
    erased_at timestamptz
  );
  CREATE INDEX users_pending_erasure ON users (deletion_requested_at)
    WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    token_hash text NOT NULL UNIQUE,
    last_used_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);
  CREATE INDEX ON sessions (last_used_at);

  CREATE TABLE devices (
    token text PRIMARY KEY,
    platform text NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
  );
  CREATE INDEX ON devices (user_id);
  CREATE INDEX ON devices (session_id);

  CREATE TABLE sign_in_challenges (
    id uuid PRIMARY KEY,
    contact text NOT NULL,
    code_hash text NOT NULL,
    user_id uuid REFERENCES users,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sign_in_challenges (expires_at);

  CREATE TABLE rate_limit_events (
    id uuid PRIMARY KEY,
    key_hash text NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON rate_limit_events (key_hash, expires_at);
  CREATE INDEX ON rate_limit_events (expires_at);
`;
